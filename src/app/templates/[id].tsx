export { TemplateEditorScreen as default } from '../../features/templates/TemplateEditorScreen';
