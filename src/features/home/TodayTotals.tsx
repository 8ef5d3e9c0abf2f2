import { computeReport } from '../../domain/pay/computeReport';
import { includeSession } from '../../domain/pay/payInput';
import { findById } from '../../domain/referenceData';
import { hasBaseRate } from '../../domain/pay/hasBaseRate';
import { formatHours } from '../../i18n/durations';
import { t } from '../../i18n/translate';
import type { HomeData } from '../../queries/getHomeData';
import { useNow } from '../../state/useNow';
import { useReferenceData } from '../../state/useSharedData';
import { Card } from '../../ui/Card';
import { FigureRow, type Figure } from '../../ui/FigureRow';
import { useLayout } from '../../ui/layout/useLayout';
import { useFormatter } from '../../ui/useFormatter';

/** Unlike the Report, it counts the unsaved sessions too, the active one up to this minute. */
export function TodayTotals({ data }: { data: HomeData }) {
  const { today, activeSession, reviewSessions, payInput } = data;
  const { workplaces, payPolicies, defaultWorkplaceId } = useReferenceData();
  const { formatMoney } = useFormatter();
  const { isNarrow } = useLayout();
  const now = useNow();

  const input = [...reviewSessions, ...(activeSession ? [activeSession] : [])].reduce(
    (previous, session) => includeSession(previous, session, now),
    payInput,
  );
  const { totals, pay } = computeReport(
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
    </Card>
  );
}
