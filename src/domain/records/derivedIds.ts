import { v5 as createUuidV5 } from 'uuid';
import type { LocalDate } from '../time/localDate';

/** Part of the stored format: another namespace would make two devices derive different ids. */
const ID_NAMESPACE = '5b0e6f0c-7d53-4c1e-9a57-3f1f2c8d6a41';

/** The same `parts` give the same id on every device, so that sync merges the records. */
export function deriveId(...parts: string[]): string {
  return createUuidV5(parts.join('/'), ID_NAMESPACE);
}

export function derivePayPolicyId(workplaceId: string, effectiveFrom: LocalDate | null): string {
  return deriveId('PayPolicy', workplaceId, effectiveFrom ?? '');
}

export function deriveGeneratedShiftId(rotationId: string, date: LocalDate): string {
  return deriveId('Shift', rotationId, date);
}

/** The id of the session that "Worked as planned" creates. */
export function derivePlannedSessionId(shiftId: string): string {
  return deriveId('Session', shiftId);
}
