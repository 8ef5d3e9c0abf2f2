import { readdirSync } from 'node:fs';
import { createHistory, NOW, TIMEZONE, TODAY } from '../../bench/app/history';
import { createNodeContext } from '../../dev/node/createNodeContext';
import { openNodeSqlDriver } from '../../dev/node/nodeSqlDriver';
import { clockIn } from '../../src/commands/clockIn';
import { clockOut } from '../../src/commands/clockOut';
import { saveSession } from '../../src/commands/saveSession';
import { writeDeviceState } from '../../src/database/deviceState';
import { saveEntitySet } from '../../src/database/entities';
import { NO_FILTER } from '../../src/domain/calendar/calendarFilter';
import { toSessionDraft } from '../../src/domain/session/sessionDraft';
import { getWeekRange } from '../../src/domain/time/localDate';
import { APP_TASKS } from '../../src/tasks/appTasks';
import { buildWorkplace, WORKPLACE_ID } from '../builders/entities';

const HISTORY = createHistory(20);
const UNUSED_WORKPLACE = buildWorkplace({ id: 'unused' });
/** A plan does not depend on the number of rows, because the app never runs ANALYZE. */
const ENTITIES = {
  ...HISTORY,
  Workplace: [...HISTORY.Workplace, UNUSED_WORKPLACE],
  Shift: HISTORY.Shift.slice(0, 5),
};
const [SHIFT, SESSION, LEAVE] = [HISTORY.Shift[0], HISTORY.Session[0], HISTORY.Leave[0]];
const [ROTATION, TEMPLATE] = [HISTORY.Rotation[0], HISTORY.Template[0]];
const range = getWeekRange(TODAY, 1);
const date = TODAY;
const workplaceId = WORKPLACE_ID;

/** The argument of each query that takes one. */
const QUERY_PARAMS = {
  getCalendarGroupUsage: date,
  getCalendarRange: { range, gridRange: range, filter: NO_FILTER },
  getDayDetails: { date, filter: NO_FILTER },
  getFutureShiftCount: workplaceId,
  getGenerationPlan: { rotation: ROTATION, newTemplates: [], includesPast: true },
  getInsights: range,
  getLeaveDetails: LEAVE.id,
  getLeaveOverlap: { ...range, workplaceId },
  getNearbyRecords: date,
  getNewSessionData: { date, workplaceId, shiftId: SHIFT.id },
  getPayInput: { range },
  getPayslipCheck: { workplaceId, date },
  getRecordProblems: { range, workplaceId },
  getReport: { range, workplaceId },
  getReportOverview: { range },
  getRotation: ROTATION.id,
  getSessionEditorData: SESSION.id,
  getSharedShifts: { range, filter: NO_FILTER, includesNotes: false },
  getShiftConflicts: SHIFT,
  getShiftDetails: SHIFT.id,
  getTemplate: TEMPLATE.id,
  getWorkplaceToEdit: UNUSED_WORKPLACE.id,
};

/** Every `get…` and `has…` function of src/queries but the backup, so that a new one is tested too. */
const QUERIES = readdirSync('src/queries')
  .filter((fileName) => /^\w+\.ts$/.test(fileName) && fileName !== 'getBackupText.ts')
  .flatMap((fileName) => Object.entries(jest.requireActual(`../../src/queries/${fileName}`)))
  .filter(([name]) => /^(get|has)/.test(name));

const HISTORY_ACCESS =
  /^(SCAN|SEARCH) (sessions|other|shifts|leaves|payslips|recordVersions|watchCommands)\b/;

/** An index search by key, on one date, from a date on, or for unsynced records or tombstones. */
const BOUNDED_SEARCH =
  /^SEARCH .*\b((id|rowid|shiftId|date|fromDate|status|isDirty|isDeleted)=\?|(startAt|date)>\?)/;

/** Statements that are bounded although their plan does not show it. */
const BOUNDED_STATEMENTS = [
  // The sessions that are not saved.
  /from "sessions" where "sessions"."state" in \(\?, \?, \?\)/,
  // The first row of a table, or of the entries that an index holds for every condition.
  /^select "id" from "\w+" limit \?$/,
  /from "sessions" where "sessions"."state" = \? order by "sessions"."startAt" desc limit \?$/,
  // The latest acknowledged watch commands, to which only the few waiting ones are an exception.
  /order by "watchCommands"."updatedAt" desc limit \?$/,
];

function isBounded(sql: string, planStep: string): boolean {
  const isExistenceCheck = /^select "id" .* limit \?$/.test(sql) && planStep.startsWith('SEARCH');
  return (
    BOUNDED_SEARCH.test(planStep) ||
    isExistenceCheck ||
    BOUNDED_STATEMENTS.some((pattern) => pattern.test(sql))
  );
}

/** The plan steps of the statements of `run` whose work grows with the length of history. */
async function listUnboundedSteps(run: (context) => Promise<unknown>) {
  const driver = openNodeSqlDriver();
  const execute = jest.fn(driver.execute);
  const context = await createNodeContext({
    now: NOW,
    timezone: TIMEZONE,
    driver: { ...driver, execute },
  });
  await context.database.write(async (writer) => {
    await saveEntitySet(writer, ENTITIES);
    await writeDeviceState(writer, { proUnlocked: true, syncEnabled: true });
  });
  execute.mockClear();

  await run(context);

  expect(execute).toHaveBeenCalled();
  const steps = [];
  for (const [sql, params] of execute.mock.calls) {
    for (const [, , , step] of await driver.execute(`explain query plan ${sql}`, params)) {
      if (HISTORY_ACCESS.test(step) && !isBounded(sql, step)) steps.push({ step, sql });
    }
  }
  return steps;
}

test.each(QUERIES)('%s does not read the whole history', async (name, runQuery) => {
  expect(await listUnboundedSteps((context) => runQuery(context, QUERY_PARAMS[name]))).toEqual([]);
});

test('the tasks that run at start-up do not read the whole history', async () => {
  async function runTasks(context) {
    for (const task of APP_TASKS) await task.run(context);
  }

  expect(await listUnboundedSteps(runTasks)).toEqual([]);
});

test('Clock In, Clock Out and Save do not read the whole history', async () => {
  async function workShift(context) {
    await clockIn(context);
    context.time.advanceBy(3_600_000);
    const { session } = await clockOut(context);
    await saveSession(context, { draft: toSessionDraft(session) });
  }

  expect(await listUnboundedSteps(workShift)).toEqual([]);
});

test('a search for all saved sessions counts as reading the whole history', async () => {
  const readSavedSessions = ({ database }) =>
    database.read(({ orm }) => orm.all(`select * from sessions where state = 'saved'`));

  expect(await listUnboundedSteps(readSavedSessions)).toHaveLength(1);
});
