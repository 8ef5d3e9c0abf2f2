import {
  buildLeave,
  buildPayPolicy,
  buildShift,
  buildWorkplace,
  WORKPLACE_ID,
} from '../../test/builders/entities';
import { createTestContext, readEntities } from '../../test/support/createTestContext';
import type { LeaveDraft } from '../domain/leave/leaveDraft';
import type { EntitySet } from '../domain/records/recordTypes';
import { getLeaveDetails } from '../queries/getLeaveDetails';
import { getReport } from '../queries/getReport';
import { deleteLeaves } from './deleteLeaves';
import { saveLeave } from './saveLeave';

/** Friday to Monday. */
const RANGE = { fromDate: '2027-01-22', toDate: '2027-01-25' };

async function saveDraft(
  changes: Partial<LeaveDraft>,
  entities: EntitySet = {},
  id: string | null = null,
) {
  const context = await createTestContext({
    entities: { Workplace: [buildWorkplace()], PayPolicy: [buildPayPolicy()], ...entities },
  });
  const draft: LeaveDraft = {
    ...RANGE,
    workplaceId: WORKPLACE_ID,
    kind: 'vacation',
    pay: null,
    note: '',
    ...changes,
  };
  const { error } = await saveLeave(context, { id, draft });
  return { context, error, leaves: await readEntities(context, 'Leave') };
}

test.each([
  ['planned', [0, 450, 0, 0]],
  ['weekdays', [420, 0, 0, 420]],
  ['everyDay', [420, 420, 420, 420]],
] as const)('the rule %s pays the minutes %j from Friday to Monday', async (rule, expected) => {
  const shifts = [
    buildShift({ date: '2027-01-23', unpaidBreakMin: 30 }),
    buildShift({ date: '2027-01-24', workplaceId: 'other' }),
  ];
  const { leaves } = await saveDraft({ pay: { rule, dailyPaidMin: 420 } }, { Shift: shifts });
  expect(leaves.map(({ paidMin }) => paidMin)).toEqual(expected);
});

test('unpaid leave has no paid minutes', async () => {
  const { leaves } = await saveDraft({ pay: null });
  expect(leaves.map(({ paidMin }) => paidMin)).toEqual([0, 0, 0, 0]);
});

test.each([
  ['2027-01-21', 'endBeforeStart'],
  ['2028-01-23', 'rangeTooLong'],
])('a last day of %s is refused with %s', async (toDate, error) => {
  expect(await saveDraft({ toDate })).toMatchObject({ error, leaves: [] });
});

test('new leave replaces the leave of the same date and workplace', async () => {
  const stored = buildLeave({ date: '2027-01-22' });
  const { leaves } = await saveDraft({ toDate: '2027-01-22', kind: 'sick' }, { Leave: [stored] });
  expect(leaves).toMatchObject([{ id: stored.id, kind: 'sick' }]);
});

test('moving leave to another date removes it from the first', async () => {
  const stored = buildLeave({ date: '2027-01-19' });
  const { leaves } = await saveDraft({ toDate: '2027-01-22' }, { Leave: [stored] }, stored.id);
  expect(leaves).toMatchObject([{ date: '2027-01-22' }]);
});

test('two devices store the same day of leave under one id', async () => {
  const [first, second] = [await saveDraft({}), await saveDraft({})];
  expect(first.leaves).toHaveLength(4);
  expect(second.leaves).toEqual(first.leaves);
});

test('a replaced shift returns to the scheduled total when its leave is deleted', async () => {
  const { context, leaves } = await saveDraft({}, { Shift: [buildShift({ date: '2027-01-22' })] });
  const getScheduledMin = async () =>
    (await getReport(context, { range: RANGE })).totals.scheduledMin;
  expect(await getScheduledMin()).toBe(0);

  await deleteLeaves(
    context,
    leaves.map(({ id }) => id),
  );

  expect(await getScheduledMin()).toBe(480);
});

test('the run of a day of leave ends at a gap or at another kind', async () => {
  const leave = buildLeave({ date: '2027-01-20' });
  const others = [
    ...['2027-01-17', '2027-01-19', '2027-01-22'].map((date) => buildLeave({ date })),
    buildLeave({ date: '2027-01-21', kind: 'sick' }),
  ];
  const context = await createTestContext({ entities: { Leave: [leave, ...others] } });

  const details = await getLeaveDetails(context, leave.id);

  expect(details?.run.map(({ date }) => date)).toEqual(['2027-01-19', '2027-01-20']);
});
