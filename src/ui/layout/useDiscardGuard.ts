import { usePreventRemove } from 'expo-router';
import { useRef, useState } from 'react';
import { t } from '../../i18n/translate';
import { useConfirm } from '../overlays/ConfirmProvider';
import { goBack } from './goBack';

/**
 * While `hasChanges`, leaving the screen by any button or gesture asks first. The returned function
 * leaves without asking, after a save or a deletion; its `navigate` defaults to going back.
 */
export function useDiscardGuard(hasChanges: boolean): (navigate?: () => void) => void {
  const confirm = useConfirm();
  const [isLeaving, setIsLeaving] = useState(false);
  const hasNavigatedRef = useRef(false);

  const disablePrevention = usePreventRemove(hasChanges && !isLeaving, ({ repeat }) => {
    confirm({
      title: t('common.discardChanges.title'),
      message: t('common.discardChanges.message'),
      confirmLabel: t('common.discardChanges.confirm'),
      cancelLabel: t('common.discardChanges.cancel'),
      isDestructive: true,
      onConfirm() {
        setIsLeaving(true);
        repeat();
      },
    });
  });

  return (navigate = goBack) => {
    // The router applies an action after a render, so a second call would leave a second screen.
    if (hasNavigatedRef.current) return;
    hasNavigatedRef.current = true;
    setIsLeaving(true);
    disablePrevention();
    navigate();
  };
}
