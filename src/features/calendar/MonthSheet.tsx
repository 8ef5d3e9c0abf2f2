import { useState } from 'react';
import { View } from 'react-native';
import {
  FIRST_YEAR,
  getYear,
  LAST_YEAR,
  MONTHS_PER_YEAR,
} from '../../domain/calendar/calendarPages';
import { addMonths, getMonthRange, type LocalDate } from '../../domain/time/localDate';
import { t } from '../../i18n/translate';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Sheet } from '../../ui/overlays/Sheet';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import { Touchable } from '../../ui/Touchable';
import { useFormatter } from '../../ui/useFormatter';

interface MonthSheetProps {
  /** Any date of the visible month. */
  value: LocalDate;
  today: LocalDate;
  /** Receives the first date of the chosen month. */
  onChange: (date: LocalDate) => void;
  onClose: () => void;
}

export function MonthSheet({ value, today, onChange, onClose }: MonthSheetProps) {
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const [year, setYear] = useState(getYear(value));
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    addMonths(`${year}-01-01`, index),
  );

  function selectMonth(date: LocalDate) {
    onClose();
    onChange(date);
  }

  return (
    <Sheet title={t('calendar.jump.title')} onClose={onClose}>
      <Card style={styles.card}>
        <View style={styles.yearRow}>
          <IconButton
            icon="chevron-left"
            label={t('calendar.jump.previousYear')}
            isDisabled={year <= FIRST_YEAR}
            onPress={() => setYear(year - 1)}
          />
          <Text aria-live="polite" variant="figure">
            {year}
          </Text>
          <IconButton
            icon="chevron-right"
            label={t('calendar.jump.nextYear')}
            isDisabled={year >= LAST_YEAR}
            onPress={() => setYear(year + 1)}
          />
        </View>
        <View role="radiogroup" aria-label={t('calendar.jump.title')} style={styles.months}>
          {months.map((date) => {
            const isSelected = date === getMonthRange(value).fromDate;
            const isCurrent = date === getMonthRange(today).fromDate;
            const idleColor = isCurrent ? 'primary' : 'text';
            return (
              <Touchable
                key={date}
                role="radio"
                label={`${formatDate(date, 'monthShort')} ${year}`}
                aria-checked={isSelected}
                onPress={() => selectMonth(date)}
                style={[styles.month, isCurrent && styles.current, isSelected && styles.selected]}
              >
                <Text weight="semibold" color={isSelected ? 'onPrimary' : idleColor} maxScale={1.6}>
                  {formatDate(date, 'monthShort')}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </Card>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: SPACING.md },
  yearRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  month: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 52,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
  current: { backgroundColor: colors.primaryContainer },
  selected: { backgroundColor: colors.primary },
}));
