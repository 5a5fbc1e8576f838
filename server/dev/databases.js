import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { databaseSettingsSchema, readSettings } from '../src/config.js';
import { runWithClient } from '../src/database/migrations.js';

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

function runMaintenanceStatement(databaseUrl, sql) {
  return runWithClient(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), (client) => client.query(sql));
}

function createDatabase(databaseUrl, databaseName) {
  const sql = `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`;
  return runMaintenanceStatement(databaseUrl, sql);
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
    drop: () => runMaintenanceStatement(databaseUrl, `drop database if exists ${databaseName} with (force)`),
  };
}
