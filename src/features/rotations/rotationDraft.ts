import type { Rotation } from '../../domain/records/rotation';
import type { Template } from '../../domain/records/template';
import { findById, type ReferenceData } from '../../domain/referenceData';
import { listActiveTemplates } from '../../domain/roster/listActiveTemplates';
import {
  applyPattern,
  type PatternName,
  type StarterSet,
} from '../../domain/roster/rotationPatterns';
import { createStarterTemplate, type StarterKind } from '../../domain/roster/starterTemplates';
import { getWeekRange } from '../../domain/time/localDate';
import { DAYS_PER_WEEK } from '../../domain/time/units';
import { toLocalDate } from '../../domain/time/zonedTime';
import { t } from '../../i18n/translate';
import type { GenerationRequest } from '../../queries/getGenerationPlan';
import type { AppContext } from '../../services/services';

/** The editor's values, apart from the name. */
export type RotationDraft = GenerationRequest['rotation'] & {
  starters: StarterSet;
  /** Where the starters in `days` are saved. Null until a workplace exists. */
  starterWorkplaceId: string | null;
  /** Null for a custom cycle. */
  patternName: PatternName | null;
  includesPast: boolean;
};

export interface DraftProps {
  draft: RotationDraft;
  onChange: (changes: Partial<RotationDraft>) => void;
}

function createStarterSet({ createId }: AppContext): StarterSet {
  // `generateRotation` assigns the workplace, which may not exist yet.
  const createStarter = (kind: StarterKind) =>
    createStarterTemplate(kind, {
      id: createId(),
      name: t(`templates.starters.${kind}`),
      workplaceId: '',
    });
  return {
    day: createStarter('day'),
    evening: createStarter('evening'),
    night: createStarter('night'),
    fullDay: createStarter('fullDay'),
  };
}

/** Without `stored`, an empty week that starts with the current one. */
export function createDraft(
  context: AppContext,
  { settings, templates, defaultWorkplaceId }: ReferenceData,
  stored: Rotation | undefined,
): RotationDraft {
  const editorFields = {
    starters: createStarterSet(context),
    starterWorkplaceId: defaultWorkplaceId,
    patternName: null,
    includesPast: false,
  };
  if (stored) {
    const { name, lastGeneratedDate, ...rotation } = stored;
    const days = stored.days.map((id) => findById(templates, id)?.id ?? null);
    return { ...rotation, ...editorFields, days };
  }
  const timezone = context.time.getTimezone();
  const today = toLocalDate(context.time.getNow(), timezone);
  return {
    ...editorFields,
    id: context.createId(),
    anchorDate: getWeekRange(today, settings.weekStart).fromDate,
    days: resizeCycle([], DAYS_PER_WEEK),
    endDate: null,
    count: null,
    timezone,
    calendarId: null,
  };
}

export function resizeCycle(days: Rotation['days'], length: number): Rotation['days'] {
  return Array.from({ length }, (_, index) => days[index] ?? null);
}

export function getPatternChanges(
  draft: RotationDraft,
  patternName: PatternName,
  referenceData: ReferenceData,
): Partial<RotationDraft> {
  const activeTemplates = listActiveTemplates(referenceData);
  return { patternName, ...applyPattern(patternName, activeTemplates, draft.starters) };
}

/**
 * The templates that a day can be given. Without a stored one, Day, Evening and Night are offered,
 * unless the cycle has 24-hour shifts.
 */
export function listTemplateChoices(
  { days, starters }: RotationDraft,
  referenceData: ReferenceData,
): Template[] {
  const { templates } = referenceData;
  const activeTemplates = listActiveTemplates(referenceData);
  const stored = templates.filter(
    (template) => activeTemplates.includes(template) || days.includes(template.id),
  );
  const offersStarters = stored.length === 0 && !days.includes(starters.fullDay.id);
  const offered = Object.values(starters).filter(
    (starter) =>
      !findById(templates, starter.id) &&
      (days.includes(starter.id) || (offersStarters && starter !== starters.fullDay)),
  );
  return [...stored, ...offered];
}

/** The starters that the cycle uses, which Generate saves. */
export function listNewTemplates({ days, starters }: RotationDraft): Template[] {
  return Object.values(starters).filter(({ id }) => days.includes(id));
}

export function toGenerationRequest(draft: RotationDraft): GenerationRequest {
  const { starters, starterWorkplaceId, patternName, includesPast, ...rotation } = draft;
  return { rotation, newTemplates: listNewTemplates(draft), includesPast };
}
