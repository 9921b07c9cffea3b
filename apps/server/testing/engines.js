import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe } from 'node:test';
import pg from 'pg';
import { cleanUp } from './cleanUp.js';

const ADMIN_URL = process.env.SECOPS_TEST_POSTGRES_URL;

/** Options for a test or suite that needs PostgreSQL. */
export const needsPostgres = { skip: !ADMIN_URL && 'SECOPS_TEST_POSTGRES_URL is not set' };

/** Declares `suite(engine)` once for SQLite and once for PostgreSQL. */
export function onEachEngine(title, suite) {
  describe(`${title} (SQLite)`, () => suite('sqlite'));
  describe(`${title} (PostgreSQL)`, needsPostgres, () => suite('postgres'));
}

/** Runs one statement as the administrator of the test PostgreSQL. */
export async function asPostgresAdmin(statement) {
  const client = new pg.Client(ADMIN_URL);
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

export function temporaryFolder(t) {
  const folder = mkdtempSync(join(tmpdir(), 'secops-test-'));
  cleanUp(t, () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** An empty data folder and database, as the `env` that servers share them by. */
export async function createStorage(t, engine = 'sqlite') {
  const dataDir = temporaryFolder(t);
  const env = { SECOPS_DATA_DIR: dataDir };
  if (engine !== 'postgres') return { engine, dataDir, env };

  const databaseName = `secops_test_${randomBytes(8).toString('hex')}`;
  await asPostgresAdmin(`create database ${databaseName}`);
  cleanUp(t, () => asPostgresAdmin(`drop database ${databaseName} with (force)`));
  const url = Object.assign(new URL(ADMIN_URL), { pathname: `/${databaseName}` });
  return { engine, dataDir, databaseName, env: { ...env, SECOPS_DATABASE_URL: url.href } };
}
