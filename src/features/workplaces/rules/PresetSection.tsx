import { useState } from 'react';
import { getWeekRange } from '../../../domain/time/localDate';
import {
  applyPreset,
  findMatchingPreset,
  PRESET_NAMES,
  type PresetName,
} from '../../../domain/workplaces/overtimePresets';
import { t } from '../../../i18n/translate';
import { useReferenceData } from '../../../state/useSharedData';
import { IconTile } from '../../../ui/IconTile';
import { useLayout } from '../../../ui/layout/useLayout';
import { ListCard } from '../../../ui/ListCard';
import { ListRow } from '../../../ui/ListRow';
import { OptionSheet } from '../../../ui/overlays/OptionSheet';
import { Section } from '../../../ui/Section';
import { useWorkplaceEditor } from '../useWorkplaceEditor';

export function PresetSection() {
  const editor = useWorkplaceEditor();
  const { weekStart } = useReferenceData().settings;
  const { isTablet } = useLayout();
  const [isOpen, setIsOpen] = useState(false);
  const preset = findMatchingPreset(editor);
  const footnote = t('workplaces.presets.footnote');

  function selectPreset(name: PresetName | null) {
    if (!name) return;
    const { workplace, rules } = applyPreset(editor, name, {
      periodAnchor: getWeekRange(editor.today, weekStart).fromDate,
      premiumName: t('workplaces.presets.premiumName'),
    });
    const { baseRate, ...presetRules } = rules;
    editor.updateWorkplace(workplace);
    editor.updateRules(presetRules);
  }

  return (
    <Section
      title={isTablet ? t('workplaces.presets.sectionTitle') : undefined}
      footnote={footnote}
    >
      <ListCard>
        <ListRow
          title={t('workplaces.presets.title')}
          subtitle={t(preset ? `workplaces.presets.${preset}.label` : 'workplaces.presets.choose')}
          leading={<IconTile icon="map-marker-outline" />}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <OptionSheet
          label={t('workplaces.presets.title')}
          options={PRESET_NAMES.map((name) => ({
            value: name,
            label: t(`workplaces.presets.${name}.label`),
            description: t(`workplaces.presets.${name}.description`),
          }))}
          value={preset}
          onChange={selectPreset}
          onClose={() => setIsOpen(false)}
        >
          <Section footnote={footnote} />
        </OptionSheet>
      )}
    </Section>
  );
}
