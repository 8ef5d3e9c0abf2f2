import { router } from 'expo-router';
import { useWorkplaceEditor } from './useWorkplaceEditor';

/** Returns a function that opens a sub-screen of the workplace that is being edited. */
export function useEditorNavigation() {
  const { workplace, isNew } = useWorkplaceEditor().initial;
  return (screen: 'rules' | 'rates' | 'premium', params?: { premiumId: string }) =>
    router.navigate({
      pathname: `/workplaces/[id]/${screen}`,
      params: { id: isNew ? 'new' : workplace.id, ...params },
    });
}
