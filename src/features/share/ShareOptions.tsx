import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  addMonths,
  getMonthRange,
  getWeekRange,
  type DateRange,
} from '../../domain/time/localDate';
import { t } from '../../i18n/translate';
import type { ShareParams } from '../../queries/getSharedShifts';
import { useToday } from '../../state/useNow';
import { useReferenceData } from '../../state/useSharedData';
import { Chip } from '../../ui/Chip';
import { DateField } from '../../ui/fields/DateField';
import { FieldRow } from '../../ui/fields/FieldRow';
import { SwitchRow } from '../../ui/fields/Switch';
import { useLayout } from '../../ui/layout/useLayout';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { SPACING } from '../../ui/theme/metrics';
import { FilterSheet } from '../calendar/FilterSheet';
import type { FilterState } from '../calendar/useCalendarFilter';

interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

function RangeShortcuts({ value, onChange }: FieldProps<DateRange>) {
  const today = useToday();
  const { settings } = useReferenceData();
  const labels = useLayout().isNarrow ? 'shortLabels' : 'labels';
  const shortcuts = [
    { name: 'week', range: getWeekRange(today, settings.weekStart) },
    { name: 'month', range: getMonthRange(today) },
    { name: 'nextMonth', range: getMonthRange(addMonths(today, 1)) },
  ] as const;
  return (
    <View role="radiogroup" aria-label={t('share.shortcuts.label')} style={styles.shortcuts}>
      {shortcuts.map(({ name, range }) => (
        <View key={name} style={styles.shortcut}>
          <Chip
            label={t(`share.shortcuts.${labels}.${name}`)}
            accessibilityLabel={t(`share.shortcuts.labels.${name}`)}
            isSelected={range.fromDate === value.fromDate && range.toDate === value.toDate}
            onPress={() => onChange(range)}
          />
        </View>
      ))}
    </View>
  );
}

function FilterRow({ filterState }: { filterState: FilterState }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('share.filter')}
        value={filterState.name ?? t('calendar.filter.all')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <FilterSheet filterState={filterState} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface ShareOptionsProps extends FieldProps<Omit<ShareParams, 'filter'>> {
  filterState: FilterState;
  rangeError: string | undefined;
}

export function ShareOptions({ value, filterState, rangeError, onChange }: ShareOptionsProps) {
  const { fromDate, toDate } = value.range;
  const setRange = (range: DateRange) => onChange({ ...value, range });
  return (
    <>
      <RangeShortcuts value={value.range} onChange={setRange} />
      <ListCard>
        <FieldRow label={t('share.from')}>
          <DateField
            label={t('share.from')}
            value={fromDate}
            hasYear
            onChange={(date) => setRange({ fromDate: date, toDate: date > toDate ? date : toDate })}
          />
        </FieldRow>
        <FieldRow label={t('share.to')} error={rangeError}>
          <DateField
            label={t('share.to')}
            value={toDate}
            minDate={fromDate}
            hasYear
            hasError={rangeError !== undefined}
            onChange={(date) => setRange({ fromDate, toDate: date })}
          />
        </FieldRow>
        <FilterRow filterState={filterState} />
        <SwitchRow
          label={t('share.includeNotes')}
          isOn={value.includesNotes}
          onChange={(includesNotes) => onChange({ ...value, includesNotes })}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  shortcut: { flexGrow: 1 },
});
