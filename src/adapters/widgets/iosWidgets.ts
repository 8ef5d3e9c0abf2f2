import { createWidget } from 'expo-widgets';
import { ShiftWidget } from '../../../widgets/ios/ShiftWidget';
import { createIosTimelines } from '../../../widgets/ios/widgetProps';
import type { Snapshot } from '../../domain/wearables/snapshot';

export function publishIosWidgets(snapshot: Snapshot): void {
  for (const [name, entries] of Object.entries(createIosTimelines(snapshot))) {
    createWidget(name, ShiftWidget).updateTimeline(entries);
  }
}
