import { DateTime } from 'luxon';
import { use } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';
import type { LocalDate } from '../../domain/time/localDate';
import { Card } from '../Card';
import { useLayout } from '../layout/useLayout';
import { Sheet } from '../overlays/Sheet';
import { SPACING } from '../theme/metrics';
import { useFormatter } from '../useFormatter';
import { WeekStartContext } from './weekStartContext';

const FIRST_YEAR = 2000;
const LAST_YEAR = 2099;
/** The picker does not size itself: its header takes 124 points, and each of six weeks 52. */
const PICKER_HEIGHT = 124 + 6 * 52;

// The picker reads and writes a `Date` in the engine's own zone. Both conversions use that same
// zone, so the calendar date survives even when Hermes holds a stale one.
function toPickerDate(date: LocalDate): Date {
  return DateTime.fromISO(`${date}T12:00`).toJSDate();
}

function fromPickerDate(date: Date): LocalDate {
  return DateTime.fromJSDate(date).toISODate() ?? '';
}

interface DateSheetProps {
  title: string;
  value: LocalDate;
  minDate?: LocalDate;
  onChange: (date: LocalDate) => void;
  onClose: () => void;
}

/** A month calendar in a sheet. Choosing a day closes it. */
export function DateSheet({ title, value, minDate, onChange, onClose }: DateSheetProps) {
  const { languageTag } = useFormatter();
  const { isNarrow } = useLayout();
  const weekStart = use(WeekStartContext);
  // The app's text is English in every locale, while month and weekday names follow `languageTag`.
  registerTranslation(languageTag, en);

  return (
    <Sheet title={title} onClose={onClose} hasOwnGestures>
      <Card style={[styles.card, isNarrow && styles.fullWidthCard]}>
        <Calendar
          mode="single"
          locale={languageTag}
          date={toPickerDate(value)}
          validRange={minDate ? { startDate: toPickerDate(minDate) } : undefined}
          startYear={FIRST_YEAR}
          endYear={LAST_YEAR}
          startWeekOnMonday={weekStart === 1}
          onChange={({ date }) => {
            onClose();
            if (date) onChange(fromPickerDate(date));
          }}
        />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { height: PICKER_HEIGHT, padding: 0, overflow: 'hidden' },
  // Seven days need 322 points.
  fullWidthCard: { marginHorizontal: -SPACING.lg },
});
