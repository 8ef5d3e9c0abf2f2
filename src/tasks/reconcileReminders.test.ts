import { buildLeave, buildSession, buildShift, parseInstant } from '../../test/builders/entities';
import { createRosterContext, DAY } from '../../test/builders/roster';
import { generateWeeklyRotation, readShifts } from '../../test/support/roster';
import { deleteAllData } from '../commands/deleteAllData';
import { deleteShift } from '../commands/deleteShift';
import { restoreEntities } from '../commands/restoreEntities';
import { applyReminderChange, setDefaultReminder } from '../commands/setDefaultReminder';
import { reconcileReminders } from './reconcileReminders';

/** 09:00 to 17:00 on Tuesday 2027-01-19, with a reminder at 08:00. */
const SHIFT = buildShift({ id: 'shift', templateId: DAY.id, reminderMin: 60 });
const RUNNING_SESSION = buildSession({ shiftId: SHIFT.id, state: 'running', endAt: null });

async function createScheduledContext() {
  const context = await createRosterContext({ entities: { Shift: [SHIFT] } });
  await reconcileReminders(context);
  return context;
}
type Context = Awaited<ReturnType<typeof createScheduledContext>>;

async function reconcileAt(context: Context, dateTime?: string) {
  if (dateTime) context.time.setNow(parseInstant(dateTime));
  await reconcileReminders(context);
  return context.notifications.listPending();
}

test('a reminder is scheduled at the start less the offset, and names its shift', async () => {
  const { notifications } = await createScheduledContext();
  expect(notifications.listPending()).toMatchObject([
    {
      fireAt: parseInstant('2027-01-19 08:00'),
      title: 'Day starts in 1 h',
      body: 'Tue, Jan 19, 09:00 – 17:00 · Riverside Hospital',
    },
  ]);
});

test('an edit reschedules the reminder', async () => {
  const context = await createScheduledContext();
  await restoreEntities(context, {
    Shift: [{ ...SHIFT, startAt: parseInstant('2027-01-19 11:00') }],
  });
  expect(await reconcileAt(context)).toMatchObject([{ fireAt: parseInstant('2027-01-19 10:00') }]);
});

test('a change of time zone rewrites the text', async () => {
  const context = await createScheduledContext();
  context.time.setTimezone('Europe/Berlin');
  expect(await reconcileAt(context)).toMatchObject([
    { body: expect.stringContaining('10:00 – 18:00') },
  ]);
});

test.each<[string, (context: Context) => Promise<unknown>]>([
  ['deleting the shift', (context) => deleteShift(context, SHIFT.id)],
  [
    'removing the offset',
    (context) => restoreEntities(context, { Shift: [{ ...SHIFT, reminderMin: null }] }),
  ],
  ['leave on that date', (context) => restoreEntities(context, { Leave: [buildLeave()] })],
  ['Delete all data', (context) => deleteAllData(context, 'device')],
])('%s cancels the reminder', async (_, change) => {
  const context = await createScheduledContext();
  await change(context);
  expect(await reconcileAt(context)).toEqual([]);
});

test('nothing is scheduled without permission', async () => {
  const context = await createRosterContext({ entities: { Shift: [SHIFT] } });
  context.notifications.permission = 'blocked';
  expect(await reconcileAt(context)).toEqual([]);
});

describe('a reminder that is just due', () => {
  test('is not fired a second time', async () => {
    const context = await createScheduledContext();
    await reconcileAt(context, '2027-01-19 08:00');
    await reconcileAt(context, '2027-01-19 08:01');
    expect(context.notifications.listDelivered()).toHaveLength(1);
  });

  test('is not dropped while the system delays it', async () => {
    const context = await createScheduledContext();
    context.notifications.isDeliveryDelayed = true;
    expect(await reconcileAt(context, '2027-01-19 08:05')).toHaveLength(1);
  });

  test('is cancelled with its shift while the system delays it', async () => {
    const context = await createScheduledContext();
    context.notifications.isDeliveryDelayed = true;
    await deleteShift(context, SHIFT.id);
    expect(await reconcileAt(context, '2027-01-19 08:05')).toEqual([]);
  });
});

describe('the clock-out reminder', () => {
  test('replaces the start reminder, 15 minutes after the planned end', async () => {
    const context = await createScheduledContext();
    await restoreEntities(context, { Session: [RUNNING_SESSION] });
    expect(await reconcileAt(context)).toMatchObject([
      { fireAt: parseInstant('2027-01-19 17:15'), title: 'Still on the clock?' },
    ]);
  });

  test('is cancelled by Clock Out', async () => {
    const context = await createScheduledContext();
    await restoreEntities(context, { Session: [RUNNING_SESSION] });
    await reconcileAt(context);
    const endAt = parseInstant('2027-01-19 17:00');
    await restoreEntities(context, { Session: [{ ...RUNNING_SESSION, state: 'review', endAt }] });
    expect(await reconcileAt(context)).toEqual([]);
  });
});

describe('208 generated shifts with reminders', () => {
  async function createYearContext() {
    const context = await createRosterContext({ now: '2027-01-18 05:00' });
    await generateWeeklyRotation(context, { count: 52 });
    return context;
  }

  test('the soonest 60 are scheduled', async () => {
    const context = await createYearContext();
    const pending = await reconcileAt(context);
    expect(await readShifts(context)).toHaveLength(208);
    expect(pending).toHaveLength(60);
    expect(pending.at(-1)?.fireAt).toBe(parseInstant('2027-04-29 21:00'));
  });

  test('only the last one asks to open the app', async () => {
    const pending = await reconcileAt(await createYearContext());
    expect(pending.findIndex(({ body }) => body.includes('Open Shift Planner'))).toBe(59);
  });

  test('the rest follow as time passes, each once', async () => {
    const context = await createYearContext();
    for (const date of [
      '2027-01-18',
      '2027-04-01',
      '2027-07-01',
      '2027-10-01',
      '2028-01-01',
      '2028-02-01',
    ]) {
      await reconcileAt(context, `${date} 05:00`);
    }
    const deliveredIds = context.notifications.listDelivered().map(({ id }) => id);
    expect([deliveredIds.length, new Set(deliveredIds).size]).toEqual([208, 208]);
  });
});

test('a new default is applied only to the shifts that had the old default', async () => {
  const ownOffsetShift = buildShift({ date: '2027-01-20', reminderMin: 10 });
  const context = await createRosterContext({ entities: { Shift: [SHIFT, ownOffsetShift] } });
  const { change } = await setDefaultReminder(context, 30);
  await applyReminderChange(context, change);
  expect(await readShifts(context)).toMatchObject([{ reminderMin: 30 }, { reminderMin: 10 }]);
});
