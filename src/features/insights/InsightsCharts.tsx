import { StyleSheet } from 'react-native';
import type { Insights } from '../../domain/pay/insights';
import { isDateInRange } from '../../domain/time/localDate';
import { t } from '../../i18n/translate';
import { useToday } from '../../state/useNow';
import { EmptyState } from '../../ui/EmptyState';
import { TwoPane } from '../../ui/layout/TwoPane';
import { useLayout } from '../../ui/layout/useLayout';
import { Notice } from '../../ui/Notice';
import { MissingRateNotices } from '../report/MissingRateNotices';
import { AddHoursButton } from '../session/AddHoursButton';
import { BarsArtwork } from '../upgrade/BarsArtwork';
import { EarningsCard } from './EarningsCard';
import { HoursCard, OvertimeCard } from './WeeklyCards';

/** On a tablet, the share of the window's height that each weekly chart takes. */
const TABLET_HEIGHT_FRACTIONS = { hours: 0.3, overtime: 0.18 };
const PHONE_HEIGHTS = { hours: 150, overtime: 104 };

function NoHoursState({ range }: Pick<Insights, 'range'>) {
  return (
    <EmptyState
      illustration={<BarsArtwork barCount={7} style={styles.artwork} />}
      title={t('insights.empty.title')}
      message={t('insights.empty.message')}
    >
      <AddHoursButton range={range} workplaceId={null} />
    </EmptyState>
  );
}

export function InsightsCharts({ insights }: { insights: Insights }) {
  const { weeks, pay, range, missingRateWorkplaceIds } = insights;
  const { isTablet, height } = useLayout();
  const today = useToday();
  const getChartHeight = (chart: keyof typeof PHONE_HEIGHTS) =>
    isTablet ? Math.round(height * TABLET_HEIGHT_FRACTIONS[chart]) : PHONE_HEIGHTS[chart];
  const workedWeekCount = weeks.filter(({ paidMin }) => paidMin > 0).length;
  const earnedPay = pay.filter(({ gross }) => Number(gross) > 0);

  if (workedWeekCount === 0 && earnedPay.length === 0) return <NoHoursState range={range} />;
  return (
    <>
      {workedWeekCount === 1 && isDateInRange(today, range) && (
        <Notice
          tone="info"
          icon="chart-timeline-variant"
          title={t('insights.firstWeek.title')}
          message={t('insights.firstWeek.message')}
        />
      )}
      <HoursCard insights={insights} chartHeight={getChartHeight('hours')} />
      <TwoPane
        primary={<OvertimeCard insights={insights} chartHeight={getChartHeight('overtime')} />}
        secondary={
          <>
            {earnedPay.map((currencyPay) => (
              <EarningsCard
                key={currencyPay.currency}
                pay={currencyPay}
                hasCurrencyCode={earnedPay.length > 1}
              />
            ))}
            <MissingRateNotices workplaceIds={missingRateWorkplaceIds} />
          </>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ artwork: { width: 168, height: 72 } });
