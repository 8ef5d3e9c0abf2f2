import { useLocalSearchParams } from 'expo-router';
import { t } from '../../i18n/translate';
import { getTemplate } from '../../queries/getTemplate';
import { useInitialData } from '../../state/useAppQuery';
import { EditorLoader } from '../../ui/layout/EditorLoader';
import { TemplateEditor } from './TemplateEditor';

function StoredTemplateEditor({ id }: { id: string }) {
  const query = useInitialData(['template', id], (context) => getTemplate(context, id));
  return (
    <EditorLoader title={t('templates.editorTitle')} query={query}>
      {(details) => <TemplateEditor stored={details} />}
    </EditorLoader>
  );
}

export function TemplateEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return id === 'new' ? <TemplateEditor /> : <StoredTemplateEditor key={id} id={id} />;
}
