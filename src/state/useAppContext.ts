import { createContext } from 'react';
import type { AppContext } from '../services/services';
import { useRequiredContext } from '../ui/useRequiredContext';

export const AppContextContext = createContext<AppContext | null>(null);

/** The services and the database. */
export function useAppContext(): AppContext {
  return useRequiredContext(AppContextContext, 'AppProviders');
}
