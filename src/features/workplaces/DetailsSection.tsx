import { t } from '../../i18n/translate';
import { Card } from '../../ui/Card';
import { ColourPicker } from '../../ui/fields/ColourPicker';
import { FormTextField } from '../../ui/fields/FormTextField';
import { Section } from '../../ui/Section';
import { useWorkplaceEditor } from './useWorkplaceEditor';

export function DetailsSection({ hasAutoFocus = false }: { hasAutoFocus?: boolean }) {
  const { workplace, updateWorkplace, form } = useWorkplaceEditor();
  return (
    <Section title={t('workplaces.details.title')}>
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          isLabelHidden
          label={t('common.name')}
          placeholder={t('workplaces.details.namePlaceholder')}
          autoFocus={hasAutoFocus}
          autoCapitalize="words"
        />
        <ColourPicker value={workplace.colour} onChange={(colour) => updateWorkplace({ colour })} />
      </Card>
    </Section>
  );
}
