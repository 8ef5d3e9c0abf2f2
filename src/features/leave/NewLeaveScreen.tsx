import { useNewRecordParams } from '../../state/useNewRecordParams';
import { LeaveEditor } from './LeaveEditor';
import type { LeaveFormValues } from './leaveFormValues';

export function NewLeaveScreen() {
  const { date, workplaceId } = useNewRecordParams();
  const initialValues: LeaveFormValues = {
    fromDate: date,
    toDate: date,
    workplaceId,
    kind: 'vacation',
    isPaid: true,
    rule: null,
    dailyPaidMin: null,
  };
  return <LeaveEditor initialValues={initialValues} details={null} />;
}
