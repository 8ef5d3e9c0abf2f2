import { router, useLocalSearchParams } from 'expo-router';
import { t } from '../../i18n/translate';
import { getSessionEditorData } from '../../queries/getSessionEditorData';
import { useInitialData } from '../../state/useAppQuery';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { EditorLoader } from '../../ui/layout/EditorLoader';
import { StackScreen } from '../../ui/layout/StackScreen';
import { SessionForm } from './SessionForm';

function ActiveSessionScreen() {
  return (
    <StackScreen exit="close">
      <EmptyState
        icon="timer-outline"
        title={t('session.stillRunning.title')}
        message={t('session.stillRunning.message')}
      >
        <Button
          variant="tonal"
          label={t('common.errors.goHome')}
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    </StackScreen>
  );
}

/** Session Review, and the editor of a saved session. */
export function SessionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInitialData(['session', id], (context) => getSessionEditorData(context, id));
  return (
    <EditorLoader title="" exit="close" query={query}>
      {(data) =>
        data === 'active' ? (
          <ActiveSessionScreen />
        ) : (
          <SessionForm key={data.draft.id} data={data} />
        )
      }
    </EditorLoader>
  );
}
