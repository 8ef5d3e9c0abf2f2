import { router } from 'expo-router';
import { clockIn } from '../../commands/clockIn';
import { clockOut } from '../../commands/clockOut';
import { endBreak } from '../../commands/endBreak';
import { endForgottenSession } from '../../commands/endForgottenSession';
import { startBreak } from '../../commands/startBreak';
import type { ClockResult } from '../../domain/session/clockState';
import type { Instant } from '../../domain/time/instant';
import { t } from '../../i18n/translate';
import type { AppContext } from '../../services/services';
import { useAppContext } from '../../state/useAppContext';
import { useGuardedCommand } from '../../state/useGuardedCommand';
import { useToast } from '../../ui/overlays/ToastProvider';

export type ClockActions = ReturnType<typeof useClockActions>;

/** The actions share one double-tap guard, so call this above the buttons that replace each other. */
export function useClockActions() {
  const { haptics } = useAppContext();
  const showToast = useToast();
  const runCommand = useGuardedCommand();

  function runPunch(command: (context: AppContext) => Promise<ClockResult>) {
    runCommand(command, (result) => {
      if (!result.isApplied) {
        showToast({ isError: true, message: t(`home.refusals.${result.code}`) });
        return;
      }
      haptics.play('impact');
      if (result.session.state === 'review') router.navigate(`/session/${result.session.id}`);
    });
  }

  return {
    clockIn: () => runPunch(clockIn),
    startBreak: () => runPunch(startBreak),
    endBreak: () => runPunch(endBreak),
    clockOut: () => runPunch(clockOut),
    endForgottenSession: (endAt: Instant) =>
      runPunch((context) => endForgottenSession(context, endAt)),
  };
}
