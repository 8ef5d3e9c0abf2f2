import { computeReport } from '../../src/domain/pay/computeReport';
import type { ReportParams } from '../../src/domain/pay/report';
import { buildPayInput, WEEK, type PayInputOverrides } from '../builders/pay';

/** The report on `WEEK` unless `params` names another range. `gross` is the first currency's. */
export function computeTestReport(input: PayInputOverrides, params: Partial<ReportParams> = {}) {
  const report = computeReport(buildPayInput(input), { range: WEEK, ...params });
  return { ...report, gross: report.pay[0]?.gross };
}
