import type { EndedSession } from '../../domain/pay/payInput';
import type { Shift } from '../../domain/records/shift';
import { t } from '../../i18n/translate';
import { AttentionCard } from '../session/AttentionCard';
import { SessionRow } from '../session/SessionRow';

/** Older sessions follow as these are saved. */
const MAX_ROW_COUNT = 3;

interface ReviewCardProps {
  sessions: readonly EndedSession[];
  shifts: readonly Shift[];
}

export function ReviewCard({ sessions, shifts }: ReviewCardProps) {
  const count = sessions.length;
  if (count === 0) return null;
  return (
    <AttentionCard
      icon="clipboard-check-outline"
      color="primary"
      title={t('home.review.title', { count })}
      message={t('home.review.message', { count })}
    >
      {sessions.slice(0, MAX_ROW_COUNT).map((session) => (
        <SessionRow key={session.id} hasChevron session={session} shifts={shifts} />
      ))}
    </AttentionCard>
  );
}
