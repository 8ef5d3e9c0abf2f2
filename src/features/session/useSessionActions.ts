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
import type { SessionFormState } from './useSessionForm';

export function useSessionActions(form: SessionFormState, mode: SessionEditorData['mode']) {
  const { haptics } = useAppContext();
  const confirm = useConfirm();
  const showToast = useToast();
  const showUndoToast = useUndoToast();
  const [wasRefused, setWasRefused] = useState(false);
  // The screen stays mounted while it slides away, and a second tap must not go back twice.
  const [isFinished, setIsFinished] = useState(false);

  function finish(navigate?: () => void) {
    setIsFinished(true);
    form.leaveScreen(navigate);
  }

  const save = useCommand(saveSession, {
    onSuccess(result) {
      if (!result.isSaved) {
        setWasRefused(true);
        return;
      }
      haptics.play('success');
      showToast({ message: t('session.saved', { count: result.sessions.length }) });
      finish();
    },
  });
  const remove = useCommand(deleteSessions, {
    onSuccess(deletedEntities) {
      showUndoToast(
        t(mode === 'review' ? 'session.discarded' : 'session.deleted'),
        deletedEntities,
      );
      finish();
    },
  });
  const resume = useCommand(resumeSession, {
    onSuccess(isResumed) {
      if (!isResumed) {
        showToast({ isError: true, message: t('session.resumeRefused') });
        return;
      }
      haptics.play('impact');
      finish(() => router.dismissTo('/'));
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

  const ignoreWhenFinished = (action: () => void) => () => {
    if (!isFinished) action();
  };
  return {
    wasRefused,
    save: ignoreWhenFinished(() => form.submitDraft((draft) => save.run({ draft }))),
    split: ignoreWhenFinished(() =>
      form.submitDraft((draft) => save.run({ draft, allowsSplit: true })),
    ),
    remove: ignoreWhenFinished(() => remove.run([form.draft.id])),
    resume: ignoreWhenFinished(confirmResume),
  };
}
