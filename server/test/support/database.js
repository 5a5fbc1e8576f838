import pg from 'pg';
import { runMaintenanceStatement, terminateConnections } from '../../dev/databases.js';
import { waitUntil } from '../../dev/wait-until.js';
import { runWithClient } from '../../src/database/client.js';

const LOCK_HOLDER_NAME = 'table-lock';
const TERMINATION_TIMEOUT_MS = 5000;

export function queryRows(databaseUrl, sql, values) {
  return runWithClient(databaseUrl, async (client) => (await client.query(sql, values)).rows);
}

/** Returns the sorted names of the tables, pg-boss's included, in which any row contains any of `texts`. */
export function findTablesContaining(databaseUrl, ...texts) {
  return runWithClient(databaseUrl, async (client) => {
    const { rows: tables } = await client.query(
      `select oid::regclass::text as name from pg_class
       where relkind in ('r', 'p') and not relispartition and relnamespace::regnamespace::text in ('public', 'pgboss')`,
    );
    const patterns = texts.map((text) => `%${text}%`);
    const tableNames = [];
    for (const { name } of tables) {
      const { rowCount } = await client.query(`select from ${name} as entry where entry::text ilike any($1)`, [
        patterns,
      ]);
      if (rowCount > 0) tableNames.push(name);
    }
    return tableNames.sort();
  });
}

/** Blocks writes to a table until `release()`. `waitForStatement(prefix)` resolves once such a write is blocked. */
export async function lockTable(databaseUrl, tableName) {
  const client = new pg.Client({ connectionString: databaseUrl, application_name: LOCK_HOLDER_NAME });
  await client.connect();
  await client.query(`begin; lock table ${tableName} in share mode`);

  async function isBlocked(statementPrefix) {
    const sql = `select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock' and query like $1`;
    return (await queryRows(databaseUrl, sql, [`${statementPrefix} %`])).length > 0;
  }

  const waitForStatement = (prefix) => waitUntil(`"${prefix}" is blocked`, () => isBlocked(prefix));
  return {
    waitForStatement,
    waitForInsert: () => waitForStatement(`insert into ${tableName}`),
    release: () => client.end(),
  };
}

/** Terminates the server's connections to the database of `databaseUrl`. */
export function dropConnections(databaseUrl) {
  return queryRows(
    databaseUrl,
    `select pg_terminate_backend(pid, $2) from pg_stat_activity
     where datname = current_database() and usename = current_user
       and pid <> pg_backend_pid() and application_name <> $1`,
    [LOCK_HOLDER_NAME, TERMINATION_TIMEOUT_MS],
  );
}

/** Runs `callback` while the database of `databaseUrl` has no connections and refuses new ones. */
export async function runDuringOutage(databaseUrl, callback) {
  const { database: databaseName } = new pg.Client(databaseUrl);
  const allowConnections = (isAllowed) =>
    runMaintenanceStatement(databaseUrl, `alter database ${databaseName} allow_connections ${isAllowed}`);
  await allowConnections(false);
  try {
    const isDisconnected = async () => (await terminateConnections(databaseUrl, databaseName)).rowCount === 0;
    await waitUntil('every connection has ended', isDisconnected);
    return await callback();
  } finally {
    await allowConnections(true);
  }
}
