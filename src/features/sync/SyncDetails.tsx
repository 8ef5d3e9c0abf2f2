import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { requestSync } from '../../commands/requestSync';
import { resolveDataReset } from '../../commands/resolveDataReset';
import type { SyncFailure, SyncProgress } from '../../domain/sync/syncState';
import { t } from '../../i18n/translate';
import type { SyncStatus } from '../../queries/getSyncStatus';
import { useCommand } from '../../state/useCommand';
import { Button } from '../../ui/Button';
import { ActionRow } from '../../ui/ListRow';
import { useConfirm } from '../../ui/overlays/ConfirmProvider';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';

function ProgressPanel({ phase, completedCount, totalCount }: SyncProgress) {
  const label = t(`sync.progress.${phase}`);
  const fraction = completedCount / totalCount;
  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <Text style={styles.title}>{label}</Text>
        <Text weight="semibold">
          {t('sync.progress.percent', { percent: Math.round(fraction * 100) })}
        </Text>
      </View>
      <ProgressBar label={label} fraction={fraction} />
      <Text variant="caption" color="textSecondary">
        {t('sync.progress.hint')}
      </Text>
    </View>
  );
}

interface FailurePanelProps {
  kind: SyncFailure;
  /** Above 0, the count is the panel's title. */
  pendingCount?: number;
  children: ReactNode;
}

function FailurePanel({ kind, pendingCount = 0, children }: FailurePanelProps) {
  return (
    <View style={styles.panel}>
      <View style={styles.texts}>
        <Text weight="semibold">
          {pendingCount > 0
            ? t('sync.status.waiting', { count: pendingCount })
            : t(`sync.${kind}.title`)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(`sync.${kind}.message`)}
        </Text>
      </View>
      {children}
    </View>
  );
}

function DataResetPanel() {
  const confirm = useConfirm();
  const resolve = useCommand(resolveDataReset);

  function confirmRemoval() {
    confirm({
      title: t('sync.dataReset.confirmTitle'),
      message: t('sync.dataReset.confirmMessage'),
      confirmLabel: t('sync.dataReset.confirm'),
      isDestructive: true,
      onConfirm: () => resolve.run('remove'),
    });
  }

  return (
    <FailurePanel kind="dataReset">
      <Button
        size="small"
        label={t('sync.dataReset.upload')}
        onPress={() => resolve.run('upload')}
      />
      <Button
        size="small"
        variant="dangerText"
        label={t('sync.dataReset.remove')}
        onPress={confirmRemoval}
      />
    </FailurePanel>
  );
}

/** What stands under the toggle while sync is on. */
export function SyncDetails({ status }: { status: SyncStatus }) {
  const request = useCommand(requestSync);
  const renderRetryButton = (variant: 'tonal' | 'text') => (
    <Button
      size="small"
      variant={variant}
      label={t('common.retry')}
      onPress={() => request.run()}
    />
  );

  switch (status.kind) {
    case 'dataReset':
      return <DataResetPanel />;
    case 'unavailable':
      return (
        <FailurePanel kind="unavailable" pendingCount={status.pendingCount}>
          {renderRetryButton('tonal')}
        </FailurePanel>
      );
    case 'accountFull':
      return <FailurePanel kind="accountFull">{renderRetryButton('tonal')}</FailurePanel>;
    case 'unauthorized':
      return (
        <FailurePanel kind="unauthorized">
          <Button
            size="small"
            variant="tonal"
            label={t('sync.unauthorized.action')}
            onPress={() => router.navigate('/upgrade')}
          />
          {renderRetryButton('text')}
        </FailurePanel>
      );
    default:
      return status.kind === 'syncing' && status.progress ? (
        <ProgressPanel {...status.progress} />
      ) : (
        <ActionRow icon="sync" label={t('sync.syncNow')} onPress={() => request.run()} />
      );
  }
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, padding: SPACING.lg },
  texts: { gap: 2, paddingBottom: SPACING.xs },
  header: { flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1 },
});
