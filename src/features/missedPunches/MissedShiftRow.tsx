import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import type { Shift } from '../../domain/records/shift';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { SPACING } from '../../ui/theme/metrics';
import { useFormatter } from '../../ui/useFormatter';
import { DatedRow } from '../session/DatedRow';
import type { MissedShifts } from './useMissedShifts';

/** Pressing the shift itself opens the session form, for other times than the planned ones. */
export function MissedShiftRow({ shift, missed }: { shift: Shift; missed: MissedShifts }) {
  const { formatDate } = useFormatter();
  const getLabels = (label: string) => ({
    label,
    accessibilityLabel: t('common.labelWithValue', { label, value: formatDate(shift.date) }),
  });
  return (
    <View>
      <DatedRow
        hasChevron
        item={shift}
        kind="planned"
        onPress={() => router.navigate({ pathname: '/session/new', params: { shiftId: shift.id } })}
      />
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
