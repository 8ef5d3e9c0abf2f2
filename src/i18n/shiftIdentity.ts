import type { Shift } from '../domain/records/shift';
import { findById, type ReferenceData } from '../domain/referenceData';
import { SHIFT_COLOURS } from '../domain/shiftColours';
import { t } from './translate';

/** How a shift, or a session, is named and coloured wherever it appears. */
export interface ShiftIdentity {
  /** The template's name, or without a template the workplace's. */
  name: string;
  workplaceName: string;
  /** `Day · Riverside Hospital`, or without a template the workplace's name. */
  description: string;
  /** A stored, light-theme colour. */
  colour: string;
  icon: string;
}

export const DEFAULT_SHIFT_ICON = 'briefcase-outline';

/** For a session, `templateId` is that of its linked shift. A missing parent record is tolerated. */
export function getShiftIdentity(
  { workplaceId, templateId }: Pick<Shift, 'workplaceId' | 'templateId'>,
  { workplaces, templates }: Pick<ReferenceData, 'workplaces' | 'templates'>,
): ShiftIdentity {
  const workplace = findById(workplaces, workplaceId);
  const template = findById(templates, templateId);
  const workplaceName = workplace?.name ?? t('common.unknownWorkplace');
  return {
    name: template?.name ?? workplaceName,
    workplaceName,
    description: template ? `${template.name} · ${workplaceName}` : workplaceName,
    colour: template?.colour ?? workplace?.colour ?? SHIFT_COLOURS.gray.light,
    icon: template?.icon ?? DEFAULT_SHIFT_ICON,
  };
}
