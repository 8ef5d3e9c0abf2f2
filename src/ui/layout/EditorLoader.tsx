import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryView } from '../QueryView';
import { NotFoundScreen } from './NotFoundScreen';
import { StackScreen } from './StackScreen';

interface EditorLoaderProps<Data> {
  title: string;
  exit?: 'back' | 'close';
  /** Null data means that the record does not exist. */
  query: UseQueryResult<Data | null>;
  /** Renders its own `StackScreen`. */
  children: (data: Data) => ReactNode;
}

/** Mounts an editor once its data has loaded, and is a whole screen in every other state. */
export function EditorLoader<Data>({ title, exit, query, children }: EditorLoaderProps<Data>) {
  if (query.data === null) return <NotFoundScreen />;
  if (query.data !== undefined) return children(query.data);
  return (
    <StackScreen title={title} exit={exit}>
      <QueryView query={query}>{() => null}</QueryView>
    </StackScreen>
  );
}
