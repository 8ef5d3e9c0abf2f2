export { WorkplaceEditorLayout as default } from '../../../features/workplaces/WorkplaceEditorLayout';

// A link to a sub-screen opens above the workplace screen, which has the Save button.
export const unstable_settings = { anchor: 'index' };
