import { useState } from 'react';
import { View } from 'react-native';
import type { Shift } from '../../domain/records/shift';
import type { Template } from '../../domain/records/template';
import { listRotationShifts } from '../../domain/roster/planGeneration';
import { getGenerationRange } from '../../domain/roster/rotationCycle';
import { addDays, getWeekRange, listDates, type LocalDate } from '../../domain/time/localDate';
import { DAYS_PER_WEEK } from '../../domain/time/units';
import { toLocalDate } from '../../domain/time/zonedTime';
import { getShiftIdentity } from '../../i18n/shiftIdentity';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { SHIFT_BLOCK_HEIGHT, ShiftBlock } from '../../ui/ShiftBlock';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import { useFormatter } from '../../ui/useFormatter';
import { WEEKDAY_COLUMN_WIDTH, WeekdayHeadings } from '../../ui/WeekdayHeadings';
import type { RotationDraft } from './rotationDraft';

const PREVIEW_DAY_COUNT = 4 * DAYS_PER_WEEK;
const BLOCK_GAP = 2;
/** Until the grid has been measured; it fits the narrowest phone. */
const INITIAL_BLOCK_WIDTH = 37;

interface RotationPreviewProps {
  draft: RotationDraft;
  templates: Template[];
  today: LocalDate;
  footnote?: string;
}

/** The whole weeks that hold the 28 days from today, or from the anchor when that is later. */
export function RotationPreview({ draft, templates, today, footnote }: RotationPreviewProps) {
  const styles = useStyles();
  const { settings, workplaces } = useReferenceData();
  const { formatDate, formatTime, formatTimeRange, timezone } = useFormatter();
  const [blockWidth, setBlockWidth] = useState(INITIAL_BLOCK_WIDTH);

  const { fromDate } = getGenerationRange(draft, today, false);
  const { toDate } = getWeekRange(addDays(fromDate, PREVIEW_DAY_COUNT - 1), settings.weekStart);
  const gridFromDate = getWeekRange(fromDate, settings.weekStart).fromDate;
  const dates = listDates({ fromDate: gridFromDate, toDate });
  const shifts = listRotationShifts(draft, { fromDate, toDate }, templates, null);
  const overnightShift = shifts.find(({ date, endAt }) => toLocalDate(endAt, timezone) > date);
  const getIdentity = (shift: Shift) => getShiftIdentity(shift, { workplaces, templates });

  function renderDay(date: LocalDate) {
    if (date < fromDate) return <View key={date} style={styles.day} />;
    const shift = shifts.find((candidate) => candidate.date === date);
    const details = shift
      ? [getIdentity(shift).name, formatTimeRange(shift)]
      : [t('common.dayOff')];
    const dayOfMonth = Number(date.slice(8));
    return (
      <View
        key={date}
        accessible
        role="group"
        aria-label={[formatDate(date), ...details].join(', ')}
        style={styles.day}
      >
        <Text
          variant="micro"
          weight={date === today || dayOfMonth === 1 ? 'bold' : 'medium'}
          color={date === today ? 'primary' : 'textSecondary'}
          numberOfLines={1}
        >
          {dayOfMonth === 1 ? formatDate(date, 'dayMonth') : dayOfMonth}
        </Text>
        <View style={styles.block}>
          {shift && <ShiftBlock identity={getIdentity(shift)} range={shift} width={blockWidth} />}
        </View>
      </View>
    );
  }

  return (
    <Section
      title={t(fromDate > today ? 'rotations.preview.firstWeeksTitle' : 'rotations.preview.title')}
      footnote={footnote}
    >
      <Card style={styles.card}>
        <View
          style={styles.grid}
          onLayout={({ nativeEvent: { layout } }) => {
            // A hidden screen can report a width of 0.
            if (layout.width > 0) setBlockWidth(layout.width / DAYS_PER_WEEK - BLOCK_GAP);
          }}
        >
          <WeekdayHeadings fromDate={gridFromDate} />
          {dates.map(renderDay)}
        </View>
        {overnightShift && (
          <Text variant="caption" color="textSecondary" style={styles.note}>
            {t('rotations.preview.overnight', {
              name: getIdentity(overnightShift).name,
              date: formatDate(overnightShift.date),
              weekday: formatDate(toLocalDate(overnightShift.endAt, timezone), 'weekdayShort'),
              time: formatTime(overnightShift.endAt),
            })}
          </Text>
        )}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, padding: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  day: {
    width: WEEKDAY_COLUMN_WIDTH,
    alignItems: 'center',
    gap: 3,
    paddingTop: SPACING.xs,
    paddingBottom: 9,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  block: { height: SHIFT_BLOCK_HEIGHT },
  note: { paddingHorizontal: 10, paddingTop: 2, paddingBottom: 10 },
}));
