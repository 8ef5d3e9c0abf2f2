import { useLocalSearchParams } from 'expo-router';
import { PATTERN_NAMES } from '../../domain/roster/rotationPatterns';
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
  const { id, pattern } = useLocalSearchParams<{ id: string; pattern?: string }>();
  const initialPattern = PATTERN_NAMES.find((name) => name === pattern);
  return id === 'new' ? (
    <RotationEditor initialPattern={initialPattern} />
  ) : (
    <StoredRotationEditor key={id} id={id} />
  );
}
