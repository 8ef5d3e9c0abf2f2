import { press } from '../browser/preview';
import {
  buildPayPolicy,
  buildPayslip,
  buildShift,
  buildWorkplace,
  WORKPLACE_ID,
} from '../builders/entities';
import { buildJanuarySessions, buildNightPremium } from '../builders/pay';
import type { Scene } from './scene';

/** Three nights that come to 1,056.00, a shift with no session, and a payslip of `grossAmount`. */
function createPayslipScene(name: string, grossAmount?: string): Scene {
  const period = { fromDate: '2027-01-11', toDate: '2027-01-24' };
  return {
    name,
    scenario: 'empty',
    deviceState: { hasCompletedOnboarding: true },
    path: `/payslip?workplaceId=${WORKPLACE_ID}&date=2027-01-19`,
    entities: {
      Workplace: [buildWorkplace()],
      PayPolicy: [buildPayPolicy({ baseRate: '40', premiums: [buildNightPremium()] })],
      Session: buildJanuarySessions([11, 12, 13], '22:00-06:00'),
      Shift: [buildShift({ date: '2027-01-16' })],
      Payslip: grossAmount ? [buildPayslip({ ...period, grossAmount, paidMin: 1440 })] : [],
    },
  };
}

export const scenes: Scene[] = [
  createPayslipScene('payslip-new'),
  { ...createPayslipScene('payslip-period'), steps: (page) => press(page, /· Change$/) },
  {
    ...createPayslipScene('payslip-errors'),
    async steps(page) {
      await page.getByRole('textbox', { name: 'Paid hours' }).fill('7:99');
      await press(page, 'Save');
    },
  },
  createPayslipScene('payslip-lower', '960'),
  createPayslipScene('payslip-equal', '1056'),
];
