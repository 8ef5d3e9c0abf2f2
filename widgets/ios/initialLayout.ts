import { createWidget } from 'expo-widgets';
import { ShiftWidget } from './ShiftWidget';
import { INITIAL_PROPS } from './widgetProps';

// The Xcode build runs this file and embeds what it registers, which a widget shows until the app
// has run. That build replaces every package but expo-widgets with an empty module.
createWidget('NextShift', ShiftWidget, INITIAL_PROPS.NextShift);
createWidget('ClockTimer', ShiftWidget, INITIAL_PROPS.ClockTimer);
createWidget('Week', ShiftWidget, INITIAL_PROPS.Week);
