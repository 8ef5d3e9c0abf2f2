import { OVERTIME_METHODS } from '../../../domain/records/payPolicy';
import { t } from '../../../i18n/translate';
import { SelectRow } from '../../../ui/fields/SelectRow';
import { useWorkplaceEditor } from '../useWorkplaceEditor';

export function MethodRow() {
  const { rules, updateRules } = useWorkplaceEditor();
  return (
    <SelectRow
      label={t('workplaces.rules.method')}
      options={OVERTIME_METHODS.map((value) => ({
        value,
        label: t(`workplaces.methods.${value}.label`),
        description: t(`workplaces.methods.${value}.description`),
      }))}
      value={rules.otCalculationMethod}
      onChange={(otCalculationMethod) => updateRules({ otCalculationMethod })}
    />
  );
}
