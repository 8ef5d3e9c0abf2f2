import type { Instant } from '../domain/time/instant';

export interface TimeProvider {
  getNow(): Instant;
  /** The device's current IANA time zone. */
  getTimezone(): string;
}
