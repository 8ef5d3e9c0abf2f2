import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { getTrailingWeeksRange } from '../../domain/pay/insights';
import { LIMITS } from '../../domain/records/limits';
import { addDays } from '../../domain/time/localDate';
import { DAYS_PER_WEEK } from '../../domain/time/units';
import { t } from '../../i18n/translate';
import { getInsights } from '../../queries/getInsights';
import { useAppQuery } from '../../state/useAppQuery';
import { useToday } from '../../state/useNow';
import { useDeviceState, useReferenceData } from '../../state/useSharedData';
import { TabScreen } from '../../ui/layout/TabScreen';
import { TwoPane } from '../../ui/layout/TwoPane';
import { useLayout } from '../../ui/layout/useLayout';
import { QueryView } from '../../ui/QueryView';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SPACING } from '../../ui/theme/metrics';
import { useFormatter } from '../../ui/useFormatter';
import { RangeStepper } from '../report/RangeStepper';
import { UpgradeTab } from '../upgrade/UpgradeTab';
import { InsightsCharts } from './InsightsCharts';

const RANGES = [
  { name: 'weeks', weekCount: 12 },
  { name: 'months', weekCount: 26 },
  { name: 'year', weekCount: 52 },
] as const;

function UnlockedInsights() {
  const today = useToday();
  const { settings } = useReferenceData();
  const { formatDateRange } = useFormatter();
  const { isNarrow, isLargeText, isTablet } = useLayout();
  const [weekCount, setWeekCount] = useState<number>(RANGES[0].weekCount);
  // The number of whole ranges between the one shown and the one that ends this week.
  const [rangeOffset, setRangeOffset] = useState(0);
  const lastDate = addDays(today, -rangeOffset * weekCount * DAYS_PER_WEEK);
  const range = getTrailingWeeksRange(lastDate, settings.weekStart, weekCount);
  const query = useAppQuery(['insights', range], (context) => getInsights(context, range));

  return (
    <TabScreen title={t('common.tabs.insights')}>
      <TwoPane
        primary={
          <SegmentedControl
            label={t('insights.range.label')}
            options={RANGES.map((option) => ({
              value: option.weekCount,
              label: t(`insights.range.${option.name}`),
            }))}
            value={weekCount}
            onChange={(value) => {
              setWeekCount(value);
              setRangeOffset(0);
            }}
          />
        }
        secondary={
          <RangeStepper
            dates={formatDateRange(range, today)}
            isCompact={isNarrow || isLargeText}
            caption={rangeOffset > 0 ? t('report.range.goToToday') : undefined}
            onPressDates={rangeOffset > 0 ? () => setRangeOffset(0) : undefined}
            previous={{
              label: t('insights.range.earlier'),
              isDisabled: range.fromDate <= LIMITS.minDate,
              onPress: () => setRangeOffset(rangeOffset + 1),
            }}
            next={{
              label: t('insights.range.later'),
              isDisabled: rangeOffset === 0,
              onPress: () => setRangeOffset(rangeOffset - 1),
            }}
            style={!isTablet && styles.phoneStepper}
          />
        }
      />
      <QueryView query={query}>{(insights) => <InsightsCharts insights={insights} />}</QueryView>
    </TabScreen>
  );
}

export function InsightsScreen() {
  return useDeviceState().proUnlocked ? <UnlockedInsights /> : <UpgradeTab />;
}

const styles = StyleSheet.create({
  phoneStepper: { marginVertical: -SPACING.xs, marginHorizontal: -SPACING.sm },
});
