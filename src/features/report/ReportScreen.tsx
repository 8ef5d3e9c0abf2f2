import { ScrollView, StyleSheet, View } from 'react-native';
import { isLongerThanYear, isReportRangeTooLong } from '../../domain/time/reportRange';
import { t } from '../../i18n/translate';
import { getReportOverview } from '../../queries/getReportOverview';
import { useAppQuery } from '../../state/useAppQuery';
import { TabFrame, TabHeader, useTabPadding } from '../../ui/layout/TabScreen';
import { useLayout } from '../../ui/layout/useLayout';
import { QueryView } from '../../ui/QueryView';
import { SPACING } from '../../ui/theme/metrics';
import { CalculatingCard } from './CalculatingCard';
import { DailyHoursCard } from './DailyHoursCard';
import { ExportButtons } from './ExportButtons';
import { NoSessionsCard } from './NoSessionsCard';
import { RangeControls } from './RangeControls';
import { ReportList } from './ReportList';
import { PendingWork, ReportSummary } from './ReportSummary';
import { useReportSelection } from './useReportSelection';

export function ReportScreen() {
  const { isTablet } = useLayout();
  const padding = useTabPadding();
  const selection = useReportSelection();
  const { range, workplaceId } = selection;
  const query = useAppQuery(['report', range, workplaceId], async (context) =>
    isReportRangeTooLong(range) ? null : getReportOverview(context, { range, workplaceId }),
  );
  // Several years can take a noticeable time on a phone, so the previous figures are not kept.
  const isCalculating = (query.isPlaceholderData || query.isPending) && isLongerThanYear(range);
  const overview = query.isSuccess && !isCalculating ? query.data : null;

  const title = (
    <TabHeader
      title={t('common.tabs.report')}
      actions={<ExportButtons range={range} workplaceId={workplaceId} />}
    />
  );
  const summary = (
    <>
      <RangeControls selection={selection} />
      {overview && <ReportSummary overview={overview} selection={selection} />}
    </>
  );
  const listIntro = isCalculating ? (
    <CalculatingCard />
  ) : (
    <QueryView query={query}>
      {() =>
        overview && (
          <>
            {isTablet && <DailyHoursCard report={overview.report} />}
            <PendingWork overview={overview} selection={selection} />
            {overview.report.sessionRows.length + overview.unsavedSessions.length === 0 && (
              <NoSessionsCard selection={selection} />
            )}
          </>
        )
      }
    </QueryView>
  );

  if (!isTablet) {
    const header = (
      <View style={styles.header}>
        {title}
        {summary}
        {listIntro}
      </View>
    );
    return (
      <TabFrame>
        <ReportList report={overview?.report ?? null} header={header} padding={padding} />
      </TabFrame>
    );
  }

  const { paddingBottom, ...framePadding } = padding;
  return (
    <TabFrame>
      <View style={[styles.tabletFrame, framePadding]}>
        {title}
        <View style={styles.panes}>
          <ScrollView style={styles.pane} contentContainerStyle={[styles.cards, { paddingBottom }]}>
            {summary}
          </ScrollView>
          <View style={styles.pane}>
            <ReportList
              report={overview?.report ?? null}
              header={<View style={styles.header}>{listIntro}</View>}
              padding={{ paddingBottom }}
            />
          </View>
        </View>
      </View>
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  cards: { gap: SPACING.md },
  tabletFrame: { flex: 1, gap: SPACING.md },
  panes: { flex: 1, flexDirection: 'row', gap: SPACING.xl },
  pane: { flex: 1 },
});
