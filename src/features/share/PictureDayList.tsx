import { StyleSheet, View } from 'react-native';
import { groupBy } from '../../domain/collections';
import { listDates, type DateRange } from '../../domain/time/localDate';
import { t } from '../../i18n/translate';
import type { SharedShift } from '../../queries/getSharedShifts';
import { ShiftBadge } from '../../ui/ShiftBadge';
import { LIGHT_COLORS } from '../../ui/theme/colors';
import { SPACING } from '../../ui/theme/metrics';
import { useFormatter } from '../../ui/useFormatter';
import { PictureText } from './PictureText';

interface PictureDayListProps {
  range: DateRange;
  shifts: SharedShift[];
  /** With a filter, a day without a shift may still be a working day. */
  isFiltered: boolean;
}

function ShiftLine({ shift }: { shift: SharedShift }) {
  const { formatTimeRange } = useFormatter();
  return (
    <View style={styles.shift}>
      <ShiftBadge identity={shift.identity} kind="planned" size={36} />
      <View style={styles.fill}>
        <PictureText weight="semibold">{formatTimeRange(shift)}</PictureText>
        <PictureText variant="caption" color="textSecondary">
          {shift.identity.description}
        </PictureText>
      </View>
    </View>
  );
}

/** A row for each date, for a range of up to two weeks. */
export function PictureDayList({ range, shifts, isFiltered }: PictureDayListProps) {
  const { formatDate } = useFormatter();
  const shiftsByDate = groupBy(shifts, ({ date }) => date);
  return (
    <View>
      {listDates(range).map((date) => (
        <View key={date} style={styles.day}>
          <View style={styles.date}>
            <PictureText variant="micro" color="textSecondary">
              {formatDate(date, 'weekdayShort')}
            </PictureText>
            <PictureText variant="heading">{Number(date.slice(8))}</PictureText>
          </View>
          <View style={[styles.fill, styles.shifts]}>
            {shiftsByDate.get(date)?.map((shift) => <ShiftLine key={shift.id} shift={shift} />) ?? (
              <PictureText color="textSecondary">
                {t(isFiltered ? 'share.picture.noShift' : 'common.dayOff')}
              </PictureText>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: LIGHT_COLORS.divider,
  },
  date: { width: 36, alignItems: 'center' },
  shifts: { gap: SPACING.sm },
  shift: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
});
