import { toEpochMinute, type Instant } from '../../domain/time/instant';
import { toEditedInstant, toLocalDate, toLocalTime } from '../../domain/time/zonedTime';
import { t } from '../../i18n/translate';
import { DateField } from '../../ui/fields/DateField';
import { FieldRow } from '../../ui/fields/FieldRow';
import { TimeField } from '../../ui/fields/TimeField';
import { useFormatter } from '../../ui/useFormatter';

const PUNCH_MESSAGE_KEYS = { start: 'session.clockedInAt', end: 'session.clockedOutAt' } as const;

interface InstantRowProps {
  edge: 'start' | 'end';
  value: Instant;
  /** The original punch, shown while `value` differs from it. */
  punchAt: Instant | null;
  error?: string;
  onChange: (instant: Instant) => void;
}

export function InstantRow({ edge, value, punchAt, error, onChange }: InstantRowProps) {
  const { formatDate, formatTime, timezone } = useFormatter();
  const date = toLocalDate(value, timezone);
  const time = toLocalTime(value, timezone);

  function getPunchHint(): string | undefined {
    if (punchAt === null || toEpochMinute(punchAt) === toEpochMinute(value)) return undefined;
    const punchDate = toLocalDate(punchAt, timezone);
    const dateText = punchDate === date ? '' : `, ${formatDate(punchDate)}`;
    return t(PUNCH_MESSAGE_KEYS[edge], { time: formatTime(punchAt) + dateText });
  }

  return (
    <FieldRow label={t(`session.${edge}`)} hint={getPunchHint()} error={error}>
      <DateField
        label={t(`session.${edge}Date`)}
        value={date}
        hasError={Boolean(error)}
        onChange={(newDate) => onChange(toEditedInstant(newDate, time, timezone, value))}
      />
      <TimeField
        label={t(`session.${edge}Time`)}
        value={time}
        hasError={Boolean(error)}
        onChange={(newTime) => onChange(toEditedInstant(date, newTime, timezone, value))}
      />
    </FieldRow>
  );
}
