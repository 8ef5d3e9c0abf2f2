import { screen } from '@testing-library/react-native';
import { buildPayPolicy, buildPremium, buildSession, buildWorkplace } from '../builders/entities';
import { readEntities } from '../support/createTestContext';
import { press, typeText } from '../support/renderApp';
import { enterText, renderWorkplace } from '../support/workplaceEditor';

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
