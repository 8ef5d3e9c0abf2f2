import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../domain/records/limits';
import { getWeekday, type LocalDate } from '../../../domain/time/localDate';
import { t } from '../../../i18n/translate';
import { useToday } from '../../../state/useNow';
import { DateSheet } from '../../../ui/fields/DateSheet';
import { FieldError } from '../../../ui/fields/FieldError';
import { IconButton } from '../../../ui/IconButton';
import { ListCard } from '../../../ui/ListCard';
import { ActionRow, ROW_STYLE } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/metrics';
import { useFormatter } from '../../../ui/useFormatter';

interface HolidayDatesProps {
  /** In ascending order. */
  dates: LocalDate[];
  error?: string;
  onChange: (dates: LocalDate[]) => void;
}

export function HolidayDates({ dates, error, onChange }: HolidayDatesProps) {
  const { formatDate, formatWeekday } = useFormatter();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const count = LIMITS.premiumDateCount;
  const isFull = dates.length >= count;

  return (
    <Section
      footnote={t(`workplaces.premiums.${isFull ? 'datesLimit' : 'datesFootnote'}`, { count })}
    >
      <ListCard>
        {dates.map((date) => {
          const dateText = `${formatWeekday(getWeekday(date))} ${formatDate(date, 'dayMonthYear')}`;
          return (
            <View key={date} style={[ROW_STYLE, styles.row]}>
              <Text style={styles.date}>{dateText}</Text>
              <IconButton
                icon="close"
                size={20}
                color="textSecondary"
                label={t('workplaces.premiums.removeDate', { date: dateText })}
                onPress={() => onChange(dates.filter((other) => other !== date))}
              />
            </View>
          );
        })}
        {!isFull && (
          <ActionRow label={t('workplaces.premiums.addDate')} onPress={() => setIsPicking(true)} />
        )}
      </ListCard>
      <FieldError error={error} />
      {isPicking && (
        <DateSheet
          title={t('workplaces.premiums.addDate')}
          value={dates.at(-1) ?? today}
          onChange={(date) => onChange([...new Set([...dates, date])].sort())}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs, paddingRight: SPACING.xs },
  date: { flex: 1 },
});
