import fastifyCors from '@fastify/cors';
import { parseConfig, serverConfigSchema } from '../../server/src/config';
import { runServerProcess } from '../../server/src/runServerProcess';
import { createFakeStores } from './fakeStores';

void runServerProcess(() => ({
  config: parseConfig(serverConfigSchema, process.env),
  stores: createFakeStores(),
  // The browser preview is served from another port.
  extendApp: (app) => {
    app.register(fastifyCors, {
      origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
      methods: ['GET', 'POST', 'DELETE'],
    });
  },
}));
