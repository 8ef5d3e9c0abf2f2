import { router } from 'expo-router';
import { estimateSession } from '../../domain/pay/estimateSession';
import { toLocalDate } from '../../domain/time/zonedTime';
import { t } from '../../i18n/translate';
import type { UnsavedSession } from '../../queries/getReportOverview';
import { useNow } from '../../state/useNow';
import { IconTile } from '../../ui/IconTile';
import { useFormatter } from '../../ui/useFormatter';
import { EarningRow } from './EarningRow';

const STATUS_TILES = {
  running: { icon: 'timer-outline', color: 'statusRunning' },
  onBreak: { icon: 'coffee-outline', color: 'statusBreak' },
  review: { icon: 'clipboard-check-outline', color: 'primary' },
} as const;

/** Its estimate follows the clock, a minute at a time. */
export function UnsavedSessionRow({ session, input }: UnsavedSession) {
  const { formatDate, formatTime, formatTimeRange, timezone } = useFormatter();
  const estimate = estimateSession(input, session, useNow());
  const { id, state, startAt, endAt } = session;
  const status = state === 'running' || state === 'onBreak' ? state : 'review';
  return (
    <EarningRow
      leading={<IconTile {...STATUS_TILES[status]} />}
      title={t(`report.unsaved.${status}`)}
      details={
        endAt === null
          ? [t('report.unsaved.since', { time: formatTime(startAt) })]
          : [formatDate(toLocalDate(startAt, timezone)), formatTimeRange({ startAt, endAt })]
      }
      pay={estimate}
      paidMin={estimate.minutes.paidMin}
      overtimeMin={estimate.minutes.overtimeMin}
      onPress={() => router.navigate(status === 'review' ? `/session/${id}` : '/')}
    />
  );
}
