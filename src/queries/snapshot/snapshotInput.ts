import type { ReferenceData } from '../../domain/referenceData';
import { getDarkShiftColor } from '../../domain/shiftColours';
import type { Instant } from '../../domain/time/instant';
import type { ThemedColour } from '../../domain/wearables/snapshot';
import type { Formatter } from '../../i18n/formatter';

/** What every part of the snapshot is built from. */
export interface SnapshotInput {
  now: Instant;
  formatter: Formatter;
  referenceData: ReferenceData;
}

export function toThemedColour(storedColour: string): ThemedColour {
  return { light: storedColour, dark: getDarkShiftColor(storedColour) };
}
