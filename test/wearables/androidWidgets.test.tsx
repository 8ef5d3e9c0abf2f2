import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';
import { renderAndroidWidget } from '../../widgets/android/renderAndroidWidget';
import {
  createStateSnapshots,
  listNodes,
  listTexts,
  NOW,
  TIMELINE_WIDGET_CASES,
} from './widgetStates';

let snapshots;
beforeAll(async () => {
  snapshots = await createStateSnapshots();
});

function renderTree(widget: string, state: string, scheme = 'light', now = NOW) {
  return buildWidgetTree(renderAndroidWidget(widget, snapshots[state] ?? null, now)[scheme]);
}

describe.each([
  ['light', '#FFFFFF'],
  ['dark', '#181A2A'],
])('in %s mode', (scheme, backgroundColor) => {
  test.each(TIMELINE_WIDGET_CASES)(
    '$widget shows $expectedTexts.1',
    ({ widget, state, now, expectedTexts, expectedUrl }) => {
      const tree = renderTree(widget, state, scheme, now);
      expect(listTexts(tree)).toEqual(expectedTexts);
      expect(tree.props).toMatchObject({
        backgroundColor,
        clickAction: 'OPEN_URI',
        clickActionData: { uri: expectedUrl },
      });
    },
  );
});

test('a widget that is added before the first snapshot asks to open the app', () => {
  expect(listTexts(renderTree('NextShift', 'none'))).toEqual([
    'Next shift',
    'Open Shift Planner to update',
  ]);
});

test('a worked day is filled and a planned day is outlined', () => {
  const [monday, , wednesday] = listNodes(renderTree('Week', 'filled')).filter(
    ({ props }) => props.height === 38,
  );
  expect(monday.props.backgroundColor).toBe('#C2500A');
  expect([wednesday.props.backgroundColor, wednesday.props.borderColor.top]).toEqual([
    undefined,
    '#4F46E5',
  ]);
});

test('the bitmap has a description for a screen reader', () => {
  expect(renderTree('NextShift', 'filled').props.accessibilityLabel).toBe(
    'Next shift, Night, Tomorrow, 22:00 – 06:00\u00A0+1',
  );
});
