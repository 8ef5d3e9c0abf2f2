import { findEntity } from '../database/entities';
import { isTemplateInUse } from '../database/rosterShifts';
import type { Template } from '../domain/records/template';
import type { AppContext } from '../services/services';

export interface TemplateDetails {
  template: Template;
  isInUse: boolean;
}

export function getTemplate({ database }: AppContext, id: string): Promise<TemplateDetails | null> {
  return database.read(async (reader) => {
    const template = await findEntity(reader, 'Template', id);
    return template && { template, isInUse: await isTemplateInUse(reader, id) };
  });
}
