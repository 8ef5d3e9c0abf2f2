import {
  getPlannedEndAt,
  isClockOutOverdue,
  OVERRUN_TIMEOUT_MS,
} from '../../domain/session/forgottenClockOut';
import { getDurationMin } from '../../domain/time/instant';
import { formatDurationInWords } from '../../i18n/durations';
import { t } from '../../i18n/translate';
import { useNow } from '../../state/useNow';
import { useReferenceData } from '../../state/useSharedData';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Notice } from '../../ui/Notice';
import { useFormatter } from '../../ui/useFormatter';
import type { ActiveSessionProps } from './ActiveSessionCard';

export function ForgottenClockOutNotice({ session, shift, actions, prompts }: ActiveSessionProps) {
  const { formatTime } = useFormatter();
  const { templates } = useReferenceData();
  const now = useNow();
  if (now < prompts.snoozedUntil || !isClockOutOverdue(session, shift, templates, now)) return null;

  const plannedEndAt = getPlannedEndAt(session, shift);
  const duration = formatDurationInWords(getDurationMin({ startAt: session.startAt, endAt: now }));
  const { message, ...endButton } =
    plannedEndAt === null
      ? {
          message: t('home.forgotten.unscheduledMessage', { duration }),
          label: t('home.forgotten.endNow'),
          onPress: actions.clockOut,
        }
      : {
          message: t('home.forgotten.plannedMessage', { time: formatTime(plannedEndAt) }),
          label: t('home.forgotten.endAsPlanned', { time: formatTime(plannedEndAt) }),
          onPress: () => actions.endForgottenSession(plannedEndAt),
        };
  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      title={t('home.forgotten.title')}
      message={message}
    >
      <ButtonRow>
        <Button size="small" {...endButton} />
        <Button
          size="small"
          variant="neutral"
          label={t('home.forgotten.stillWorking')}
          onPress={() => prompts.snoozeUntil(now + OVERRUN_TIMEOUT_MS)}
        />
      </ButtonRow>
    </Notice>
  );
}
