import { useState } from 'react';
import { NewerDatabaseError } from '../../database/migrateDatabase';
import { t } from '../../i18n/translate';
import type { Services } from '../../services/services';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/fields/FieldError';
import { FailureLayout } from './FailureLayout';

interface DatabaseFailureScreenProps {
  services: Services;
  error: unknown;
  onRetry: () => Promise<void>;
}

export function DatabaseFailureScreen({ services, error, onRetry }: DatabaseFailureScreenProps) {
  const [isRetrying, setIsRetrying] = useState(false);
  const [actionError, setActionError] = useState<string>();
  const isNewerDatabase = error instanceof NewerDatabaseError;

  async function retryOpening() {
    setActionError(undefined);
    setIsRetrying(true);
    await onRetry();
    // A successful retry unmounts this screen.
    setIsRetrying(false);
    if (!isNewerDatabase) setActionError(t('failures.database.retryFailed'));
  }

  async function shareDatabaseFile() {
    setActionError(undefined);
    try {
      const content = await services.readDatabaseFile();
      await services.files.shareFile({
        name: 'shift-planner.db',
        mimeType: 'application/vnd.sqlite3',
        content,
      });
    } catch {
      setActionError(t('failures.database.copyFailed'));
    }
  }

  return (
    <FailureLayout
      icon="database-alert-outline"
      title={t('failures.database.title')}
      message={t(`failures.database.${isNewerDatabase ? 'newerMessage' : 'message'}`)}
    >
      <FieldError error={actionError} />
      <Button
        label={t('common.retry')}
        isLoading={isRetrying}
        onPress={() => void retryOpening()}
      />
      <Button
        variant="tonal"
        icon="tray-arrow-up"
        label={t('failures.database.saveCopy')}
        onPress={() => void shareDatabaseFile()}
      />
    </FailureLayout>
  );
}
