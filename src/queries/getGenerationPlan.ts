import type { Reader } from '../database/database';
import { findEntity, listEntities } from '../database/entities';
import { listConflictingShifts, listUneditedFutureShifts } from '../database/rosterShifts';
import { readSettings } from '../database/settings';
import type { Rotation } from '../domain/records/rotation';
import type { Template } from '../domain/records/template';
import {
  listRotationShifts,
  planGeneration,
  wasGenerated,
  type GenerationPlan,
} from '../domain/roster/planGeneration';
import { getGenerationRange } from '../domain/roster/rotationCycle';
import type { Instant } from '../domain/time/instant';
import type { LocalDate } from '../domain/time/localDate';
import { toLocalDate } from '../domain/time/zonedTime';
import type { AppContext } from '../services/services';

export interface GenerationRequest {
  rotation: Omit<Rotation, 'name' | 'lastGeneratedDate'>;
  /** The templates in `rotation.days` that are not stored yet. */
  newTemplates: Template[];
  /** Also fills the dates from the anchor to yesterday, up to 12 months back. */
  includesPast: boolean;
}

export async function readGenerationPlan(
  reader: Reader,
  { rotation, newTemplates, includesPast }: GenerationRequest,
  now: Instant,
): Promise<GenerationPlan & { lastGeneratedDate: LocalDate }> {
  const stored = await findEntity(reader, 'Rotation', rotation.id);
  const templates = [...(await listEntities(reader, 'Template')), ...newTemplates];
  const { defaultReminderMin } = await readSettings(reader);
  const range = getGenerationRange(rotation, toLocalDate(now, rotation.timezone), includesPast);
  const candidates = listRotationShifts(rotation, range, templates, defaultReminderMin);
  const plan = planGeneration({
    candidates,
    storedShifts: await listConflictingShifts(reader, candidates),
    replaceableShifts: await listUneditedFutureShifts(reader, now, { rotationId: rotation.id }),
    wasDeleted: (candidate) => stored !== null && wasGenerated(candidate, stored),
  });
  return { ...plan, lastGeneratedDate: range.toDate };
}

/** What Generate would do, without writing. */
export function getGenerationPlan({ database, time }: AppContext, request: GenerationRequest) {
  return database.read((reader) => readGenerationPlan(reader, request, time.getNow()));
}
