import { StyleSheet, View } from 'react-native';
import { getCalendarStatus, type CalendarStatus } from '../../queries/getCalendarStatus';
import { useAppQuery } from '../../state/useAppQuery';
import { TabFrame, useTabPadding } from '../../ui/layout/TabScreen';
import { useLayout } from '../../ui/layout/useLayout';
import { Divider } from '../../ui/ListCard';
import { QueryView } from '../../ui/QueryView';
import { SPACING } from '../../ui/theme/metrics';
import { CalendarFooter } from './CalendarFooter';
import { CalendarGrid } from './CalendarGrid';
import { CalendarHeader } from './CalendarHeader';
import { CalendarToolbar } from './CalendarToolbar';
import { DayPane, DaySheet } from './day/DayView';
import { FirstUseCard } from './FirstUseCard';
import { QuickAddPanel } from './QuickAddPanel';
import { useCalendarFilter } from './useCalendarFilter';
import { useCalendarPosition } from './useCalendarPosition';
import { useQuickAdd } from './useQuickAdd';

function Calendar({ status }: { status: CalendarStatus }) {
  const { isTablet, width, height } = useLayout();
  const { paddingHorizontal, paddingTop, paddingBottom } = useTabPadding();
  const position = useCalendarPosition();
  const filterState = useCalendarFilter();
  const { filter } = filterState;
  const quickAdd = useQuickAdd(filter);
  const isAdding = quickAdd.isActive && quickAdd.template !== undefined;
  const { selectedDate } = position;
  const tappedDate = isAdding ? quickAdd.lastTappedDate : selectedDate;
  const paneDate = tappedDate ?? position.focusDate;
  const highlightedDate = isTablet ? paneDate : tappedDate;

  const header = (
    <View style={styles.header}>
      <CalendarHeader
        position={position}
        filterId={filterState.selectedId}
        hasRotations={status.hasRotations}
      />
      <CalendarToolbar position={position} filterState={filterState} />
    </View>
  );
  const grid = (
    <CalendarGrid
      position={position}
      filter={filter}
      highlightedRange={
        highlightedDate === null ? null : { fromDate: highlightedDate, toDate: highlightedDate }
      }
      onPressDate={isAdding ? quickAdd.toggleDate : position.selectDate}
    />
  );
  const footer = status.isEmpty ? (
    <FirstUseCard onAddShifts={quickAdd.start} />
  ) : (
    <CalendarFooter position={position} filterState={filterState} onAddShifts={quickAdd.start} />
  );

  if (isTablet) {
    // Side by side, an upright tablet would leave a day no wider than on a phone.
    const isStacked = height > width;
    return (
      <View
        style={[
          isStacked ? styles.column : styles.panes,
          { paddingHorizontal, paddingTop, paddingBottom },
        ]}
      >
        <View style={styles.gridPane}>
          {header}
          {grid}
          {quickAdd.isActive ? <QuickAddPanel quickAdd={quickAdd} /> : footer}
        </View>
        {isStacked && <Divider />}
        <View style={isStacked ? styles.stackedDayPane : styles.dayPane}>
          <DayPane
            isWide={isStacked}
            date={paneDate}
            filter={filter}
            onSelectDate={(date) => {
              quickAdd.finish();
              position.openDate(date);
            }}
          />
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.column, { paddingTop }]}>
      <View style={{ paddingHorizontal }}>{header}</View>
      <View style={styles.phoneGrid}>{grid}</View>
      {quickAdd.isActive ? (
        <QuickAddPanel quickAdd={quickAdd} />
      ) : (
        <View style={[styles.phoneFooter, { paddingHorizontal }]}>{footer}</View>
      )}
      {selectedDate && (
        <DaySheet
          key={selectedDate}
          date={selectedDate}
          filter={filter}
          onClose={() => position.selectDate(null)}
        />
      )}
    </View>
  );
}

export function CalendarScreen() {
  const query = useAppQuery(['calendarStatus'], getCalendarStatus);
  return (
    <TabFrame>
      <QueryView query={query}>{(status) => <Calendar status={status} />}</QueryView>
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs },
  column: { flex: 1, gap: SPACING.sm },
  // Narrower than the screen margin, so that a day is 44 points wide on more phones.
  phoneGrid: { flex: 1, paddingHorizontal: 6 },
  phoneFooter: { paddingBottom: SPACING.sm },
  panes: { flex: 1, flexDirection: 'row', gap: SPACING.xl },
  gridPane: { flex: 1, gap: SPACING.md },
  dayPane: { width: '32%', minWidth: 264, maxWidth: 400 },
  stackedDayPane: { height: '30%' },
});
