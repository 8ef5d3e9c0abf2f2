import type { Reader } from '../database/database';
import { listEntities } from '../database/entities';
import { listLeaves } from '../database/leaves';
import { listSavedSessions } from '../database/sessions';
import { readSettings } from '../database/settings';
import { listShiftsByDate } from '../database/shifts';
import { hasEnded, type PayInput } from '../domain/pay/payInput';
import { getPayWindow } from '../domain/pay/payWindow';
import type { ReportParams } from '../domain/pay/report';
import { toInstantRange } from '../domain/time/zonedTime';
import type { AppContext } from '../services/services';

type PayInputParams = Pick<ReportParams, 'range' | 'workplaceId'>;

/** Reads what the pay of `range`, or of any range or session inside it, depends on. */
export async function readPayInput(reader: Reader, params: PayInputParams): Promise<PayInput> {
  const rules = {
    weekStart: (await readSettings(reader)).weekStart,
    workplaces: await listEntities(reader, 'Workplace'),
    payPolicies: await listEntities(reader, 'PayPolicy'),
  };
  const dates = getPayWindow(params.range, rules);
  const instants = toInstantRange(dates, 'UTC');
  const sessions = await listSavedSessions(reader, instants, params.workplaceId ?? undefined);
  return {
    ...rules,
    sessions: sessions.filter(hasEnded),
    shifts: await listShiftsByDate(reader, dates),
    leaves: await listLeaves(reader, dates),
  };
}

export function getPayInput({ database }: AppContext, params: PayInputParams): Promise<PayInput> {
  return database.read((reader) => readPayInput(reader, params));
}
