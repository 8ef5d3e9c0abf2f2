import type { Instant } from '../../domain/time/instant';
import { MS_PER_HOUR, MS_PER_SECOND } from '../../domain/time/units';
import { formatTimer } from '../../i18n/durations';
import { useNow } from '../../state/useNow';
import { Text } from '../../ui/Text';

/** From this duration on, the digits no longer fit the dial at full size. */
const LONG_DURATION_MS = 100 * MS_PER_HOUR;

interface TimerProps {
  startAt: Instant;
  /** Shows `12:14` in place of `0:12:14`. */
  omitsZeroHours: boolean;
}

/** The only component that renders every second. */
export function Timer({ startAt, omitsZeroHours }: TimerProps) {
  const elapsedMs = useNow(MS_PER_SECOND) - (startAt - (startAt % MS_PER_SECOND));
  const text = formatTimer(elapsedMs);
  return (
    <Text role="timer" variant={elapsedMs < LONG_DURATION_MS ? 'display' : 'title'} maxScale={1}>
      {omitsZeroHours ? text.replace(/^0:/, '') : text}
    </Text>
  );
}
