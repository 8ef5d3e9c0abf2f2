import { screen } from '@testing-library/react-native';
import type { EntitySet } from '../../src/domain/records/recordTypes';
import { getReport } from '../../src/queries/getReport';
import type { AppContext } from '../../src/services/services';
import {
  buildPayPolicy,
  buildPremium,
  buildSession,
  buildShift,
  buildWorkplace,
  WORKPLACE_ID,
} from '../builders/entities';
import { buildSessionAt } from '../builders/pay';
import { readEntities } from '../support/createTestContext';
import { press, renderApp, typeText } from '../support/renderApp';

const EDITOR_PATH = `/workplaces/${WORKPLACE_ID}`;

/** One workplace at 20.00, with `entities` added. */
function renderWorkplace(entities: EntitySet = {}, path = EDITOR_PATH, now?: string) {
  return renderApp({
    path,
    now,
    entities: { Workplace: [buildWorkplace()], PayPolicy: [buildPayPolicy()], ...entities },
  });
}

async function getGross(context: AppContext, fromDate: string, toDate: string) {
  return (await getReport(context, { range: { fromDate, toDate } })).pay[0]?.gross;
}

async function enterText(button: string | RegExp, label: string, text: string) {
  await press(button);
  await typeText(label, text);
  await press('Done');
}

test('a first rate typed with a decimal comma is stored as 18.50', async () => {
  const context = await renderApp({ path: '/workplaces/new' });

  await typeText('Hourly rate', '18,50');
  await press('Save');

  expect(await readEntities(context, 'PayPolicy')).toMatchObject([{ baseRate: '18.5' }]);
});

test('a rise from July leaves June at 160.00', async () => {
  const Session = ['2026-06-15', '2026-07-01'].map((date) => buildSessionAt(`${date} 09:00-17:00`));
  const context = await renderWorkplace({ Session }, EDITOR_PATH, '2026-07-01 18:00');

  await enterText('Change rate', 'Hourly rate', '22');
  await press('Save');
  await press('Apply');

  expect(await getGross(context, '2026-06-01', '2026-06-30')).toBe('160.00');
  expect(await getGross(context, '2026-07-01', '2026-07-31')).toBe('176.00');
});

test('a first rate preselects all work', async () => {
  await renderWorkplace({
    PayPolicy: [buildPayPolicy({ baseRate: null })],
    Session: [buildSession()],
  });

  await typeText('Hourly rate', '20');
  await press('Save');

  expect(screen.getByRole('radio', { name: 'All work' })).toBeChecked();
});

test('an overtime rule preselects all work', async () => {
  await renderWorkplace({ Session: [buildSession()] });

  await enterText(/^Daily/, 'Daily overtime after', '7:30');
  await press('Save');

  expect(screen.getByRole('radio', { name: 'All work' })).toBeChecked();
});

test('cancelling the confirmation of a currency change stores nothing', async () => {
  const context = await renderWorkplace({ Session: [buildSession()] });

  await press(/^Currency/);
  await typeText('Search currencies', 'zloty');
  await press('PLN · Polish Zloty', 'radio');
  await press('Save');
  expect(screen.getByText(/will show in PLN/)).toBeOnTheScreen();
  await press('Cancel');

  expect(await readEntities(context, 'Workplace')).toMatchObject([{ currency: 'USD' }]);
});

test('a premium without a typed name is named after its weekday', async () => {
  const context = await renderWorkplace();

  await press('Add premium');
  await press('Sunday', 'checkbox');
  await typeText('Multiplier', '1,25');
  await press('Done');
  await press('Save');

  expect(await readEntities(context, 'PayPolicy')).toMatchObject([
    { premiums: [{ name: 'Sunday', kind: 'weekday', weekdays: [7], value: '1.25' }] },
  ]);
});

test('a premium is removed after a confirmation', async () => {
  const PayPolicy = [buildPayPolicy({ premiums: [buildPremium({ name: 'Sunday' })] })];
  const context = await renderWorkplace({ PayPolicy });

  await press(/^Sunday, /);
  await press('Remove premium');
  await press('Remove');
  await press('Save');

  expect(await readEntities(context, 'PayPolicy')).toMatchObject([{ premiums: [] }]);
});

test('a premium without a day is refused beside the days', async () => {
  await renderWorkplace();

  await press('Add premium');
  await typeText('Multiplier', '1.25');
  await press('Done');

  expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
});

test('a percentage typed as a multiplier is refused with the multiplier to enter', async () => {
  await renderWorkplace();

  await enterText(/^Paid at/, 'Overtime is paid at', '25');

  expect(screen.getByRole('alert')).toHaveTextContent(/For 25% extra, .* enter 1\.25/);
});

test('a preset with a 14-day period is stored with its anchor', async () => {
  const context = await renderWorkplace();

  await press(/^More rules/);
  await press(/^Overtime preset/);
  await press('US hospital 8/80', 'radio');
  await press('Done');
  await press('Save');

  expect(await readEntities(context, 'Workplace')).toMatchObject([
    { otPeriodDays: 14, otPeriodAnchor: '2027-01-18' },
  ]);
});

test('the pay period can be moved to the first day of the overtime period', async () => {
  const context = await renderWorkplace({
    Workplace: [buildWorkplace({ otPeriodDays: 14, otPeriodAnchor: '2027-01-18' })],
  });

  await press(/^More rules/);
  await press('Start my pay period on this day too');
  await press('Done');
  await press('Save');

  expect(await readEntities(context, 'Workplace')).toMatchObject([
    { payPeriod: 'fortnightly', payPeriodAnchor: '2027-01-18' },
  ]);
});

test('a period lengthened from 7 days to 14 doubles its threshold', async () => {
  const context = await renderWorkplace({
    Workplace: [buildWorkplace({ otPeriodAnchor: '2027-01-18' })],
    PayPolicy: [buildPayPolicy({ weeklyOTThresholdMin: 2400 })],
  });

  await press(/^More rules/);
  for (let dayCount = 7; dayCount < 14; dayCount += 1) await press(/^Increase/);
  expect(screen.getByText(/^Overtime now starts after 80:00 in 14 days/)).toBeOnTheScreen();
  await press('Done');
  await press('Save');

  expect(await readEntities(context, 'PayPolicy')).toMatchObject([{ weeklyOTThresholdMin: 4800 }]);
});

test('a 14-day preset from a date doubles the weekly threshold of earlier work', async () => {
  const context = await renderWorkplace({
    PayPolicy: [buildPayPolicy({ weeklyOTThresholdMin: 2400 })],
    Session: [buildSession()],
  });

  await press(/^More rules/);
  await press(/^Overtime preset/);
  await press('US firefighter, 14 days', 'radio');
  await press('Done');
  await press('Save');
  await press('Change all');
  await press('From a date', 'radio');
  await press('Apply');

  expect(await readEntities(context, 'PayPolicy')).toMatchObject([
    { effectiveFrom: null, weeklyOTThresholdMin: 4800 },
    { effectiveFrom: '2027-01-19', weeklyOTThresholdMin: 6360 },
  ]);
});

test('the example follows an unsaved overtime rule', async () => {
  await renderWorkplace();

  await enterText(/^Daily/, 'Daily overtime after', '6');

  expect(screen.getByText('$180.00')).toBeOnTheScreen();
});

test('Undo restores a rise that was removed from the rate history', async () => {
  const rise = buildPayPolicy({ effectiveFrom: '2027-03-01', baseRate: '22' });
  const context = await renderWorkplace({ PayPolicy: [buildPayPolicy(), rise] });

  await press(/^Rate history/);
  await press(/^\$22\.00/);
  await press('Remove this change');
  expect(await readEntities(context, 'PayPolicy')).toHaveLength(1);
  await press('Undo');

  expect(await readEntities(context, 'PayPolicy')).toContainEqual(rise);
});

test('deleting a workplace that has a shift offers to archive it', async () => {
  const context = await renderWorkplace({ Shift: [buildShift()] });

  await press('More options');
  await press(/^Delete workplace/);
  await press(/^Archive workplace/);

  expect(await readEntities(context, 'Workplace')).toMatchObject([{ archived: true }]);
});

test('archiving offers to remove the upcoming shifts', async () => {
  const context = await renderWorkplace({ Shift: [buildShift({ date: '2027-02-01' })] });

  await press('More options');
  await press(/^Archive workplace/);
  await press('Remove');

  expect(await readEntities(context, 'Shift')).toEqual([]);
});

test('leaving with an unsaved rule asks first', async () => {
  await renderWorkplace({}, '/workplaces');
  await press(/^Riverside Hospital/);
  await enterText(/^Daily/, 'Daily overtime after', '8');

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a failed save keeps the typed rate', async () => {
  const context = await renderApp({ path: '/workplaces/new' });
  await typeText('Hourly rate', '18.5');
  context.disk.isFull = true;

  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
  expect(screen.getByLabelText('Hourly rate')).toHaveDisplayValue('18.5');
});

test('Undo restores a deleted workplace with its rate', async () => {
  const context = await renderWorkplace();

  await press('More options');
  await press(/^Delete workplace/);
  expect(await readEntities(context, 'Workplace')).toEqual([]);
  await press('Undo');

  expect(await readEntities(context, 'Workplace')).toMatchObject([{ id: WORKPLACE_ID }]);
  expect(await readEntities(context, 'PayPolicy')).toMatchObject([{ baseRate: '20' }]);
});
