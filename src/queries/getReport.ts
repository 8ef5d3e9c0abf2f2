import { computeReport } from '../domain/pay/computeReport';
import type { Report, ReportParams } from '../domain/pay/report';
import type { AppContext } from '../services/services';
import { getPayInput } from './getPayInput';

/** The hours and pay of the saved sessions and the leave in `params.range`. */
export async function getReport(context: AppContext, params: ReportParams): Promise<Report> {
  return computeReport(await getPayInput(context, params), params);
}
