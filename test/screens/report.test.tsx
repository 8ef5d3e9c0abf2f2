import { screen } from '@testing-library/react-native';
import type { EntitySet } from '../../src/domain/records/recordTypes';
import {
  buildLeave,
  buildPayPolicy,
  buildSession,
  buildShift,
  buildWorkplace,
} from '../builders/entities';
import { buildNightPremium, buildSessionAt } from '../builders/pay';
import { press, renderApp, setNow } from '../support/renderApp';

const CAFE = buildWorkplace({ id: 'cafe', name: 'Corner Café', currency: 'EUR' });

const TWO_WORKPLACES: EntitySet = {
  Workplace: [buildWorkplace(), { ...CAFE, payPeriod: 'monthly', payPeriodAnchor: '2027-01-05' }],
  PayPolicy: [buildPayPolicy(), buildPayPolicy({ workplaceId: CAFE.id, baseRate: '15' })],
  Session: [buildSession(), buildSessionAt('2027-01-18 09:00-11:00', { workplaceId: CAFE.id })],
};

function renderReport(entities: EntitySet = {}) {
  return renderApp({
    path: '/report',
    now: '2027-01-19 18:00',
    entities: { Workplace: [buildWorkplace()], PayPolicy: [buildPayPolicy()], ...entities },
  });
}

function expectLabel(label: string | RegExp) {
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

async function chooseCafe() {
  await press(/^Workplace, /);
  await press('Corner Café', 'radio');
}

test('an empty range shows zeros and a prompt', async () => {
  await renderReport();

  expectLabel('Estimated gross before tax, $0.00');
  expect(screen.getByRole('button', { name: 'Add hours' })).toBeOnTheScreen();
});

test('exporting an empty range shares no file', async () => {
  const { files } = await renderReport();

  await press('Export CSV');

  expect(screen.getByText('No sessions to export')).toBeOnTheScreen();
  expect(files.sharedFiles).toEqual([]);
});

test('Previous shows the week before, and the dates return to today', async () => {
  await renderReport({ Session: [buildSessionAt('2027-01-12 09:00-12:00')] });

  await press('Previous week');
  expectLabel('Worked, 3:00');

  await press('Jan 11 – 17, Go to today');
  expectLabel('Worked, 0:00');
});

test('the Today shortcut leaves out the rest of the week', async () => {
  await renderReport(TWO_WORKPLACES);

  await press('Custom', 'radio');
  await press('Today', 'radio');

  expectLabel('Worked, 8:00');
});

test('each currency has its own gross', async () => {
  await renderReport(TWO_WORKPLACES);

  expectLabel('Estimated gross before tax, $160.00');
  expectLabel('Estimated gross before tax, €30.00');
});

test('with two workplaces, the lines stand under their names', async () => {
  await renderReport({
    ...TWO_WORKPLACES,
    Workplace: [buildWorkplace(), { ...CAFE, currency: 'USD' }],
  });

  expect(screen.getByLabelText('Estimated gross before tax, $190.00').parent).toHaveTextContent(
    /Corner CaféBase.*\$30.00.*Riverside HospitalBase.*\$160.00/,
  );
});

test('the export follows the workplace filter', async () => {
  const { files } = await renderReport(TWO_WORKPLACES);

  await chooseCafe();
  await press('Export CSV');

  expect(files.sharedFiles[0]?.content).toContain('Corner Café');
  expect(files.sharedFiles[0]?.content).not.toContain('Riverside Hospital');
});

test('a chosen workplace brings its own pay period', async () => {
  await renderReport(TWO_WORKPLACES);

  await press('Pay period', 'radio');
  await chooseCafe();

  expect(screen.getByText('Jan 5 – Feb 4')).toBeOnTheScreen();
});

test('without a rate, the report invites the user to set one', async () => {
  await renderReport({
    PayPolicy: [buildPayPolicy({ baseRate: null })],
    Session: [buildSession()],
  });

  expect(screen.getByRole('button', { name: 'Set hourly rate' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Estimated gross/)).toBeNull();
});

test('a running session follows the clock and stays out of the totals', async () => {
  const context = await renderReport({
    Session: [buildSession({ state: 'running', endAt: null })],
  });

  await setNow(context, '2027-01-19 19:00');

  expectLabel('Running now, $200.00, Since 09:00, 10:00 paid');
  expectLabel('Worked, 0:00');
});

test('a range with only a running session does not ask the user to clock in', async () => {
  await renderReport({ Session: [buildSession({ state: 'running', endAt: null })] });

  expectLabel(/^Running now/);
  expect(screen.queryByText('No sessions in these dates')).toBeNull();
});

test('the forecast is shown apart from the estimate', async () => {
  await renderReport({ Session: [buildSession()], Shift: [buildShift({ date: '2027-01-22' })] });

  expectLabel(/^Forecast, \$320.00, 16:00 paid/);
  expectLabel('Estimated gross before tax, $160.00');
});

test('paid leave has a line and a row', async () => {
  await renderReport({ Leave: [buildLeave()] });

  expectLabel('Paid leave, 8:00 × $20.00, $160.00');
  expectLabel('Tue, Jan 19, $160.00, Vacation, 8:00 paid');
});

test('a past shift without a session is flagged, and can be added as planned', async () => {
  await renderReport({ Shift: [buildShift({ date: '2027-01-18' })] });

  await press(/^Worked as planned/);

  expectLabel('Worked, 8:00');
});

test('a saved session explains its rates and its overtime', async () => {
  await renderReport({
    PayPolicy: [buildPayPolicy({ dailyOTThresholdMin: 480, premiums: [buildNightPremium()] })],
    Session: [buildSessionAt('2027-01-18 20:00-05:00')],
  });

  await press(/^Mon, Jan 18/);

  expectLabel('20:00 – 22:00, 2:00, Base rate, $20.00/h');
  expectLabel('22:00 – 04:00, 6:00, Base + Night, $24.00/h');
  expectLabel(
    '04:00 – 05:00, 1:00, Base + Night, Overtime × 1.5: over 8:00 hours this workday, $34.00/h',
  );
});

test('a pay period leads to the payslip check', async () => {
  await renderReport({ Session: [buildSession()] });

  await press('Pay period', 'radio');
  await press(/Riverside Hospital · Jan 11 – 24/);

  expect(screen).toHavePathname('/payslip');
});

test('another time zone changes the times of a session, and no total', async () => {
  const context = await renderReport({ Session: [buildSessionAt('2027-01-18 01:00-05:00')] });

  context.time.setTimezone('America/New_York');
  await setNow(context, '2027-01-19 13:00');

  expectLabel('Sun, Jan 17, $80.00, 20:00 – 00:00 +1, 4:00 paid');
  expectLabel('Worked, 4:00');
});

test('a failed read offers a retry', async () => {
  const { disk } = await renderReport({ Session: [buildSessionAt('2027-01-12 09:00-12:00')] });
  disk.isCorrupt = true;
  await press('Previous week');

  disk.isCorrupt = false;
  await press('Try again');

  expectLabel('Worked, 3:00');
});
