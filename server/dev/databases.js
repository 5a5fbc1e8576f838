import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { databaseSettingsSchema, readSettings } from '../src/config.js';
import { runWithClient } from '../src/database/client.js';

const MAINTENANCE_DATABASE_NAME = 'postgres';
const MISSING_DATABASE_SQLSTATE = '3D000';
const NAME_SUFFIX_BYTE_COUNT = 6;

export function readDatabaseUrl() {
  return readSettings(databaseSettingsSchema, process.env).DATABASE_URL;
}

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `sql` on the server of `databaseUrl`, outside that database. */
export function runMaintenanceStatement(databaseUrl, sql, values) {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
  return runWithClient(maintenanceUrl, (client) => client.query(sql, values));
}

function createDatabase(databaseUrl, databaseName) {
  const sql = `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`;
  return runMaintenanceStatement(databaseUrl, sql);
}

/** Terminates this role's connections to `databaseName`. */
export function terminateConnections(databaseUrl, databaseName) {
  return runMaintenanceStatement(
    databaseUrl,
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [databaseName],
  );
}

async function dropDatabase(databaseUrl, databaseName) {
  // `with (force)` fails for an ordinary role while autovacuum is connected.
  await terminateConnections(databaseUrl, databaseName);
  await runMaintenanceStatement(databaseUrl, `drop database if exists ${pg.escapeIdentifier(databaseName)}`);
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runWithClient(databaseUrl, (client) => client.query('select 1'));
  } catch (error) {
    if (error.cause?.code !== MISSING_DATABASE_SQLSTATE) throw error;
    await createDatabase(databaseUrl, new pg.Client(databaseUrl).database);
  }
}

/** Creates an empty database on the server of `databaseUrl`, whose own database need not exist. */
export async function createTemporaryDatabase(databaseUrl = readDatabaseUrl()) {
  const databaseName = `tachles_test_${randomBytes(NAME_SUFFIX_BYTE_COUNT).toString('hex')}`;
  await createDatabase(databaseUrl, databaseName);
  const url = replaceDatabaseName(databaseUrl, databaseName);
  return {
    url,
    countRows: (tableName) =>
      runWithClient(url, async (client) => (await client.query(`select from ${tableName}`)).rowCount),
    drop: () => dropDatabase(databaseUrl, databaseName),
  };
}
