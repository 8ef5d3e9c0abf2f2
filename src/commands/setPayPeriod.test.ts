import { buildWorkplace, WORKPLACE_ID } from '../../test/builders/entities';
import { createTestContext, readEntities } from '../../test/support/createTestContext';
import type { Workplace } from '../domain/records/workplace';
import { getReferenceData } from '../queries/getReferenceData';
import { setPayPeriod } from './setPayPeriod';

const MONTHLY = { payPeriod: 'monthly', payPeriodAnchor: '2027-01-15' } as const;

async function setMonthlyPeriod(workplaces: Workplace[]) {
  const context = await createTestContext({ entities: { Workplace: workplaces } });
  await setPayPeriod(context, { workplaceId: WORKPLACE_ID, rule: MONTHLY });
  return {
    settings: (await getReferenceData(context)).settings,
    workplace: (await readEntities(context, 'Workplace')).find(({ id }) => id === WORKPLACE_ID),
  };
}

test('the pay period of the only workplace is stored in the settings', async () => {
  expect(await setMonthlyPeriod([buildWorkplace()])).toMatchObject({
    settings: MONTHLY,
    workplace: { payPeriod: null },
  });
});

test('the pay period of one of two workplaces leaves the settings unchanged', async () => {
  const workplaces = [buildWorkplace(), buildWorkplace({ id: 'other' })];
  expect(await setMonthlyPeriod(workplaces)).toMatchObject({
    settings: { payPeriod: 'fortnightly' },
    workplace: MONTHLY,
  });
});

test('an archived workplace does not count as a second one', async () => {
  const workplaces = [buildWorkplace(), buildWorkplace({ id: 'other', archived: true })];
  expect(await setMonthlyPeriod(workplaces)).toMatchObject({
    settings: MONTHLY,
    workplace: { payPeriod: null },
  });
});

test('a workplace’s own pay period is replaced, and the settings are unchanged', async () => {
  expect(await setMonthlyPeriod([buildWorkplace({ payPeriod: 'weekly' })])).toMatchObject({
    settings: { payPeriod: 'fortnightly' },
    workplace: MONTHLY,
  });
});
