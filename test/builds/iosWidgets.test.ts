import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';
import { templates } from '../../src/i18n/messages/templates';
import { ShiftWidget } from '../../widgets/ios/ShiftWidget';
import { SYMBOLS } from '../../widgets/ios/symbols';
import { createIosWidgets } from '../../widgets/ios/widgetProps';
import { parseInstant } from '../builders/entities';
import {
  createStateSnapshots,
  listNodes,
  listTexts,
  NOW,
  TIMELINE_WIDGET_CASES,
} from '../wearables/widgetStates';

// The app's copy needs native modules. The widget draws with the copy inside the runtime bundle.
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

const RUNTIME_PATH = '.cache/ExpoWidgets.bundle';
const CONTENT_MARGINS = { top: 16, bottom: 16, leading: 16, trailing: 16 };
let runtime;
let snapshots;

/** Runs one of the scripts that expo-widgets adds to the Xcode build. */
function runBuildScript(fileName: string, ...args: string[]) {
  execFileSync(
    'node',
    [`node_modules/expo-widgets/scripts/${fileName}`, process.cwd(), 'ios', ...args],
    {
      env: { ...process.env, NODE_ENV: 'production' },
    },
  );
}

function createRuntime(layout: string) {
  const context = createContext({ console });
  runInContext(readFileSync(RUNTIME_PATH, 'utf8'), context);
  runInContext(`globalThis.__expoWidgetLayout = (${layout})`, context);
  return context;
}

beforeAll(async () => {
  runBuildScript('build-bundle.mjs', RUNTIME_PATH);
  runtime = createRuntime(String(ShiftWidget));
  snapshots = await createStateSnapshots();
});

/** Renders the timeline entry that WidgetKit shows at `now`. */
function renderTree(widget: string, state: string, environment = {}, now = NOW) {
  const { props } = createIosWidgets(snapshots[state])[widget].entries.findLast(
    ({ date }) => date.getTime() <= now,
  );
  return runtime.__expoWidgetRender(props, {
    widgetContentMargins: CONTENT_MARGINS,
    ...environment,
  });
}

function findModifier(node, type: string) {
  return node.props.modifiers.find(({ $type }) => $type === type);
}

const TIMER_CASES = [
  {
    state: 'empty',
    expectedTexts: ['Not clocked in', '0:00:00', 'Ready when you are', 'Clock In'],
  },
  { state: 'running', expectedTexts: ['On the clock', 'Since 06:58', 'Clock Out'] },
  { state: 'onBreak', expectedTexts: ['On break', 'Since 11:10', 'End break'] },
  {
    state: 'locked',
    expectedTexts: ['Timer', 'Unlock with Shift Planner Pro'],
    expectedUrl: 'shiftplanner:///upgrade',
  },
].map((timerCase) => ({ widget: 'ClockTimer', expectedUrl: 'shiftplanner:///', ...timerCase }));

describe.each([
  ['light', { NextShift: '#FFFFFF', Week: '#FFFFFF', ClockTimer: '#191A3C' }],
  ['dark', { NextShift: '#181A2A', Week: '#181A2A', ClockTimer: '#1F2145' }],
])('in %s mode', (colorScheme, expectedColours) => {
  test.each([...TIMELINE_WIDGET_CASES, ...TIMER_CASES])(
    '$widget shows $expectedTexts.1',
    ({ widget, state, now, expectedTexts, expectedUrl }) => {
      const tree = renderTree(widget, state, { colorScheme }, now);
      expect(listTexts(tree)).toEqual(expectedTexts);
      expect(findModifier(tree, 'widgetURL').url).toBe(expectedUrl);
      expect(findModifier(tree, 'containerBackground').style.color).toBe(expectedColours[widget]);
    },
  );
});

test('the timer ticks from the start of the session', () => {
  const timer = listNodes(renderTree('ClockTimer', 'running')).find(
    ({ props }) => props.dateStyle === 'timer',
  );
  expect(timer.props.date).toBe(parseInstant('2027-01-19 06:58'));
});

test('the timer’s button opens the confirmation', () => {
  const link = listNodes(renderTree('ClockTimer', 'running')).find(
    ({ type }) => type === 'LinkView',
  );
  expect(link.props.destination).toBe('shiftplanner:///clock-action?action=clockOut');
});

test('on iOS 16 the widget draws its own background', () => {
  const tree = renderTree('ClockTimer', 'running', { widgetContentMargins: undefined });
  expect(findModifier(tree, 'background').style.color).toBe('#191A3C');
});

describe('before the app has run', () => {
  const CONFIG_PATH = '.cache/ExpoWidgetsLayoutRegistry.config.json';
  const REGISTRY_PATH = '.cache/ExpoWidgetsLayoutRegistry.json';
  const TITLES = { NextShift: 'Next shift', ClockTimer: 'Timer', Week: 'This week' };

  beforeAll(() => {
    const widgets = Object.keys(TITLES).map((name) => ({
      name,
      initialLayout: './widgets/ios/initialLayout.ts',
    }));
    writeFileSync(CONFIG_PATH, JSON.stringify({ widgets }));
    runBuildScript('build-layout-registry.mjs', REGISTRY_PATH, CONFIG_PATH);
  });

  test.each(Object.entries(TITLES))('%s asks the user to open the app', (widget, title) => {
    const { layout, initialProps } = JSON.parse(readFileSync(REGISTRY_PATH, 'utf8')).widgets[
      widget
    ];
    expect(listTexts(createRuntime(layout).__expoWidgetRender(initialProps, {}))).toEqual([
      title,
      'Open Shift Planner to update',
    ]);
  });
});

test('the timer’s timeline ends in the future, so that WidgetKit does not keep reloading it', () => {
  const { entries } = createIosWidgets(snapshots.running).ClockTimer;
  expect(entries.at(-1).date).toEqual(new Date('2028-01-19T11:24Z'));
});

test('no timeline holds null or undefined, which a property list cannot store', () => {
  const absentKeys = [];
  JSON.stringify(Object.values(snapshots).map(createIosWidgets), (key, value) => {
    if (value === null || value === undefined) absentKeys.push(key);
    return value;
  });
  expect(absentKeys).toEqual([]);
});

test('each template icon has an SF Symbol', () => {
  expect(Object.keys(SYMBOLS)).toEqual(expect.arrayContaining(Object.keys(templates.icons)));
});
