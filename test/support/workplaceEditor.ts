import type { EntitySet } from '../../src/domain/records/recordTypes';
import { getReport } from '../../src/queries/getReport';
import type { AppContext } from '../../src/services/services';
import { buildPayPolicy, buildWorkplace, WORKPLACE_ID } from '../builders/entities';
import { press, renderApp, typeText } from './renderApp';

export const EDITOR_PATH = `/workplaces/${WORKPLACE_ID}`;

/** One workplace at 20.00, with `entities` added. */
export function renderWorkplace(entities: EntitySet = {}, path = EDITOR_PATH, now?: string) {
  return renderApp({
    path,
    now,
    entities: { Workplace: [buildWorkplace()], PayPolicy: [buildPayPolicy()], ...entities },
  });
}

export async function getGross(context: AppContext, fromDate: string, toDate: string) {
  return (await getReport(context, { range: { fromDate, toDate } })).pay[0]?.gross;
}

export async function enterText(button: string | RegExp, label: string, text: string) {
  await press(button);
  await typeText(label, text);
  await press('Done');
}
