import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildPayPolicy, buildSession, buildShift, WORKPLACE_ID } from '../builders/entities';
import { buildSessionAt } from '../builders/pay';
import { readEntities } from '../support/createTestContext';
import { press, renderApp, typeText } from '../support/renderApp';
import { EDITOR_PATH, enterText, getGross, renderWorkplace } from '../support/workplaceEditor';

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

describe('on a tablet', () => {
  const initialWindow = Dimensions.get('window');
  beforeEach(() => Dimensions.set({ window: { ...initialWindow, width: 1180, height: 820 } }));
  afterEach(() => act(() => Dimensions.set({ window: initialWindow })));

  test('the rate chart names each rate with its date', async () => {
    const rise = buildPayPolicy({ effectiveFrom: '2027-03-01', baseRate: '22' });
    await renderWorkplace({ PayPolicy: [buildPayPolicy(), rise] });

    await press(/^Rate history/);

    expect(
      screen.getByRole('img', { name: 'From the start: $20.00, Mar 1, 2027: $22.00' }),
    ).toBeOnTheScreen();
  });
});
