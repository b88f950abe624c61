import {randomUUID} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import pg from 'pg';

const clusterUrl = process.env.TEST_DATABASE_URL;

/** The `skip` option of a test that needs PostgreSQL. */
export const skipWithoutPostgres =
  !clusterUrl && 'TEST_DATABASE_URL is not set';

async function administer(statement) {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty folder and database: PostgreSQL if TEST_DATABASE_URL is set. */
export async function createTestDatabase({
  postgres = Boolean(clusterUrl),
} = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'remote-rehab-'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (postgres) await administer(`create database ${name}`);
  return {
    dataDir,
    databaseUrl: postgres ? new URL(`/${name}`, clusterUrl).href : undefined,
    async drop() {
      if (postgres) await administer(`drop database ${name} with (force)`);
      rmSync(dataDir, {recursive: true, force: true});
    },
  };
}
