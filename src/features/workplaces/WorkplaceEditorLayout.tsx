import { Stack, useLocalSearchParams } from 'expo-router';
import { t } from '../../i18n/translate';
import { getWorkplaceToEdit, type WorkplaceToEdit } from '../../queries/getWorkplaceToEdit';
import { useInitialData } from '../../state/useAppQuery';
import { EditorLoader } from '../../ui/layout/EditorLoader';
import { useWorkplaceEditorState, WorkplaceEditorContext } from './useWorkplaceEditor';

function EditorStack({ initial }: { initial: WorkplaceToEdit }) {
  return (
    <WorkplaceEditorContext value={useWorkplaceEditorState(initial)}>
      <Stack screenOptions={{ headerShown: false }} />
    </WorkplaceEditorContext>
  );
}

/** The workplace screen and its sub-screens edit one draft, which the workplace screen saves. */
export function WorkplaceEditorLayout() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInitialData(['workplace', id], (context) => getWorkplaceToEdit(context, id));
  return (
    <EditorLoader title={t('common.workplace')} query={query}>
      {(initial) => <EditorStack key={initial.workplace.id} initial={initial} />}
    </EditorLoader>
  );
}
