import { screen } from '@testing-library/react-native';
import type { EntitySet } from '../../src/domain/records/recordTypes';
import { buildLeave, buildSession, WORKPLACE_ID } from '../builders/entities';
import { buildSessionAt } from '../builders/pay';
import { readEntities } from '../support/createTestContext';
import { press, typeText } from '../support/renderApp';
import { renderAt } from './renderAt';

function renderPayslip(entities: EntitySet) {
  return renderAt(
    '2027-01-19 09:00',
    entities,
    `/payslip?workplaceId=${WORKPLACE_ID}&date=2027-01-19`,
  );
}

test('the check shows the difference while the gross is typed', async () => {
  await renderPayslip({ Session: [buildSession()] });

  await typeText('Gross pay, before tax', '147,50');

  expect(screen.getByText('−$12.50')).toBeOnTheScreen();
});

test('the check keeps the typed gross when it moves to the previous period', async () => {
  await renderPayslip({ Session: [buildSessionAt('2027-01-05 09:00-17:00')] });
  await typeText('Gross pay, before tax', '150');

  await press('Previous pay period');

  expect(screen.getByText('−$10.00')).toBeOnTheScreen();
});

test('the check shows no saved figures in a period without a payslip', async () => {
  await renderPayslip({ Session: [buildSession()] });
  await typeText('Gross pay, before tax', '150');
  await press('Save');

  await press('Previous pay period');

  expect(screen.getByLabelText('Gross pay, before tax')).toHaveDisplayValue('');
});

test('the check compares with one week once the pay period is changed to weekly', async () => {
  await renderPayslip({ Session: [buildSession(), buildSessionAt('2027-01-12 09:00-16:00')] });
  await typeText('Gross pay, before tax', '140');

  await press(/Every 2 weeks · Change$/);
  await press(/^Pay period/);
  await press('Weekly', 'radio');
  await press('Done');

  expect(screen.getByText('Your payslip matches')).toBeOnTheScreen();
});

test('the recorded hours include paid leave when the payslip’s hours do', async () => {
  const Leave = [buildLeave({ date: '2027-01-20', paidMin: 480 })];
  await renderPayslip({ Session: [buildSession()], Leave });

  await typeText('Gross pay, before tax', '300');
  await typeText('Paid hours', '15');

  expect(
    screen.getByLabelText('Paid + leave: payslip 15:00, your records 16:00'),
  ).toBeOnTheScreen();
});

test('the saved figures can be edited', async () => {
  await renderPayslip({ Session: [buildSession()] });
  await typeText('Gross pay, before tax', '150');
  await press('Save');

  await press('Edit payslip figures');

  expect(screen.getByLabelText('Gross pay, before tax')).toHaveDisplayValue('150');
});

test('the check keeps the payslip with its pay period', async () => {
  const context = await renderPayslip({ Session: [buildSession()] });

  await typeText('Gross pay, before tax', '$150');
  await typeText('Paid hours', '7.5');
  await press('Save');

  expect(await readEntities(context, 'Payslip')).toMatchObject([
    { fromDate: '2027-01-11', toDate: '2027-01-24', grossAmount: '150', paidMin: 450 },
  ]);
});
