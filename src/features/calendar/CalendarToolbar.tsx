import { useState } from 'react';
import { View } from 'react-native';
import { CALENDAR_VIEWS } from '../../domain/calendar/calendarPages';
import { t } from '../../i18n/translate';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { useLayout } from '../../ui/layout/useLayout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { RADIUS } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import { FilterSheet } from './FilterSheet';
import type { FilterState } from './useCalendarFilter';
import type { CalendarPosition } from './useCalendarPosition';

function FilterButton({ filterState }: { filterState: FilterState }) {
  const styles = useStyles();
  const { isNarrow, isLargeText } = useLayout();
  const [isOpen, setIsOpen] = useState(false);
  const isFiltered = filterState.name !== null;
  const value = filterState.name ?? t('calendar.filter.all');
  const label = t('common.labelWithValue', { label: t('calendar.filter.label'), value });
  const icon = isFiltered ? 'filter' : 'filter-variant';
  const openSheet = () => setIsOpen(true);
  return (
    <>
      {isNarrow || isLargeText ? (
        <View style={styles.filterButton}>
          <IconButton
            icon={icon}
            size={20}
            color={isFiltered ? 'primary' : 'text'}
            label={label}
            onPress={openSheet}
          />
        </View>
      ) : (
        <Chip icon={icon} label={value} accessibilityLabel={label} onPress={openSheet} />
      )}
      {isOpen && <FilterSheet filterState={filterState} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface CalendarToolbarProps {
  position: CalendarPosition;
  filterState: FilterState;
}

/** The arrows do what a swipe does, for a screen reader, a switch or a mouse. */
export function CalendarToolbar({ position, filterState }: CalendarToolbarProps) {
  const styles = useStyles();
  const { view, pageIndex, pageCount, goToPage } = position;
  return (
    <View style={styles.toolbar}>
      <SegmentedControl
        isCompact
        label={t('calendar.view')}
        options={CALENDAR_VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
        value={view}
        onChange={position.changeView}
      />
      <View style={styles.arrows}>
        <IconButton
          icon="chevron-left"
          color="textSecondary"
          label={t(`calendar.previous.${view}`)}
          isDisabled={pageIndex <= 0}
          onPress={() => goToPage(pageIndex - 1)}
        />
        <IconButton
          icon="chevron-right"
          color="textSecondary"
          label={t(`calendar.next.${view}`)}
          isDisabled={pageIndex >= pageCount - 1}
          onPress={() => goToPage(pageIndex + 1)}
        />
      </View>
      <FilterButton filterState={filterState} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  arrows: { flexGrow: 1, flexDirection: 'row' },
  filterButton: { borderRadius: RADIUS.full, backgroundColor: colors.surface },
}));
