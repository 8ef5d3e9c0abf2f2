import { StyleSheet, View } from 'react-native';
import type { Shift } from '../../domain/records/shift';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { SPACING } from '../../ui/theme/metrics';
import { useFormatter } from '../../ui/useFormatter';
import type { MissedShifts } from './useMissedShifts';

/** The two answers for a missed punch, under the shift's row in a `ListCard`. */
export function MissedShiftButtons({ shift, missed }: { shift: Shift; missed: MissedShifts }) {
  const { formatDate } = useFormatter();
  const getLabels = (label: string) => ({
    label,
    accessibilityLabel: t('common.labelWithValue', { label, value: formatDate(shift.date) }),
  });
  return (
    <View style={styles.buttons}>
      <Button
        {...getLabels(t('home.missed.worked'))}
        variant="tonal"
        size="small"
        onPress={() => missed.markWorked([shift])}
        style={styles.button}
      />
      <Button
        {...getLabels(t('home.missed.skipped'))}
        variant="neutral"
        size="small"
        onPress={() => missed.markSkipped(shift)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
