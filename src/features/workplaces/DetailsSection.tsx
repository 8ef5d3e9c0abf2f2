import { t } from '../../i18n/translate';
import { NameAndColourCard } from '../../ui/fields/NameAndColourCard';
import { Section } from '../../ui/Section';
import { useWorkplaceEditor } from './useWorkplaceEditor';

export function DetailsSection({ hasAutoFocus = false }: { hasAutoFocus?: boolean }) {
  const { workplace, updateWorkplace, form } = useWorkplaceEditor();
  return (
    <Section title={t('workplaces.details.title')}>
      <NameAndColourCard
        control={form.control}
        name="name"
        isLabelHidden
        placeholder={t('workplaces.details.namePlaceholder')}
        autoFocus={hasAutoFocus}
        autoCapitalize="words"
        colour={workplace.colour}
        onChangeColour={(colour) => updateWorkplace({ colour })}
      />
    </Section>
  );
}
