import type { ShiftDraft } from '../../domain/shifts/shiftDraft';
import { useNewRecordParams } from '../../state/useNewRecordParams';
import { useReferenceData } from '../../state/useSharedData';
import { ShiftEditor } from './ShiftEditor';

export function NewShiftScreen() {
  const params = useNewRecordParams();
  const { settings } = useReferenceData();
  const initialDraft: ShiftDraft = {
    ...params,
    startTime: '09:00',
    endTime: '17:00',
    unpaidBreakMin: 0,
    isSkipped: false,
    templateId: null,
    reminderMin: settings.defaultReminderMin,
    note: '',
  };
  return <ShiftEditor initialDraft={initialDraft} details={null} />;
}
