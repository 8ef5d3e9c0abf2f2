import { getRecordProblems, type RecordProblemParams } from '../../queries/getRecordProblems';
import { useAppQuery } from '../../state/useAppQuery';
import { QueryView } from '../../ui/QueryView';
import { MissedShiftsCard } from './MissedShiftsCard';
import { OverlapCard } from './OverlapCard';

/** The missed punches and the overlapping sessions of `range`. It renders nothing without any. */
export function RecordProblemCards(params: RecordProblemParams) {
  const query = useAppQuery(['recordProblems', params], (context) =>
    getRecordProblems(context, params),
  );
  return (
    <QueryView query={query}>
      {(problems) => (
        <>
          <MissedShiftsCard {...params} openShifts={problems.openShifts} />
          <OverlapCard problems={problems} />
        </>
      )}
    </QueryView>
  );
}
