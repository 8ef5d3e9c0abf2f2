import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { t } from '../i18n/translate';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { SPACING } from './theme/metrics';

/** Most reads end within a frame, and a spinner that appeared at once would only flash. */
const SPINNER_DELAY_MS = 300;

function DelayedSpinner() {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isVisible ? (
    <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />
  ) : null;
}

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, its loading state, or its failure with a retry. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.errors.loadFailedTitle')}
        message={t('common.errors.loadFailed')}
      >
        <Button variant="tonal" label={t('common.retry')} onPress={() => void query.refetch()} />
      </EmptyState>
    );
  }
  return query.isPending ? <DelayedSpinner /> : children(query.data);
}

const styles = StyleSheet.create({ spinner: { padding: SPACING.xxxl } });
