import { t } from '../../i18n/translate';
import type { RecordProblems } from '../../queries/getRecordProblems';
import { AttentionCard } from '../session/AttentionCard';
import { SessionRow } from '../session/SessionRow';

/** Shows the latest overlapping pair. The others follow as the user resolves them. */
export function OverlapCard({ problems }: { problems: RecordProblems }) {
  const { overlappingPairs: pairs, overlapShifts } = problems;
  const pair = pairs.at(-1);
  if (!pair) return null;
  return (
    <AttentionCard
      icon="set-center"
      color="statusBreak"
      title={t('home.overlaps.title', { count: pairs.length })}
      message={t('home.overlaps.message')}
    >
      {[pair.earlier, pair.later].map((session) => (
        <SessionRow key={session.id} hasChevron session={session} shifts={overlapShifts} />
      ))}
    </AttentionCard>
  );
}
