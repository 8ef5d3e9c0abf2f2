import type { Database } from './database/database';
import type { Stores } from './stores/stores';

/** What the routes and the maintenance jobs depend on. */
export interface ServerContext {
  database: Database;
  stores: Stores;
  getNow: () => Date;
}
