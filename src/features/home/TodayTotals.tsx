import { computeReport } from '../../domain/pay/computeReport';
import { estimateSession } from '../../domain/pay/estimateSession';
import { hasBaseRate } from '../../domain/pay/hasBaseRate';
import { includeSession } from '../../domain/pay/payInput';
import { findById } from '../../domain/referenceData';
import { listClockSessions } from '../../domain/session/clockState';
import { toLocalDate } from '../../domain/time/zonedTime';
import { formatHours } from '../../i18n/durations';
import { t } from '../../i18n/translate';
import type { HomeData } from '../../queries/getHomeData';
import { useNow } from '../../state/useNow';
import { useReferenceData } from '../../state/useSharedData';
import { Card } from '../../ui/Card';
import { FigureRow, type Figure } from '../../ui/FigureRow';
import { useLayout } from '../../ui/layout/useLayout';
import { Text } from '../../ui/Text';
import { useFormatter } from '../../ui/useFormatter';

/** Unlike the Report, it counts the unsaved sessions too, the active one up to this minute. */
export function TodayTotals({ data }: { data: HomeData }) {
  const { today, activeSession, payInput } = data;
  const { workplaces, payPolicies, defaultWorkplaceId } = useReferenceData();
  const { formatMoney } = useFormatter();
  const { isNarrow } = useLayout();
  const now = useNow();

  const input = listClockSessions(data).reduce(
    (previous, session) => includeSession(previous, session, now),
    payInput,
  );
  const { totals, pay, sessionRows } = computeReport(
    { ...input, leaves: [] },
    { range: { fromDate: today, toDate: today } },
  );

  function getLastFigure(): Figure {
    const label = t('common.figures.gross');
    const amounts = pay
      .filter(({ lines }) => lines.length > 0)
      .map(({ gross, currency }) => formatMoney(gross, currency));
    if (amounts.length > 0) return { label, value: amounts.join(' + ') };
    const workplace = findById(workplaces, activeSession?.workplaceId ?? defaultWorkplaceId);
    if (workplace && totals.paidMin === 0 && hasBaseRate(payPolicies, workplace.id)) {
      return { label, value: formatMoney('0', workplace.currency) };
    }
    return { label: t('common.figures.unpaidBreaks'), value: formatHours(totals.unpaidBreakMin) };
  }

  /** A night's timer exceeds the day's total, which would otherwise look like lost hours. */
  function getMidnightNote(): string | null {
    const session = sessionRows
      .map((row) => row.session)
      .find(({ startAt, timezone }) => toLocalDate(startAt, timezone) < today);
    if (!session) return null;
    const { minutes, lines, gross, currency } = estimateSession(input, session, now);
    const hours = t('report.paidHours', { hours: formatHours(minutes.paidMin) });
    const figures = lines.length > 0 ? `${hours}, ${formatMoney(gross, currency)}` : hours;
    const isActive = session.id === activeSession?.id;
    return t(isActive ? 'home.wholeSession' : 'home.wholeEndedSession', { figures });
  }
  const midnightNote = getMidnightNote();

  return (
    <Card>
      <FigureRow
        figures={[
          {
            label: t(isNarrow ? 'common.figures.worked' : 'home.workedToday'),
            value: formatHours(totals.workedMin),
          },
          { label: t('common.figures.paid'), value: formatHours(totals.paidMin) },
          getLastFigure(),
        ]}
      />
      {midnightNote && (
        <Text variant="caption" color="textSecondary">
          {midnightNote}
        </Text>
      )}
    </Card>
  );
}
