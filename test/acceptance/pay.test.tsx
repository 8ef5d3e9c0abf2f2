import { screen } from '@testing-library/react-native';
import Papa from 'papaparse';
import { buildPayPolicy, buildSession, buildWorkplace } from '../builders/entities';
import { buildSessionAt } from '../builders/pay';
import { enterTime, openTab, press, renderApp, typeText } from '../support/renderApp';

const WORKPLACE_ENTITIES = { Workplace: [buildWorkplace()], PayPolicy: [buildPayPolicy()] };

async function openNewWorkplace(now: string) {
  await renderApp({ path: '/settings', now });
  await press(/^Workplaces & Rates/);
  await press('Add workplace');
  await typeText('Hourly rate', '20.00');
}

/** Saves the open workplace, then a session of today from the Report tab. */
async function saveWorkplaceAndSession(startTime: string, endTime: string) {
  await press('Save');
  await press('Back');
  await openTab('Report');
  await press('Add hours');
  await enterTime('Start time', startTime);
  await enterTime('End time', endTime);
  await press('Save');
}

test('acceptance 5: a 10-hour session has 2 hours of daily overtime and pays 220.00', async () => {
  await openNewWorkplace('2027-01-19 19:00');
  await press(/^Daily/);
  await typeText('Daily overtime after', '8:00');
  await press('Done');

  await saveWorkplaceAndSession('08:00', '18:00');

  expect(screen.getByLabelText('Regular, 8:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Overtime, 2:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Estimated gross before tax, $220.00')).toBeOnTheScreen();
});

test('acceptance 6: 4 hours with a Sunday premium of 1.25 pay 100.00', async () => {
  await openNewWorkplace('2027-01-24 19:00');
  await press('Add premium');
  await press('Sunday', 'checkbox');
  await typeText('Multiplier', '1.25');
  await press('Done');

  await saveWorkplaceAndSession('09:00', '13:00');

  expect(screen.getByLabelText('Estimated gross before tax, $100.00')).toBeOnTheScreen();
});

test('acceptance 9: the CSV has a header and a row for each of two sessions', async () => {
  const Session = [buildSessionAt('2027-01-18 09:00-13:00'), buildSession({ note: 'Ward B' })];
  const { files } = await renderApp({
    path: '/report',
    now: '2027-01-19 19:00',
    entities: { ...WORKPLACE_ENTITIES, Session },
  });

  await press('Export CSV');

  expect(files.sharedFiles).toMatchObject([
    { name: 'sessions-2027-01-18-to-2027-01-24.csv', mimeType: 'text/csv' },
  ]);
  const rows = Papa.parse<string[]>(String(files.sharedFiles[0]?.content), {
    skipEmptyLines: true,
  }).data;
  expect(rows.map((cells) => cells.join('|'))).toEqual([
    'date|workplace|start|end|worked_min|unpaid_break_min|paid_min|overtime_min|est_gross|currency|note',
    '2027-01-18|Riverside Hospital|2027-01-18 09:00|2027-01-18 13:00|240|0|240|0|80.00|USD|',
    '2027-01-19|Riverside Hospital|2027-01-19 09:00|2027-01-19 17:00|480|0|480|0|160.00|USD|Ward B',
  ]);
});

test('acceptance 11: moving an end from 17:00 to 16:00 removes 60 paid minutes', async () => {
  await renderApp({
    path: '/report',
    now: '2027-01-19 19:00',
    entities: { ...WORKPLACE_ENTITIES, Session: [buildSession()] },
  });
  expect(screen.getByLabelText('Paid, 8:00')).toBeOnTheScreen();

  await press(/^Tue, Jan 19, \$160.00, 09:00 – 17:00/);
  await enterTime('End time', '16:00');
  await press('Save');

  expect(screen.getByLabelText('Paid, 7:00')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Tue, Jan 19, \$140.00, 09:00 – 16:00/ }),
  ).toBeOnTheScreen();
});
