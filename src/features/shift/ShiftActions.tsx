import { hasEnded } from '../../domain/pay/payInput';
import { t } from '../../i18n/translate';
import type { ShiftDetails } from '../../queries/getShiftDetails';
import { useNow } from '../../state/useNow';
import { ListCard } from '../../ui/ListCard';
import { ActionRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

interface ShiftActionsProps {
  details: ShiftDetails;
  /** Saves the shift first, because the session form reads the stored one. */
  onOpenSession: (path: string) => void;
  onSkip: () => void;
}

export function ShiftActions({ details, onOpenSession, onSkip }: ShiftActionsProps) {
  const { shift, linkedSessions, rotationName } = details;
  const hasStarted = useNow() >= shift.startAt;
  const hasSession = linkedSessions.length > 0;
  const endedSession = linkedSessions.find(hasEnded);
  return (
    <Section
      footnote={rotationName ? t('shift.rotationFootnote', { name: rotationName }) : undefined}
    >
      <ListCard>
        {endedSession && (
          <ActionRow
            icon="clock-check-outline"
            label={t('shift.openSession')}
            onPress={() => onOpenSession(`/session/${encodeURIComponent(endedSession.id)}`)}
          />
        )}
        {!hasSession && (
          <ActionRow
            icon="clock-plus-outline"
            label={t('shift.convert')}
            onPress={() => onOpenSession(`/session/new?shiftId=${encodeURIComponent(shift.id)}`)}
          />
        )}
        {!hasSession && !shift.isSkipped && (
          <ActionRow
            icon="cancel"
            label={t(hasStarted ? 'shift.skip' : 'shift.cancel')}
            onPress={onSkip}
          />
        )}
      </ListCard>
    </Section>
  );
}
