import { createContext, useCallback, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { t } from '../../i18n/translate';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { useRequiredContext } from '../useRequiredContext';
import { Dialog } from './Dialog';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

const ConfirmContext = createContext<((confirmation: Confirmation) => void) | null>(null);

export function useConfirm() {
  return useRequiredContext(ConfirmContext, 'ConfirmProvider');
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const openDialog = useCallback((request: Confirmation) => {
    Keyboard.dismiss();
    setConfirmation(request);
  }, []);
  const closeDialog = () => setConfirmation(null);
  return (
    <ConfirmContext value={openDialog}>
      {children}
      {confirmation && (
        <Dialog title={confirmation.title} message={confirmation.message} onClose={closeDialog}>
          <ButtonRow>
            <Button
              variant="neutral"
              label={confirmation.cancelLabel ?? t('common.cancel')}
              onPress={closeDialog}
            />
            <Button
              variant={confirmation.isDestructive ? 'danger' : 'primary'}
              label={confirmation.confirmLabel}
              onPress={() => {
                closeDialog();
                confirmation.onConfirm();
              }}
            />
          </ButtonRow>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
