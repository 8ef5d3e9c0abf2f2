import { ConfigError } from './config';
import { startServer, type ServerOptions } from './startServer';

/** Serves until SIGINT or SIGTERM. If start-up fails, prints the cause and exits with status 1. */
export async function runServerProcess(createOptions: () => ServerOptions): Promise<void> {
  try {
    const { app } = await startServer(createOptions());
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.once(signal, () => {
        app.log.info({ signal }, 'shutting down');
        void app.close();
      });
    }
  } catch (error) {
    if (error instanceof ConfigError) console.error(error.message);
    else console.error('Start-up failed. Check DATABASE_URL, HOST and PORT.', error);
    process.exit(1);
  }
}
