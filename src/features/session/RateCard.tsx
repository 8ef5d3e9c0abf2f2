import { useState } from 'react';
import { allowBlank, createDecimalInput } from '../../domain/input/inputSchemas';
import { LIMITS } from '../../domain/records/limits';
import { findById } from '../../domain/referenceData';
import { t } from '../../i18n/translate';
import { useAppContext } from '../../state/useAppContext';
import { useReferenceData } from '../../state/useSharedData';
import { TextEntryDialog } from '../../ui/fields/TextEntryDialog';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { useFormatter } from '../../ui/useFormatter';
import type { SessionFormState } from './useSessionForm';

export function RateCard({ form: { draft, estimate, changeDraft } }: { form: SessionFormState }) {
  const { locale } = useAppContext();
  const { workplaces } = useReferenceData();
  const { formatRate, formatDecimal, decimalSign } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const currency = findById(workplaces, draft.workplaceId)?.currency ?? locale.getLocale().currency;
  const rate = draft.rateOverride;
  const defaultText = t(estimate?.isRateMissing ? 'session.rate.missing' : 'session.rate.usual');
  return (
    <>
      <ListCard>
        <ListRow
          title={t('session.rate.title')}
          value={
            rate === null
              ? defaultText
              : t('session.rate.value', { rate: formatRate(rate, currency) })
          }
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <TextEntryDialog
          title={t('session.rate.title')}
          message={t('session.rate.message')}
          hint={t('session.rate.hint')}
          suffix={t('session.rate.suffix')}
          keyboardType="decimal-pad"
          initialText={formatDecimal(rate ?? '')}
          schema={allowBlank(createDecimalInput({ decimalSign, maximum: LIMITS.hourlyRate }))}
          onSubmit={(rateOverride) => changeDraft({ rateOverride })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
