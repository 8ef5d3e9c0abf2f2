import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getCalendarStatus, type CalendarStatus } from '../../queries/getCalendarStatus';
import { useAppQuery } from '../../state/useAppQuery';
import { TabFrame, useTabPadding } from '../../ui/layout/TabScreen';
import { useLayout } from '../../ui/layout/useLayout';
import { Divider } from '../../ui/ListCard';
import { useToastOffset } from '../../ui/overlays/useToastOffset';
import { QueryView } from '../../ui/QueryView';
import { SPACING } from '../../ui/theme/metrics';
import { CalendarFooter } from './CalendarFooter';
import { CalendarGrid } from './CalendarGrid';
import { CalendarHeader } from './CalendarHeader';
import { CalendarToolbar } from './CalendarToolbar';
import { DayPane, DaySheet } from './day/DayView';
import { FirstUseCard } from './FirstUseCard';
import { QuickAddPanel } from './quickAdd/QuickAddPanel';
import { TemplateOfferSheet } from './quickAdd/TemplateOfferSheet';
import { useQuickAdd } from './quickAdd/useQuickAdd';
import { useCalendarFilter } from './useCalendarFilter';
import { useCalendarPosition } from './useCalendarPosition';

/** Of the window's height, on an upright tablet. */
const STACKED_PANE_HEIGHT_RATIO = 0.31;

/** A toast shows above `children`, so that it never covers their buttons. */
function BottomBar({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }) {
  return (
    <View onLayout={useToastOffset()}>
      <View style={style}>{children}</View>
    </View>
  );
}

function Calendar({ status }: { status: CalendarStatus }) {
  const { isTablet, isTabletLandscape, isNarrow, height } = useLayout();
  const { paddingHorizontal, paddingTop, paddingBottom } = useTabPadding();
  const position = useCalendarPosition();
  const filterState = useCalendarFilter();
  const { filter } = filterState;
  const quickAdd = useQuickAdd(filter);
  const activeTemplate = quickAdd.isActive ? quickAdd.template : undefined;
  const { selectedDate } = position;
  const tappedDate = activeTemplate ? quickAdd.lastTappedDate : selectedDate;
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
      onPressDate={activeTemplate ? quickAdd.toggleDate : position.selectDate}
    />
  );
  const footer = status.isEmpty ? (
    <FirstUseCard onAddShifts={quickAdd.start} />
  ) : (
    <CalendarFooter position={position} filterState={filterState} onAddShifts={quickAdd.start} />
  );
  const panel = activeTemplate && <QuickAddPanel quickAdd={quickAdd} template={activeTemplate} />;
  const offer = quickAdd.isActive && !activeTemplate && <TemplateOfferSheet quickAdd={quickAdd} />;

  if (isTablet) {
    // Side by side, an upright tablet would leave a day no wider than on a phone.
    const isStacked = !isTabletLandscape;
    const dayPane = (
      <DayPane
        isWide={isStacked}
        date={paneDate}
        filter={filter}
        onSelectDate={(date) => {
          quickAdd.finish();
          position.openDate(date);
        }}
      />
    );
    return (
      <View style={[styles.panes, { paddingHorizontal, paddingTop }]}>
        <View style={styles.gridPane}>
          {header}
          {grid}
          <BottomBar style={isStacked ? styles.stackedBar : { paddingBottom }}>
            {panel ?? footer}
            {isStacked && (
              <>
                <Divider />
                <View style={{ height: height * STACKED_PANE_HEIGHT_RATIO }}>{dayPane}</View>
              </>
            )}
          </BottomBar>
        </View>
        {!isStacked && <View style={styles.dayPane}>{dayPane}</View>}
        {offer}
      </View>
    );
  }
  return (
    <View style={[styles.column, { paddingTop }]}>
      <View style={{ paddingHorizontal }}>{header}</View>
      <View style={[styles.phoneGrid, !isNarrow && styles.gridMargin]}>{grid}</View>
      <BottomBar>
        {panel ?? <View style={[styles.phoneFooter, { paddingHorizontal }]}>{footer}</View>}
      </BottomBar>
      {offer}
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
  phoneGrid: { flex: 1 },
  // Less than the screen margin, and none on a narrow phone, so that a day is 44 points wide.
  gridMargin: { marginHorizontal: 6 },
  phoneFooter: { paddingBottom: SPACING.sm },
  panes: { flex: 1, flexDirection: 'row', gap: SPACING.xl },
  gridPane: { flex: 1, gap: SPACING.md },
  dayPane: { width: '32%', minWidth: 264, maxWidth: 400 },
  stackedBar: { gap: SPACING.sm },
});
