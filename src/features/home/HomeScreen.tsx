import { findById } from '../../domain/referenceData';
import { t } from '../../i18n/translate';
import { getHomeData, type HomeData } from '../../queries/getHomeData';
import { useAppQuery } from '../../state/useAppQuery';
import { useToday } from '../../state/useNow';
import { TabScreen } from '../../ui/layout/TabScreen';
import { TwoPane } from '../../ui/layout/TwoPane';
import { useLayout } from '../../ui/layout/useLayout';
import { QueryView } from '../../ui/QueryView';
import { useFormatter } from '../../ui/useFormatter';
import { MissedShiftsCard } from '../missedPunches/MissedShiftsCard';
import { OverlapCard } from '../missedPunches/OverlapCard';
import { InexactAlarmNotice } from '../reminders/InexactAlarmNotice';
import { SyncPausedNotice } from '../sync/SyncPausedNotice';
import { WatchPunchNotice } from '../wearables/WatchPunchNotice';
import { ActiveSessionCard } from './ActiveSessionCard';
import { ForgottenClockOutNotice } from './ForgottenClockOutNotice';
import { NextShiftCard } from './NextShiftCard';
import { RatePrompt } from './RatePrompt';
import { RecentSessions } from './RecentSessions';
import { ReviewCard } from './ReviewCard';
import { StartTimeDialog } from './StartTimeDialog';
import { TodayTotals } from './TodayTotals';
import { UpcomingShifts } from './UpcomingShifts';
import { useClockActions } from './useClockActions';
import { useSessionPrompts } from './useSessionPrompts';
import { WeekCard } from './WeekCard';
import { WorkplaceSheet } from './WorkplaceSheet';

/** On a tablet the two lists fill their panes. */
const ROW_COUNTS = {
  phone: { upcoming: 3, recent: 2 },
  landscape: { upcoming: 9, recent: 2 },
  portrait: { upcoming: 11, recent: 6 },
};

/** With fewer upcoming shifts, a tablet's second pane has room for the recent sessions too. */
const MIN_SHIFT_COUNT_TO_FILL_PANE = 6;

/** Nothing here follows the clock: each card that does subscribes by itself. */
function HomeContent({ data }: { data: HomeData }) {
  const actions = useClockActions();
  const { isTablet, isTabletLandscape } = useLayout();
  const isTabletPortrait = isTablet && !isTabletLandscape;
  const tabletRowCounts = isTabletPortrait ? ROW_COUNTS.portrait : ROW_COUNTS.landscape;
  const rowCounts = isTablet ? tabletRowCounts : ROW_COUNTS.phone;
  const { activeSession: session, reviewSessions, linkedShifts, payInput, problems } = data;
  const prompts = useSessionPrompts(session?.id);
  const closeOverlay = () => prompts.setOverlay(null);
  const shift = findById(linkedShifts, session?.shiftId) ?? null;
  const hasFigures =
    isTablet ||
    session !== null ||
    [reviewSessions, data.upcomingShifts, payInput.sessions, payInput.shifts, payInput.leaves].some(
      ({ length }) => length > 0,
    );
  const hasReminders = data.upcomingShifts.some(({ reminderMin }) => reminderMin !== null);

  const clockCard = session ? (
    <>
      <ForgottenClockOutNotice
        session={session}
        shift={shift}
        actions={actions}
        prompts={prompts}
      />
      <ActiveSessionCard
        session={session}
        shift={shift}
        actions={actions}
        prompts={prompts}
        isWide={isTabletPortrait}
      />
    </>
  ) : (
    <NextShiftCard
      shifts={data.upcomingShifts}
      isWide={isTabletPortrait}
      onClockIn={actions.clockIn}
    />
  );
  const isSecondPaneFull = isTablet && data.upcomingShifts.length >= MIN_SHIFT_COUNT_TO_FILL_PANE;
  const recentSessions = <RecentSessions payInput={payInput} maxRowCount={rowCounts.recent} />;

  return (
    <>
      {isTabletPortrait && clockCard}
      <TwoPane
        primary={
          <>
            {!isTabletPortrait && clockCard}
            <WatchPunchNotice />
            <SyncPausedNotice />
            <ReviewCard sessions={reviewSessions} shifts={linkedShifts} />
            {hasFigures && <TodayTotals data={data} />}
            <MissedShiftsCard range={data.problemRange} openShifts={problems.openShifts} />
            <OverlapCard problems={problems} />
            {hasFigures && <WeekCard data={data} />}
            {isSecondPaneFull && recentSessions}
          </>
        }
        secondary={
          <>
            {hasReminders && <InexactAlarmNotice />}
            <UpcomingShifts
              shifts={data.upcomingShifts}
              isClockedIn={session !== null}
              maxRowCount={rowCounts.upcoming}
            />
            <RatePrompt />
            {!isSecondPaneFull && recentSessions}
          </>
        }
      />
      {session && prompts.overlay === 'startTime' && (
        <StartTimeDialog startAt={session.startAt} onClose={closeOverlay} />
      )}
      {session && prompts.overlay === 'workplace' && (
        <WorkplaceSheet workplaceId={session.workplaceId} onClose={closeOverlay} />
      )}
    </>
  );
}

export function HomeScreen() {
  const { formatDate } = useFormatter();
  const today = useToday();
  const query = useAppQuery(['home', today], getHomeData);
  return (
    <TabScreen overline={formatDate(today, 'long')} title={t('common.today')}>
      <QueryView query={query}>{(data) => <HomeContent data={data} />}</QueryView>
    </TabScreen>
  );
}
