import { findMatchingPreset } from '../../../domain/workplaces/overtimePresets';
import { countAdditionalRules } from '../../../domain/workplaces/workplaceDraft';
import { t } from '../../../i18n/translate';
import { ListRow } from '../../../ui/ListRow';
import { useEditorNavigation } from '../useEditorNavigation';
import { useWorkplaceEditor } from '../useWorkplaceEditor';

export function MoreRulesRow() {
  const draft = useWorkplaceEditor();
  const openScreen = useEditorNavigation();
  const count = countAdditionalRules(draft);
  const preset = findMatchingPreset(draft);
  // A preset such as Ontario needs no additional rule, and "None" beside its name would deny it.
  const emptyValue = preset ? undefined : t('common.none');
  return (
    <ListRow
      title={t('workplaces.rules.title')}
      subtitle={preset ? t(`workplaces.presets.${preset}.label`) : t('workplaces.rules.hint')}
      value={count > 0 ? t('workplaces.rules.count', { count }) : emptyValue}
      onPress={() => openScreen('rules')}
    />
  );
}
