import type { Template } from '../records/template';
import { findById, type ReferenceData } from '../referenceData';

/** The templates to offer for a new shift: neither they nor their workplace are archived. */
export function listActiveTemplates({
  templates,
  workplaces,
}: Pick<ReferenceData, 'templates' | 'workplaces'>): Template[] {
  return templates.filter(
    ({ archived, workplaceId }) => !archived && !findById(workplaces, workplaceId)?.archived,
  );
}
