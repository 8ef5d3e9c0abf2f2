import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPageIndex, getYear } from '../../domain/calendar/calendarPages';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { fitText } from '../../ui/fitText';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { useLayout } from '../../ui/layout/useLayout';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme/metrics';
import { TEXT_VARIANTS } from '../../ui/theme/typography';
import { Touchable } from '../../ui/Touchable';
import { useFormatter } from '../../ui/useFormatter';
import { MonthSheet } from './MonthSheet';
import type { CalendarPosition } from './useCalendarPosition';

/** The margins, the three buttons and the title's arrow, in points. */
const RESERVED_WIDTH = 184;
/** Below these sizes, a month takes its short name and a week takes two lines. */
const MIN_FONT_SIZES = { month: 22, week: 17 };

/** A title that is too long for the row takes smaller type. */
function PageTitle({ position, onPress }: { position: CalendarPosition; onPress: () => void }) {
  const { view, page, today } = position;
  const { formatDate, formatDateRange } = useFormatter();
  const { width, textScale } = useLayout();
  const { fontSize: maxFontSize, maxScale } = TEXT_VARIANTS.title;
  const textWidth = (width - RESERVED_WIDTH) / Math.min(textScale, maxScale);
  const { fromDate } = page.range;
  const fullTitle =
    view === 'month' ? formatDate(fromDate, 'monthYear') : formatDateRange(page.range, today);
  const fontSize = fitText([fullTitle], textWidth, maxFontSize)?.fontSize ?? 0;
  const isFitting = fontSize >= MIN_FONT_SIZES[view];
  const sizeStyle = isFitting && { fontSize };

  return (
    <Touchable
      label={t('calendar.jump.label', { title: fullTitle })}
      onPress={onPress}
      style={styles.title}
    >
      {view === 'month' ? (
        <Text variant="title" style={[styles.titleText, sizeStyle]}>
          {formatDate(fromDate, isFitting ? 'month' : 'monthShort')}{' '}
          <Text
            variant="title"
            weight="medium"
            color="textSecondary"
            style={[styles.titleText, sizeStyle]}
          >
            {getYear(fromDate)}
          </Text>
        </Text>
      ) : (
        <Text
          variant={isFitting ? 'title' : 'heading'}
          weight="bold"
          maxScale={maxScale}
          style={[styles.titleText, sizeStyle]}
        >
          {fullTitle}
        </Text>
      )}
      <Icon name="chevron-down" size={20} color="textSecondary" />
    </Touchable>
  );
}

interface CalendarHeaderProps {
  position: CalendarPosition;
  /** The workplace or calendar that Share starts with. */
  filterId: string | null;
  hasRotations: boolean;
}

export function CalendarHeader({ position, filterId, hasRotations }: CalendarHeaderProps) {
  const { weekStart } = useReferenceData().settings;
  const [isJumping, setIsJumping] = useState(false);
  const shareParams = { ...position.page.range, ...(filterId && { filterId }) };
  return (
    <View style={styles.header}>
      <PageTitle position={position} onPress={() => setIsJumping(true)} />
      <View style={styles.actions}>
        <IconButton
          icon="calendar-today"
          label={t('calendar.goToToday')}
          onPress={position.goToToday}
        />
        <IconButton
          icon="repeat"
          label={t('calendar.rotations')}
          onPress={() => router.navigate(hasRotations ? '/rotations' : '/rotations/new')}
        />
        <IconButton
          icon="export-variant"
          label={t('calendar.share')}
          onPress={() => router.navigate({ pathname: '/share', params: shareParams })}
        />
      </View>
      {isJumping && (
        <MonthSheet
          value={position.focusDate}
          today={position.today}
          onChange={(date) => position.goToPage(getPageIndex('month', date, weekStart), 'month')}
          onClose={() => setIsJumping(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  titleText: { flexShrink: 1, fontVariant: ['proportional-nums'] },
  actions: { flexDirection: 'row', marginRight: -SPACING.sm },
});
