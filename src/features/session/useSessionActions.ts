import { router } from 'expo-router';
import { useState } from 'react';
import { deleteSessions } from '../../commands/deleteSessions';
import { resumeSession } from '../../commands/resumeSession';
import { saveSession } from '../../commands/saveSession';
import { t } from '../../i18n/translate';
import type { SessionEditorData } from '../../queries/getSessionEditorData';
import { useAppContext } from '../../state/useAppContext';
import { useCommand } from '../../state/useCommand';
import { useUndoToast } from '../../state/useUndoToast';
import { useConfirm } from '../../ui/overlays/ConfirmProvider';
import { useToast } from '../../ui/overlays/ToastProvider';
import { useDescribeSession } from './useDescribeSession';
import type { SessionFormState } from './useSessionForm';

export function useSessionActions(form: SessionFormState, mode: SessionEditorData['mode']) {
  const { haptics } = useAppContext();
  const confirm = useConfirm();
  const showToast = useToast();
  const showUndoToast = useUndoToast();
  const describeSession = useDescribeSession();
  const [wasRefused, setWasRefused] = useState(false);
  // The screen stays mounted while it slides away, and a second tap must not go back twice.
  const [isClosing, setIsClosing] = useState(false);

  function closeForm(navigate?: () => void) {
    setIsClosing(true);
    form.leaveScreen(navigate);
  }

  const save = useCommand(saveSession, {
    onSuccess(result, { allowsSplit }) {
      if (!result.isSaved) {
        setWasRefused(true);
        // A draft to be split shows its 24-hour error in place of the overlap.
        if (result.code === 'overlap' && allowsSplit) {
          const message = t('session.errors.overlap', describeSession(result.conflictingSession));
          showToast({ isError: true, message });
        }
        return;
      }
      haptics.play('success');
      showToast({ message: t('session.saved', { count: result.sessions.length }) });
      closeForm();
    },
  });
  const remove = useCommand(deleteSessions, {
    onSuccess(deletedEntities) {
      showUndoToast(
        t(mode === 'review' ? 'session.discarded' : 'session.deleted'),
        deletedEntities,
      );
      closeForm();
    },
  });
  const resume = useCommand(resumeSession, {
    onSuccess(isResumed) {
      if (!isResumed) {
        showToast({ isError: true, message: t('session.resumeRefused') });
        return;
      }
      haptics.play('impact');
      closeForm(() => router.dismissTo('/'));
    },
  });

  function confirmResume() {
    if (!form.isDirty) {
      resume.run(form.draft.id);
      return;
    }
    confirm({
      title: t('common.discardChanges.title'),
      message: t('session.resumeMessage'),
      confirmLabel: t('session.resume'),
      cancelLabel: t('common.discardChanges.cancel'),
      onConfirm: () => resume.run(form.draft.id),
    });
  }

  const ignoreWhileClosing = (action: () => void) => () => {
    if (!isClosing) action();
  };
  return {
    wasRefused,
    saveSession: ignoreWhileClosing(() => form.submitDraft((draft) => save.run({ draft }))),
    splitSession: ignoreWhileClosing(() =>
      form.submitDraft((draft) => save.run({ draft, allowsSplit: true })),
    ),
    deleteSession: ignoreWhileClosing(() => remove.run([form.draft.id])),
    resumeSession: ignoreWhileClosing(confirmResume),
  };
}
