import type { ComponentRef, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMonthRange, type DateRange } from '../../domain/time/localDate';
import { countDays } from '../../domain/time/reportRange';
import { t } from '../../i18n/translate';
import type { SharedShift } from '../../queries/getSharedShifts';
import { useToday } from '../../state/useNow';
import { Icon } from '../../ui/Icon';
import { LIGHT_COLORS } from '../../ui/theme/colors';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { HERO_THEME, LIGHT_THEME, ThemeContext } from '../../ui/theme/theme';
import { useFormatter } from '../../ui/useFormatter';
import { PictureDayList } from './PictureDayList';
import { PictureGrid } from './PictureGrid';
import { PictureText } from './PictureText';

const MAX_LIST_DAYS = 14;
/** Keeps six weeks of the longest notes within the height that a phone can capture. */
const MAX_NOTE_LINES = 3;

interface RosterPictureProps {
  /** The view to capture. */
  ref: Ref<ComponentRef<typeof View>>;
  range: DateRange;
  shifts: SharedShift[];
  isFiltered: boolean;
}

function PictureHeader({ range, shifts }: Pick<RosterPictureProps, 'range' | 'shifts'>) {
  const today = useToday();
  const { formatDate, formatDateRange } = useFormatter();
  const month = getMonthRange(range.fromDate);
  const isWholeMonth = month.fromDate === range.fromDate && month.toDate === range.toDate;
  return (
    <ThemeContext value={HERO_THEME}>
      <View style={styles.header}>
        <PictureText variant="caption" weight="medium" color="textSecondary">
          {t('share.picture.title')} · {t('share.shiftCount', { count: shifts.length })}
        </PictureText>
        <PictureText variant="title">
          {isWholeMonth ? formatDate(range.fromDate, 'monthYear') : formatDateRange(range, today)}
        </PictureText>
      </View>
    </ThemeContext>
  );
}

function PictureNotes({ shifts }: Pick<RosterPictureProps, 'shifts'>) {
  const { formatDate } = useFormatter();
  const shiftsWithNote = shifts.filter(({ note }) => note !== '');
  if (shiftsWithNote.length === 0) return null;
  return (
    <View style={styles.notes}>
      {shiftsWithNote.map(({ id, date, note }) => (
        <PictureText key={id} variant="caption" numberOfLines={MAX_NOTE_LINES}>
          <PictureText variant="caption" weight="semibold" color="primary">
            {formatDate(date)}
          </PictureText>
          {`  ${note}`}
        </PictureText>
      ))}
    </View>
  );
}

/**
 * Both the preview and the shared picture. It is light in either theme, and only its frame has
 * round corners, because a messaging app fills transparent pixels with black.
 */
export function RosterPicture({ ref, range, shifts, isFiltered }: RosterPictureProps) {
  return (
    <View style={styles.frame}>
      <ThemeContext value={LIGHT_THEME}>
        {/* Android can capture only a view that it has not merged into its parent. */}
        <View ref={ref} collapsable={false} style={styles.picture}>
          <PictureHeader range={range} shifts={shifts} />
          {countDays(range) > MAX_LIST_DAYS ? (
            <PictureGrid range={range} shifts={shifts} />
          ) : (
            <PictureDayList range={range} shifts={shifts} isFiltered={isFiltered} />
          )}
          <PictureNotes shifts={shifts} />
          <View style={styles.footer}>
            <Icon name="clock-outline" size={14} color="primary" />
            <PictureText variant="micro" color="textSecondary">
              {t('common.appName')}
            </PictureText>
          </View>
        </View>
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.card, overflow: 'hidden' },
  picture: { backgroundColor: LIGHT_COLORS.surface },
  header: { padding: SPACING.lg, backgroundColor: LIGHT_COLORS.heroSurface },
  notes: {
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.lg,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: LIGHT_COLORS.background,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
