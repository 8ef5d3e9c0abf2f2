import { router } from 'expo-router';
import type { PayInput } from '../../domain/pay/payInput';
import { t } from '../../i18n/translate';
import { IconTile } from '../../ui/IconTile';
import { ListCard } from '../../ui/ListCard';
import { ActionRow, ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { SessionRow } from '../session/SessionRow';

interface RecentSessionsProps {
  /** That of the current week, which reaches several days further back. */
  payInput: PayInput;
  maxRowCount: number;
}

const openNewSession = () => router.navigate('/session/new');

export function RecentSessions({ payInput, maxRowCount }: RecentSessionsProps) {
  const sessions = payInput.sessions.slice(-maxRowCount).reverse();
  if (sessions.length === 0) {
    return (
      <ListCard>
        <ListRow
          leading={<IconTile icon="clock-plus-outline" />}
          title={t('home.pastWork.title')}
          subtitle={t('home.pastWork.message')}
          onPress={openNewSession}
        />
      </ListCard>
    );
  }
  return (
    <Section title={t('home.recentlyWorked')}>
      <ListCard>
        {sessions.map((session) => (
          <SessionRow key={session.id} session={session} shifts={payInput.shifts} />
        ))}
        <ActionRow label={t('session.addHours')} onPress={openNewSession} />
      </ListCard>
    </Section>
  );
}
