import {
  MAX_LEAVE_DAYS,
  PAID_DAY_RULES,
  type LeaveDraft,
  type LeaveErrorCode,
} from '../../domain/leave/leaveDraft';
import { addDays, getDaysBetween, type LocalDate } from '../../domain/time/localDate';
import { MINUTES_PER_DAY } from '../../domain/time/units';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { DateField } from '../../ui/fields/DateField';
import { DurationField } from '../../ui/fields/DurationField';
import { FieldRow } from '../../ui/fields/FieldRow';
import { SelectRow } from '../../ui/fields/SelectRow';
import { SwitchRow } from '../../ui/fields/Switch';
import { WorkplaceRow } from '../../ui/fields/WorkplaceRow';
import { ListCard } from '../../ui/ListCard';
import { Section } from '../../ui/Section';
import type { LeaveFormValues } from './leaveFormValues';

export function getLeaveErrorMessage(code: LeaveErrorCode): string {
  return t(`leave.errors.${code}`, { maxDays: MAX_LEAVE_DAYS });
}

interface LeaveFieldsProps {
  values: LeaveFormValues;
  onChange: (changes: Partial<LeaveFormValues>) => void;
}

interface LeaveDateFieldsProps extends LeaveFieldsProps {
  /** A stored record is one day. */
  isOneDay: boolean;
  error: LeaveErrorCode | null;
}

export function LeaveDateFields({ values, isOneDay, error, onChange }: LeaveDateFieldsProps) {
  const { workplaces } = useReferenceData();
  const firstLabel = t(isOneDay ? 'leave.date' : 'leave.firstDay');

  /** The last day stays, unless it was the same day or would precede `fromDate`. */
  function changeFirstDay(fromDate: LocalDate) {
    const dayOffset = getDaysBetween(values.fromDate, values.toDate);
    const keepsLastDay = dayOffset > 0 && fromDate <= values.toDate;
    onChange({ fromDate, toDate: keepsLastDay ? values.toDate : addDays(fromDate, dayOffset) });
  }

  return (
    <ListCard>
      <FieldRow label={firstLabel}>
        <DateField label={firstLabel} value={values.fromDate} onChange={changeFirstDay} />
      </FieldRow>
      {!isOneDay && (
        <FieldRow
          label={t('leave.lastDay')}
          error={error ? getLeaveErrorMessage(error) : undefined}
        >
          <DateField
            label={t('leave.lastDay')}
            value={values.toDate}
            minDate={values.fromDate}
            hasError={error !== null}
            onChange={(toDate) => onChange({ toDate })}
          />
        </FieldRow>
      )}
      <WorkplaceRow
        workplaces={workplaces}
        value={values.workplaceId}
        onChange={(workplaceId) => onChange({ workplaceId })}
      />
    </ListCard>
  );
}

export function LeavePayFields({
  values,
  pay,
  onChange,
}: LeaveFieldsProps & Pick<LeaveDraft, 'pay'>) {
  const isRange = values.fromDate !== values.toDate;
  const hoursLabel = t(isRange ? 'leave.hoursPerDay' : 'leave.hours');
  return (
    <Section footnote={pay ? t('leave.payFootnote') : undefined}>
      <ListCard>
        <SwitchRow
          label={t('leave.isPaid')}
          isOn={values.isPaid}
          onChange={(isPaid) => onChange({ isPaid })}
        />
        {pay && isRange && (
          <SelectRow
            label={t('leave.paidDays')}
            options={PAID_DAY_RULES.map((value) => ({
              value,
              label: t(`leave.paidDayRules.${value}`),
              description: t(`leave.paidDayDescriptions.${value}`),
            }))}
            value={pay.rule}
            onChange={(rule) => onChange({ rule })}
          />
        )}
        {pay && pay.rule !== 'planned' && (
          <FieldRow label={hoursLabel}>
            <DurationField
              label={hoursLabel}
              hint={t('leave.hoursHint')}
              defaultUnit="hours"
              maximumMin={MINUTES_PER_DAY}
              valueMin={pay.dailyPaidMin}
              onChange={(dailyPaidMin) => onChange({ dailyPaidMin })}
            />
          </FieldRow>
        )}
      </ListCard>
    </Section>
  );
}
