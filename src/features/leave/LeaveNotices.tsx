import { t } from '../../i18n/translate';
import { Notice } from '../../ui/Notice';

interface LeaveNoticesProps {
  /** The days of other leave that saving would replace. */
  existingCount: number;
  /** The days that would be paid both as leave and as a session. */
  paidTwiceCount: number;
}

/** Warnings only: neither prevents saving. */
export function LeaveNotices({ existingCount, paidTwiceCount }: LeaveNoticesProps) {
  return (
    <>
      {existingCount > 0 && (
        <Notice
          tone="warning"
          title={t('leave.existingLeave', { count: existingCount })}
          message={t('leave.existingLeaveMessage')}
        />
      )}
      {paidTwiceCount > 0 && (
        <Notice
          tone="warning"
          title={t('leave.workedDays', { count: paidTwiceCount })}
          message={t('leave.workedDaysMessage')}
        />
      )}
    </>
  );
}
