import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { t } from '../../i18n/translate';
import { useAppContext } from '../../state/useAppContext';
import { Button } from '../../ui/Button';
import { ToastProvider } from '../../ui/overlays/ToastProvider';
import { BackupButton } from '../backup/BackupButton';
import { FailureLayout } from './FailureLayout';

function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <ToastProvider>
      <FailureLayout
        icon="alert-circle-outline"
        title={t('failures.render.title')}
        message={t('failures.render.message')}
      >
        <Button label={t('failures.render.restart')} onPress={resetErrorBoundary} />
        <BackupButton label={t('backup.backUp')} />
      </FailureLayout>
    </ToastProvider>
  );
}

/** It wraps the router, so that recovering mounts a new navigation state without the failed screen. */
export function RecoveryBoundary({ children }: { children: ReactNode }) {
  const { crashReporter } = useAppContext();
  return (
    <ErrorBoundary
      FallbackComponent={RecoveryScreen}
      onError={(error) => crashReporter.reportError(error)}
    >
      {children}
    </ErrorBoundary>
  );
}
