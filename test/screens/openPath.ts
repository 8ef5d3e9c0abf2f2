import type { EntitySet } from '../../src/domain/records/recordTypes';
import { buildWorkplace } from '../builders/entities';
import { renderApp } from '../support/renderApp';

export function openPath(path: string, entities: EntitySet = {}, timezone = 'UTC') {
  return renderApp({ path, timezone, entities: { Workplace: [buildWorkplace()], ...entities } });
}
