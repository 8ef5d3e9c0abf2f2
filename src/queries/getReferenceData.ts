import type { Reader } from '../database/database';
import { listEntities } from '../database/entities';
import { readSettings } from '../database/settings';
import { findDefaultWorkplace } from '../database/workplaces';
import type { ReferenceData } from '../domain/referenceData';
import type { AppContext } from '../services/services';

export async function readReferenceData(reader: Reader): Promise<ReferenceData> {
  return {
    settings: await readSettings(reader),
    workplaces: await listEntities(reader, 'Workplace'),
    payPolicies: await listEntities(reader, 'PayPolicy'),
    templates: await listEntities(reader, 'Template'),
    calendarGroups: await listEntities(reader, 'CalendarGroup'),
    defaultWorkplaceId: (await findDefaultWorkplace(reader))?.id ?? null,
  };
}

export function getReferenceData({ database }: AppContext): Promise<ReferenceData> {
  return database.read(readReferenceData);
}
