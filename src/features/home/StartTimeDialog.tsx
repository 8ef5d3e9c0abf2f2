import { useState } from 'react';
import {
  correctRunningStart,
  type StartCorrectionErrorCode,
} from '../../commands/correctRunningStart';
import type { Instant } from '../../domain/time/instant';
import { toLocalTime } from '../../domain/time/zonedTime';
import { t } from '../../i18n/translate';
import { useCommand } from '../../state/useCommand';
import { TimeEntry } from '../../ui/fields/TimeEntry';
import { Dialog } from '../../ui/overlays/Dialog';
import { useFormatter } from '../../ui/useFormatter';

/** Corrects the start of the active session. */
export function StartTimeDialog({ startAt, onClose }: { startAt: Instant; onClose: () => void }) {
  const { timezone } = useFormatter();
  const [errorCode, setErrorCode] = useState<StartCorrectionErrorCode>();
  const correctStart = useCommand(correctRunningStart, {
    onSuccess: (code) => (code ? setErrorCode(code) : onClose()),
  });
  return (
    <Dialog title={t('home.start.title')} message={t('home.start.message')} onClose={onClose}>
      <TimeEntry
        initialTime={toLocalTime(startAt, timezone)}
        error={errorCode && t(`home.start.errors.${errorCode}`)}
        onSubmit={correctStart.run}
        onCancel={onClose}
      />
    </Dialog>
  );
}
