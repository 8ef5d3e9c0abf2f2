import { findById } from '../../domain/referenceData';
import { t } from '../../i18n/translate';
import { getHomeData, type HomeData } from '../../queries/getHomeData';
import { useAppQuery } from '../../state/useAppQuery';
import { useToday } from '../../state/useNow';
import { TabScreen } from '../../ui/layout/TabScreen';
import { TwoPane } from '../../ui/layout/TwoPane';
import { QueryView } from '../../ui/QueryView';
import { useFormatter } from '../../ui/useFormatter';
import { MissedShiftsCard } from '../missedPunches/MissedShiftsCard';
import { OverlapCard } from '../missedPunches/OverlapCard';
import { WatchPunchNotice } from '../wearables/WatchPunchNotice';
import { ActiveSessionCard } from './ActiveSessionCard';
import { ComingUp } from './ComingUp';
import { ForgottenClockOutNotice } from './ForgottenClockOutNotice';
import { NextShiftCard } from './NextShiftCard';
import { RateInvitation } from './RateInvitation';
import { ReviewCard } from './ReviewCard';
import { TodayTotals } from './TodayTotals';
import { useClockActions } from './useClockActions';
import { WeekCard } from './WeekCard';

/** Nothing here follows the clock: each card that does subscribes by itself. */
function HomeContent({ data }: { data: HomeData }) {
  const actions = useClockActions();
  const { activeSession: session, reviewSessions, linkedShifts, payInput, problems } = data;
  const shift = findById(linkedShifts, session?.shiftId) ?? null;
  const hasRecords =
    session !== null ||
    [reviewSessions, data.upcomingShifts, payInput.sessions, payInput.shifts, payInput.leaves].some(
      ({ length }) => length > 0,
    );

  return (
    <TwoPane
      primary={
        <>
          {session ? (
            <>
              <ForgottenClockOutNotice
                key={session.id}
                session={session}
                shift={shift}
                actions={actions}
              />
              <ActiveSessionCard session={session} shift={shift} actions={actions} />
            </>
          ) : (
            <NextShiftCard shifts={data.upcomingShifts} onClockIn={actions.clockIn} />
          )}
          <WatchPunchNotice />
          <ReviewCard sessions={reviewSessions} shifts={linkedShifts} />
          {hasRecords && <TodayTotals data={data} />}
          <MissedShiftsCard range={data.problemRange} openShifts={problems.openShifts} />
          <OverlapCard pairs={problems.overlappingPairs} />
          {hasRecords && <WeekCard data={data} />}
        </>
      }
      secondary={
        <>
          <ComingUp shifts={data.upcomingShifts} isClockedIn={session !== null} />
          <RateInvitation />
        </>
      }
    />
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
