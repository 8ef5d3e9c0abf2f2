import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../domain/records/limits';
import { countDays, getAdjacentRange } from '../../domain/time/reportRange';
import { t } from '../../i18n/translate';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, RADIUS } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import { useFormatter } from '../../ui/useFormatter';
import type { ReportSelection } from './useReportSelection';

/** The dates between Previous and Next. Away from today, pressing them returns to it. */
export function RangeNavigator({ selection }: { selection: ReportSelection }) {
  const { mode, range, today, isCurrent, moveRange, showToday } = selection;
  const dates = useFormatter().formatDateRange(range, today);
  const canReturn = mode !== 'custom' && !isCurrent;
  const caption =
    mode === 'custom'
      ? t('report.range.dayCount', { count: countDays(range) })
      : t(isCurrent ? `report.range.current.${mode}` : 'report.range.backToToday');
  const texts = (
    <>
      <Text weight="semibold" align="center" aria-live="polite" maxScale={1.6}>
        {dates}
      </Text>
      <Text variant="micro" color={canReturn ? 'primary' : 'textSecondary'} maxScale={1.6}>
        {caption}
      </Text>
    </>
  );

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t(`report.range.previous.${mode}`)}
        isDisabled={getAdjacentRange(range, -1).fromDate < LIMITS.minDate}
        onPress={() => moveRange(-1)}
      />
      {canReturn ? (
        <Touchable label={`${dates}, ${caption}`} onPress={showToday} style={styles.dates}>
          {texts}
        </Touchable>
      ) : (
        <View style={styles.dates}>{texts}</View>
      )}
      <IconButton
        icon="chevron-right"
        label={t(`report.range.next.${mode}`)}
        isDisabled={getAdjacentRange(range, 1).toDate > LIMITS.maxDate}
        onPress={() => moveRange(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexGrow: 1, alignItems: 'center', maxWidth: '100%' },
  dates: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.control,
  },
});
