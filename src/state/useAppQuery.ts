import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { AppContext } from '../services/services';
import { useAppContext } from './useAppContext';

type QueryFunction<Data> = (context: AppContext) => Promise<Data>;

/**
 * Live data for a screen: refetched after every write and return to the foreground, but only while
 * the screen is focused. When `queryKey` changes, the previous data stays until the new has loaded.
 */
export function useAppQuery<Data>(
  queryKey: QueryKey,
  runQuery: QueryFunction<Data>,
): UseQueryResult<Data> {
  const context = useAppContext();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey,
    queryFn: () => runQuery(context),
    placeholderData: keepPreviousData,
    subscribed: isFocused,
  });
}

/** A form's initial data: read once per mount, so that no write or sync replaces what is being edited. */
export function useInitialData<Data>(
  queryKey: QueryKey,
  runQuery: QueryFunction<Data>,
): UseQueryResult<Data> {
  const context = useAppContext();
  return useQuery({
    queryKey: ['initial', ...queryKey],
    queryFn: () => runQuery(context),
    staleTime: 'static',
    gcTime: 0,
  });
}
