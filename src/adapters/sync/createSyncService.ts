import { pullResponseSchema, pushResponseSchema, ROUTES } from '@shift-planner/protocol';
import { z } from 'zod';
import type { SyncService } from '../../services/syncService';
import type { ServerClient } from '../server/serverClient';

const eraseResponseSchema = z.object({});

export function createSyncService(client: ServerClient): SyncService {
  return {
    push: (records, cursor, options) =>
      client.sendRequest(
        { method: 'POST', path: ROUTES.push, body: { cursor, records, ...options } },
        pushResponseSchema,
      ),

    pull(since) {
      const query = since === null ? '' : `?since=${encodeURIComponent(since)}`;
      return client.sendRequest({ method: 'GET', path: ROUTES.pull + query }, pullResponseSchema);
    },

    async erase() {
      await client.sendRequest({ method: 'DELETE', path: ROUTES.records }, eraseResponseSchema);
    },
  };
}
