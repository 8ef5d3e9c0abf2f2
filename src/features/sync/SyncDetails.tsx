import { StyleSheet, View } from 'react-native';
import { requestSync } from '../../commands/requestSync';
import type { SyncProgress } from '../../domain/sync/syncState';
import { t } from '../../i18n/translate';
import type { FailedSyncStatus, SyncStatus } from '../../queries/getSyncStatus';
import { useCommand } from '../../state/useCommand';
import { ActionRow } from '../../ui/ListRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { SyncFailureActions } from './SyncFailureActions';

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

function FailurePanel({ status }: { status: FailedSyncStatus }) {
  const { kind, pendingCount } = status;
  return (
    <View style={styles.panel}>
      <View style={styles.texts}>
        <Text weight="semibold">
          {kind === 'unavailable' && pendingCount > 0
            ? t('sync.status.waiting', { count: pendingCount })
            : t(`sync.${kind}.title`)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(`sync.${kind}.message`)}
        </Text>
      </View>
      <SyncFailureActions status={status} />
    </View>
  );
}

/** What stands under the toggle while sync is on. */
export function SyncDetails({ status }: { status: SyncStatus }) {
  const request = useCommand(requestSync);
  if ('isRetrying' in status) return <FailurePanel status={status} />;
  if (status.kind === 'syncing' && status.progress) return <ProgressPanel {...status.progress} />;
  return <ActionRow icon="sync" label={t('sync.syncNow')} onPress={() => request.run()} />;
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, padding: SPACING.lg },
  texts: { gap: 2, paddingBottom: SPACING.xs },
  header: { flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1 },
});
