import { useLocalSearchParams } from 'expo-router';
import { t } from '../../i18n/translate';
import { getRotation } from '../../queries/getRotations';
import { useInitialData } from '../../state/useAppQuery';
import { EditorLoader } from '../../ui/layout/EditorLoader';
import { RotationEditor } from './RotationEditor';

function StoredRotationEditor({ id }: { id: string }) {
  const query = useInitialData(['rotation', id], (context) => getRotation(context, id));
  return (
    <EditorLoader title={t('rotations.editorTitle')} query={query}>
      {(rotation) => <RotationEditor stored={rotation} />}
    </EditorLoader>
  );
}

export function RotationEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return id === 'new' ? <RotationEditor /> : <StoredRotationEditor key={id} id={id} />;
}
