import { clockIn } from '../../src/commands/clockIn';
import { startBreak } from '../../src/commands/startBreak';
import { getSnapshot } from '../../src/queries/getSnapshot';
import {
  buildPayPolicy,
  buildSession,
  buildShift,
  buildTemplate,
  buildWorkplace,
  parseInstant,
} from '../builders/entities';
import { createTestContext } from '../support/createTestContext';

/** Monday is worked and Wednesday planned. It is Tuesday, 11:24. */
function createRosterContext(proUnlocked = true) {
  const day = buildTemplate();
  const night = buildTemplate({ name: 'Night', colour: '#4F46E5', icon: 'weather-night' });
  const workedShift = buildShift({ date: '2027-01-18', templateId: day.id });
  const { id: shiftId, startAt, endAt } = workedShift;
  const nightShift = buildShift({
    date: '2027-01-20',
    templateId: night.id,
    startAt: parseInstant('2027-01-20 22:00'),
    endAt: parseInstant('2027-01-21 06:00'),
  });
  return createTestContext({
    now: '2027-01-19 11:24',
    deviceState: { proUnlocked },
    entities: {
      Workplace: [buildWorkplace()],
      PayPolicy: [buildPayPolicy()],
      Template: [day, night],
      Shift: [workedShift, nightShift],
      Session: [buildSession({ shiftId, startAt, endAt })],
    },
  });
}

/** A snapshot for each state that a widget can be in. */
export async function createStateSnapshots() {
  const context = await createRosterContext();
  const filled = await getSnapshot(context);
  await clockIn(context, parseInstant('2027-01-19 06:58'));
  const running = await getSnapshot(context);
  await startBreak(context, parseInstant('2027-01-19 11:10'));
  return {
    filled,
    running,
    onBreak: await getSnapshot(context),
    locked: await getSnapshot(await createRosterContext(false)),
    empty: await getSnapshot(await createTestContext({ deviceState: { proUnlocked: true } })),
  };
}

export const NOW = parseInstant('2027-01-19 11:24');
const NEXT_MONTH = parseInstant('2027-02-19 00:00');

/** The widgets that both platforms draw in TypeScript, with the texts and the link of each state. */
export const TIMELINE_WIDGET_CASES = [
  {
    widget: 'NextShift',
    state: 'filled',
    expectedTexts: ['Next shift', 'Tomorrow', '22:00', 'to 06:00', 'Riverside Hospital'],
    expectedUrl: 'shiftplanner:///calendar?date=2027-01-20',
  },
  {
    widget: 'NextShift',
    state: 'empty',
    expectedTexts: ['Next shift', 'No upcoming shifts — add one'],
    expectedUrl: 'shiftplanner:///calendar',
  },
  {
    widget: 'Week',
    state: 'filled',
    expectedTexts: [
      'Paid this week',
      '8:00',
      'Scheduled',
      '16:00',
      'Est. gross',
      '$160.00',
      ...'MTWTFSS',
    ],
    expectedUrl: 'shiftplanner:///report',
  },
  {
    widget: 'Week',
    state: 'empty',
    expectedTexts: ['This week', 'Nothing planned this week — add a shift'],
    expectedUrl: 'shiftplanner:///calendar',
  },
  {
    widget: 'Week',
    state: 'locked',
    expectedTexts: ['This week', 'Unlock with Shift Planner Pro'],
    expectedUrl: 'shiftplanner:///upgrade',
  },
  {
    widget: 'Week',
    state: 'filled',
    now: NEXT_MONTH,
    expectedTexts: ['This week', 'Open Shift Planner to update'],
    expectedUrl: 'shiftplanner:///',
  },
];

/** Every node of a rendered tree, parents first. Android nests in `children` and iOS in `props.children`. */
export function listNodes(node) {
  if (!node) return [];
  return [node, ...[node.children ?? node.props?.children].flat(Infinity).flatMap(listNodes)];
}

export function listTexts(tree): string[] {
  return listNodes(tree).flatMap(({ props }) => props.text ?? []);
}
