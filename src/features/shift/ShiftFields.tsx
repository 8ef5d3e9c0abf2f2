import { changeStartTime, isOvernight } from '../../domain/roster/templateShift';
import type { ShiftDraft, ShiftErrorCode } from '../../domain/shifts/shiftDraft';
import { addDays } from '../../domain/time/localDate';
import { MINUTES_PER_DAY } from '../../domain/time/units';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { DateField } from '../../ui/fields/DateField';
import { DurationField } from '../../ui/fields/DurationField';
import { FieldRow } from '../../ui/fields/FieldRow';
import { TimeField } from '../../ui/fields/TimeField';
import { WorkplaceRow } from '../../ui/fields/WorkplaceRow';
import { ListCard } from '../../ui/ListCard';
import { useFormatter } from '../../ui/useFormatter';
import { ReminderRow } from '../reminders/ReminderRow';
import { CalendarGroupRow } from './CalendarGroupRow';

interface ShiftFieldsProps {
  draft: ShiftDraft;
  onChange: (changes: Partial<ShiftDraft>) => void;
}

export function ShiftTimeFields({
  draft,
  error,
  onChange,
}: ShiftFieldsProps & { error: ShiftErrorCode | null }) {
  const { formatDate } = useFormatter();
  const isNextDay = isOvernight(draft);
  const getMessage = (code: ShiftErrorCode) =>
    error === code ? t(`shift.errors.${code}`) : undefined;
  return (
    <ListCard>
      <FieldRow label={t('shift.date')}>
        <DateField
          label={t('shift.date')}
          value={draft.date}
          onChange={(date) => onChange({ date })}
        />
      </FieldRow>
      <FieldRow label={t('shift.start')}>
        <TimeField
          label={t('shift.startTime')}
          value={draft.startTime}
          onChange={(startTime) => onChange(changeStartTime(draft, startTime))}
        />
      </FieldRow>
      <FieldRow
        label={t('shift.end')}
        hint={
          isNextDay
            ? t('shift.endsNextDay', { date: formatDate(addDays(draft.date, 1), 'long') })
            : undefined
        }
        error={getMessage('skippedByClockChange')}
      >
        <TimeField
          label={t('shift.endTime')}
          value={draft.endTime}
          isNextDay={isNextDay}
          hasError={error === 'skippedByClockChange'}
          onChange={(endTime) => onChange({ endTime })}
        />
      </FieldRow>
      <FieldRow label={t('shift.unpaidBreak')} error={getMessage('breakTooLong')}>
        <DurationField
          label={t('shift.unpaidBreak')}
          hint={t('shift.breakHint')}
          defaultUnit="minutes"
          maximumMin={MINUTES_PER_DAY}
          valueMin={draft.unpaidBreakMin}
          hasError={error === 'breakTooLong'}
          onChange={(unpaidBreakMin) => onChange({ unpaidBreakMin })}
        />
      </FieldRow>
    </ListCard>
  );
}

export function ShiftDetailFields({ draft, onChange }: ShiftFieldsProps) {
  const { workplaces } = useReferenceData();
  return (
    <ListCard>
      <WorkplaceRow
        workplaces={workplaces}
        value={draft.workplaceId}
        onChange={(workplaceId) => onChange({ workplaceId })}
      />
      <CalendarGroupRow
        value={draft.calendarId}
        onChange={(calendarId) => onChange({ calendarId })}
      />
      <ReminderRow
        value={draft.reminderMin}
        onChange={(reminderMin) => onChange({ reminderMin })}
      />
    </ListCard>
  );
}
