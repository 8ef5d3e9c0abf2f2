import type { Instant } from '../../src/domain/time/instant';
import type { TimeProvider } from '../../src/services/timeProvider';

export interface FakeTime extends TimeProvider {
  setNow(now: Instant): void;
  advanceBy(durationMs: number): void;
  setTimezone(timezone: string): void;
}

/** Follows `source` at an adjustable offset. With a constant `source`, time moves only when set. */
export function createFakeTime(source: TimeProvider): FakeTime {
  let offsetMs = 0;
  let timezoneOverride: string | null = null;
  return {
    getNow: () => source.getNow() + offsetMs,
    getTimezone: () => timezoneOverride ?? source.getTimezone(),
    setNow(now) {
      offsetMs = now - source.getNow();
    },
    advanceBy(durationMs) {
      offsetMs += durationMs;
    },
    setTimezone(timezone) {
      timezoneOverride = timezone;
    },
  };
}
