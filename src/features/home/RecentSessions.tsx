import type { PayInput } from '../../domain/pay/payInput';
import { t } from '../../i18n/translate';
import { ListCard } from '../../ui/ListCard';
import { Section } from '../../ui/Section';
import { SessionRow } from '../session/SessionRow';

interface RecentSessionsProps {
  /** That of the current week, which reaches several days further back. */
  payInput: PayInput;
  maxRowCount: number;
}

export function RecentSessions({ payInput, maxRowCount }: RecentSessionsProps) {
  const sessions = payInput.sessions.slice(-maxRowCount).reverse();
  if (sessions.length === 0) return null;
  return (
    <Section title={t('home.recentlyWorked')}>
      <ListCard>
        {sessions.map((session) => (
          <SessionRow key={session.id} session={session} shifts={payInput.shifts} />
        ))}
      </ListCard>
    </Section>
  );
}
