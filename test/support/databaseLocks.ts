import { Client } from 'pg';

/** Holds the row lock of the record `id` on a connection of its own, until `release` is called. */
export async function lockRecord(databaseUrl: string, id: string) {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  await client.query('begin');
  await client.query('select from records where id = $1 for update', [id]);

  async function countBlockedConnections(): Promise<number> {
    await client.query('select pg_stat_clear_snapshot()');
    const { rowCount } = await client.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rowCount ?? 0;
  }

  return {
    /** Resolves once `count` connections wait for a lock, and rejects after 20 s. */
    async waitUntilBlocked(count: number) {
      const deadline = performance.now() + 20_000;
      while ((await countBlockedConnections()) < count) {
        if (performance.now() > deadline) throw new Error(`fewer than ${count} connections block`);
      }
    },
    release: () => client.end(),
  };
}
