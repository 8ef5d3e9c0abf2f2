import { findEntity } from '../database/entities';
import { findPayslip } from '../database/payslips';
import { listUnsavedSessions } from '../database/sessions';
import { readSettings } from '../database/settings';
import { listOpenShifts } from '../database/shifts';
import { computeReport } from '../domain/pay/computeReport';
import type { PeriodRecords } from '../domain/payslip/likelyCauses';
import { estimateAtPreviousRate } from '../domain/payslip/previousRate';
import type { Payslip } from '../domain/records/payslip';
import type { Workplace } from '../domain/records/workplace';
import { isDateInRange, type LocalDate } from '../domain/time/localDate';
import { getPayPeriodRange, getPayPeriodRule } from '../domain/time/payPeriod';
import { toInstantRange, toLocalDate } from '../domain/time/zonedTime';
import type { AppContext } from '../services/services';
import { readPayInput } from './getPayInput';

export interface PayslipCheck extends PeriodRecords {
  workplace: Workplace;
  /** The payslip that the user has kept for the period. */
  payslip: Payslip | null;
}

/** The records of the workplace's pay period that contains `date`. Null for an unknown workplace. */
export function getPayslipCheck(
  { database, time }: AppContext,
  { workplaceId, date }: { workplaceId: string; date: LocalDate },
): Promise<PayslipCheck | null> {
  return database.read(async (reader) => {
    const workplace = await findEntity(reader, 'Workplace', workplaceId);
    if (!workplace) return null;
    const range = getPayPeriodRange(date, getPayPeriodRule(await readSettings(reader), workplace));
    const input = await readPayInput(reader, { range, workplaceId });
    const openShifts = await listOpenShifts(reader, toInstantRange(range, time.getTimezone()));
    const unsavedSessions = await listUnsavedSessions(reader);
    return {
      workplace,
      payslip: await findPayslip(reader, { workplaceId, ...range }),
      report: computeReport(input, { range, workplaceId }),
      missedShifts: openShifts.filter(
        (shift) => shift.workplaceId === workplaceId && shift.endAt <= time.getNow(),
      ),
      unsavedSessions: unsavedSessions.filter(
        (session) =>
          session.workplaceId === workplaceId &&
          isDateInRange(toLocalDate(session.startAt, session.timezone), range),
      ),
      previousRate: estimateAtPreviousRate(input, { range, workplaceId }),
    };
  });
}
