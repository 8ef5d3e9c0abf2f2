import { useState } from 'react';
import { LIMITS } from '../../domain/records/limits';
import { getGenerationRange, getLastDate } from '../../domain/roster/rotationCycle';
import type { LocalDate } from '../../domain/time/localDate';
import { t } from '../../i18n/translate';
import { DateSheet } from '../../ui/fields/DateSheet';
import { FieldRow } from '../../ui/fields/FieldRow';
import { ValueButton } from '../../ui/fields/ValueButton';
import { OptionSheet } from '../../ui/overlays/OptionSheet';
import { useFormatter } from '../../ui/useFormatter';
import type { DraftProps } from './rotationDraft';
import { WholeNumberDialog } from './WholeNumberDialog';

const END_KINDS = ['never', 'onDate', 'afterCycles'] as const;
type EndKind = (typeof END_KINDS)[number];

interface EndRowProps extends DraftProps {
  today: LocalDate;
  hasError: boolean;
}

export function EndRow({ draft, onChange, today, hasError }: EndRowProps) {
  const { formatDate } = useFormatter();
  const [picker, setPicker] = useState<'kind' | Exclude<EndKind, 'never'> | null>(null);
  const closePicker = () => setPicker(null);
  const label = t('rotations.ends.label');
  const lastDate = getLastDate(draft);

  function describeEnd(): { kind: EndKind; text: string; hint?: string } {
    if (lastDate === null) return { kind: 'never', text: t('rotations.ends.never') };
    const date = formatDate(lastDate, 'dayMonthYear');
    if (draft.count === null) return { kind: 'onDate', text: date };
    return {
      kind: 'afterCycles',
      text: t('rotations.ends.afterCount', { count: draft.count }),
      hint: t('rotations.ends.lastDate', { date }),
    };
  }
  const { kind, text, hint } = describeEnd();

  return (
    <>
      <FieldRow
        label={label}
        hint={hint}
        error={hasError ? t('rotations.errors.endsBeforeStart') : undefined}
      >
        <ValueButton
          label={label}
          text={text}
          hasError={hasError}
          onPress={() => setPicker('kind')}
        />
      </FieldRow>
      {picker === 'kind' && (
        <OptionSheet
          label={label}
          options={END_KINDS.map((value) => ({ value, label: t(`rotations.ends.${value}`) }))}
          value={kind}
          onChange={(chosenKind) =>
            chosenKind === 'never'
              ? onChange({ endDate: null, count: null })
              : setPicker(chosenKind)
          }
          onClose={closePicker}
        />
      )}
      {picker === 'onDate' && (
        <DateSheet
          title={t('rotations.ends.dateTitle')}
          value={draft.endDate ?? getGenerationRange(draft, today, false).fromDate}
          minDate={draft.anchorDate}
          onChange={(endDate) => onChange({ endDate, count: null })}
          onClose={closePicker}
        />
      )}
      {picker === 'afterCycles' && (
        <WholeNumberDialog
          title={t('rotations.ends.countTitle')}
          value={draft.count}
          maximum={LIMITS.rotationCycleCount}
          onSubmit={(count) => onChange({ count, endDate: null })}
          onClose={closePicker}
        />
      )}
    </>
  );
}
