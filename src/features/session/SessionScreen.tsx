import { useLocalSearchParams } from 'expo-router';
import { t } from '../../i18n/translate';
import { getSessionEditorData } from '../../queries/getSessionEditorData';
import { useInitialData } from '../../state/useAppQuery';
import { EditorLoader } from '../../ui/layout/EditorLoader';
import { MessageScreen } from '../../ui/layout/MessageScreen';
import { SessionForm } from './SessionForm';

/** Session Review, and the editor of a saved session. */
export function SessionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInitialData(['session', id], (context) => getSessionEditorData(context, id));
  return (
    <EditorLoader title="" exit="close" query={query}>
      {(data) =>
        data === 'active' ? (
          <MessageScreen
            icon="timer-outline"
            title={t('session.stillRunning.title')}
            message={t('session.stillRunning.message')}
          />
        ) : (
          <SessionForm key={data.draft.id} data={data} />
        )
      }
    </EditorLoader>
  );
}
