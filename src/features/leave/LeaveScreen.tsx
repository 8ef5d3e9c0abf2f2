import { useLocalSearchParams } from 'expo-router';
import type { Leave } from '../../domain/records/leave';
import { t } from '../../i18n/translate';
import { getLeaveDetails } from '../../queries/getLeaveDetails';
import { useInitialData } from '../../state/useAppQuery';
import { EditorLoader } from '../../ui/layout/EditorLoader';
import { LeaveEditor } from './LeaveEditor';
import type { LeaveFormValues } from './leaveFormValues';

function toFormValues({ date, workplaceId, kind, paidMin }: Leave): LeaveFormValues {
  return {
    fromDate: date,
    toDate: date,
    workplaceId,
    kind,
    isPaid: paidMin > 0,
    rule: null,
    dailyPaidMin: paidMin > 0 ? paidMin : null,
  };
}

export function LeaveScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInitialData(['leave', id], (context) => getLeaveDetails(context, id));
  return (
    <EditorLoader title={t('leave.editTitle')} query={query}>
      {(details) => (
        <LeaveEditor key={id} initialValues={toFormValues(details.leave)} details={details} />
      )}
    </EditorLoader>
  );
}
