import { StyleSheet, View } from 'react-native';
import { getMonthRange, type DateRange, type LocalDate } from '../../domain/time/localDate';
import {
  getYearRange,
  isReportRangeTooLong,
  MAX_REPORT_YEARS,
} from '../../domain/time/reportRange';
import { t } from '../../i18n/translate';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { DateField } from '../../ui/fields/DateField';
import { FieldError } from '../../ui/fields/FieldError';
import { useLayout } from '../../ui/layout/useLayout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';

interface CustomRangeCardProps {
  range: DateRange;
  today: LocalDate;
  onChange: (range: DateRange) => void;
}

export function CustomRangeCard({ range, today, onChange }: CustomRangeCardProps) {
  const isTooLong = isReportRangeTooLong(range);
  const { isNarrow, isLargeText } = useLayout();
  const labelGroup = isNarrow || isLargeText ? 'shortShortcuts' : 'shortcuts';
  const shortcuts = [
    { name: 'today', fromDate: today, toDate: today },
    { name: 'month', ...getMonthRange(today) },
    { name: 'year', ...getYearRange(today) },
  ] as const;
  const fields = [
    {
      label: t('report.range.from'),
      value: range.fromDate,
      onChange: (fromDate: LocalDate) =>
        onChange({ fromDate, toDate: fromDate > range.toDate ? fromDate : range.toDate }),
    },
    {
      label: t('report.range.to'),
      value: range.toDate,
      onChange: (toDate: LocalDate) =>
        onChange({ fromDate: toDate < range.fromDate ? toDate : range.fromDate, toDate }),
    },
  ];

  return (
    <Card>
      <View style={styles.row}>
        {fields.map((field) => (
          <View key={field.label} style={styles.cell}>
            <Text variant="caption" color="textSecondary">
              {field.label}
            </Text>
            <DateField {...field} hasYear hasError={isTooLong} />
          </View>
        ))}
      </View>
      {isTooLong && <FieldError error={t('report.range.tooLong', { count: MAX_REPORT_YEARS })} />}
      <View role="radiogroup" aria-label={t('report.range.shortcutsLabel')} style={styles.row}>
        {shortcuts.map(({ name, fromDate, toDate }) => (
          <View key={name} style={styles.cell}>
            <Chip
              label={t(`report.range.${labelGroup}.${name}`)}
              accessibilityLabel={t(`report.range.shortcuts.${name}`)}
              isOnSurface
              isSelected={fromDate === range.fromDate && toDate === range.toDate}
              onPress={() => onChange({ fromDate, toDate })}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, gap: SPACING.xs, maxWidth: '100%' },
});
