import type { EndedSession } from '../../domain/pay/payInput';
import { toLocalDate } from '../../domain/time/zonedTime';
import { getShiftIdentity } from '../../i18n/shiftIdentity';
import { useReferenceData } from '../../state/useSharedData';
import { useFormatter } from '../../ui/useFormatter';

/** Returns a function that gives the values by which a message names a session. */
export function useDescribeSession() {
  const referenceData = useReferenceData();
  const { formatDate, formatTimeRange, timezone } = useFormatter();
  return (session: EndedSession) => ({
    workplace: getShiftIdentity({ ...session, templateId: null }, referenceData).workplaceName,
    date: formatDate(toLocalDate(session.startAt, timezone)),
    times: formatTimeRange(session),
  });
}
