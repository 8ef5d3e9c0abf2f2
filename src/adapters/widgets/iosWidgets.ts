import { createWidget } from 'expo-widgets';
import { ShiftWidget } from '../../../widgets/ios/ShiftWidget';
import { createIosWidgets } from '../../../widgets/ios/widgetProps';
import type { Snapshot } from '../../domain/wearables/snapshot';

export function publishIosWidgets(snapshot: Snapshot): void {
  for (const [name, { initialProps, entries }] of Object.entries(createIosWidgets(snapshot))) {
    createWidget(name, ShiftWidget, initialProps).updateTimeline(entries);
  }
}
