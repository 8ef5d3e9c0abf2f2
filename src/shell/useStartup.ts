import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { openDatabase, type ChangeTopic, type Database } from '../database/database';
import { SYNC_STATUS_QUERY_KEY } from '../queries/getSyncStatus';
import type { AppContext, Services } from '../services/services';
import { createQueryClient, refreshQueries } from '../state/queryClient';
import { APP_TASKS } from '../tasks/appTasks';
import { startTasks } from '../tasks/startTasks';
import { createSharedQueries } from './sharedQueries';

type Startup =
  | { status: 'pending' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; context: AppContext; queryClient: QueryClient };

/**
 * Android mounts the app again in the same JavaScript runtime when it recreates the activity. A
 * second `Database` would share the connection with a running task, but not its mutex.
 */
const databasesByServices = new WeakMap<Services, Database>();

async function runStartup(services: Services): Promise<Startup> {
  try {
    const database =
      databasesByServices.get(services) ??
      (await openDatabase(await services.openSqlDriver(), services.time));
    databasesByServices.set(services, database);
    const context = { ...services, database };
    const queryClient = createQueryClient(context);
    const { deviceState, referenceData } = createSharedQueries(context);
    await Promise.all([queryClient.query(deviceState), queryClient.query(referenceData)]);
    return { status: 'ready', context, queryClient };
  } catch (error) {
    return { status: 'failed', error };
  }
}

/** Each sync commits its state several times, which concerns no query but its own status. */
function refreshChangedQueries(queryClient: QueryClient, topics: ReadonlySet<ChangeTopic>) {
  const isOnlySyncState = topics.size === 1 && topics.has('syncState');
  return refreshQueries(queryClient, isOnlySyncState ? SYNC_STATUS_QUERY_KEY : undefined);
}

/** Opens the database, then keeps the queries fresh and the tasks running while it is mounted. */
export function useStartup(services: Services) {
  const [startup, setStartup] = useState<Startup>({ status: 'pending' });

  useEffect(() => {
    void runStartup(services).then(setStartup);
  }, [services]);

  useEffect(() => {
    if (startup.status !== 'ready') return;
    const { context, queryClient } = startup;
    const stopFunctions = [
      // It subscribes before the tasks do, so that the screen does not wait behind their queries.
      context.database.subscribe((topics) => refreshChangedQueries(queryClient, topics)),
      context.lifecycle.subscribeToForeground(() => void refreshQueries(queryClient)),
      startTasks(context, APP_TASKS),
    ];
    return () => {
      for (const stop of stopFunctions) stop();
    };
  }, [startup]);

  return { startup, retryStartup: () => runStartup(services).then(setStartup) };
}
