import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SPACING } from '../../ui/theme/metrics';
import { CustomRangeCard } from './CustomRangeCard';
import { RangeNavigator } from './RangeNavigator';
import { RANGE_MODES, type ReportSelection } from './useReportSelection';
import { WorkplaceFilter } from './WorkplaceFilter';

export function RangeControls({ selection }: { selection: ReportSelection }) {
  const { workplaces } = useReferenceData();
  const { mode, range, today } = selection;
  return (
    <View style={styles.controls}>
      <SegmentedControl
        label={t('report.range.label')}
        options={RANGE_MODES.map((value) => ({ value, label: t(`report.range.modes.${value}`) }))}
        value={mode}
        onChange={selection.setMode}
      />
      <View style={styles.row}>
        <RangeNavigator selection={selection} />
        {workplaces.length > 1 && (
          <View style={styles.filter}>
            <WorkplaceFilter value={selection.workplaceId} onChange={selection.setWorkplaceId} />
          </View>
        )}
      </View>
      {mode === 'custom' && (
        <CustomRangeCard range={range} today={today} onChange={selection.setCustomRange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  // The chip takes its own row when the dates leave it less than its basis.
  filter: { flexGrow: 1, flexBasis: 172, maxWidth: '100%' },
});
