import { listEntities, saveEntities } from '../database/entities';
import { readSettings } from '../database/settings';
import { findById } from '../domain/referenceData';
import type { PayPeriodRule } from '../domain/time/payPeriod';
import type { AppContext } from '../services/services';

/**
 * Sets the pay period of one workplace. The only active workplace that has no period of its own
 * changes the settings instead, so that Settings and the Report still show the same period.
 */
export function setPayPeriod(
  { database }: AppContext,
  { workplaceId, rule }: { workplaceId: string; rule: PayPeriodRule },
): Promise<void> {
  return database.write(async (writer) => {
    const workplaces = await listEntities(writer, 'Workplace');
    const workplace = findById(workplaces, workplaceId);
    if (!workplace) return;
    const hasOtherWorkplace = workplaces.some((other) => other !== workplace && !other.archived);
    if (hasOtherWorkplace || workplace.payPeriod || workplace.payPeriodAnchor) {
      await saveEntities(writer, 'Workplace', [{ ...workplace, ...rule }]);
    } else {
      await saveEntities(writer, 'Settings', [{ ...(await readSettings(writer)), ...rule }]);
    }
  });
}
