import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

async function executeStatement(serverUrl: string, statement: string): Promise<void> {
  const client = new Client({
    connectionString: serverUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } catch (cause) {
    throw new Error(
      `"${statement}" failed. DATABASE_URL must name a running PostgreSQL server and a role that may create databases.`,
      { cause },
    );
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the PostgreSQL server at `DATABASE_URL`. */
export async function createTemporaryDatabase() {
  const serverUrl = process.env.DATABASE_URL;
  if (!serverUrl) {
    throw new Error(
      'DATABASE_URL is not set. It must name a running PostgreSQL server, such as postgres://postgres@127.0.0.1:5432/postgres.',
    );
  }
  const name = `shift_planner_${randomBytes(8).toString('hex')}`;
  await executeStatement(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => executeStatement(serverUrl, `drop database ${name} with (force)`),
  };
}
