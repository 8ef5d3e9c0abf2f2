import { router } from 'expo-router';
import type { EndedSession } from '../../domain/pay/payInput';
import type { Shift } from '../../domain/records/shift';
import { findById } from '../../domain/referenceData';
import { t } from '../../i18n/translate';
import { AttentionCard } from '../session/AttentionCard';
import { DatedRow } from '../session/DatedRow';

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
        <DatedRow
          key={session.id}
          hasChevron
          item={{ ...session, templateId: findById(shifts, session.shiftId)?.templateId ?? null }}
          kind="worked"
          onPress={() => router.navigate(`/session/${session.id}`)}
        />
      ))}
    </AttentionCard>
  );
}
