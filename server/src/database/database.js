import pg from 'pg';
import { ApiError } from '../lib/api-error.js';
import { SECOND_MS } from '../lib/time.js';
import { toRecords } from './rows.js';

export const MAX_POOL_SIZE = 10;
export const CONNECTION_TIMEOUT_MS = 15 * SECOND_MS;
const QUERY_TIMEOUT_MS = 60 * SECOND_MS;
/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;

/** Socket errors and timeouts are not DatabaseErrors, because they do not come from the server. */
function rethrowDriverError(error) {
  if (error instanceof pg.DatabaseError && !UNAVAILABLE_SQLSTATE.test(error.code)) throw error;
  throw new ApiError('service_unavailable', 'the database is unavailable', { cause: error });
}

/** Wraps a pool or one of its clients in the interface that repositories use. */
function createQueryInterface(connection) {
  const query = (config) => connection.query(config).catch(rethrowDriverError);
  const queryRows = async (text, values) => toRecords(await query({ text, values, rowMode: 'array' }));
  return {
    queryRows,
    queryRow: async (text, values) => (await queryRows(text, values))[0] ?? null,
    queryIds: async (text, values) => (await queryRows(text, values)).map((row) => row.id),
    /** Resolves to the number of affected rows. */
    execute: async (text, values) => (await query({ text, values })).rowCount,
    /** The adapter method through which pg-boss joins a transaction. */
    executeSql: (text, values) => query({ text, values }),
  };
}

export function createDatabase(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases the locks of a process whose host disappeared during a transaction.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
  });
  // A dropped connection emits 'error' on the pool when idle and on the client when in use; unhandled, either is fatal.
  const logConnectionError = (error) => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);

  async function runTransaction(callback) {
    const client = await pool.connect().catch(rethrowDriverError);
    client.on('error', logConnectionError);
    const transaction = createQueryInterface(client);
    let isConnectionBroken = false;
    try {
      await transaction.execute('begin');
      const result = await callback(transaction);
      await transaction.execute('commit');
      return result;
    } catch (error) {
      await transaction.execute('rollback').catch(() => (isConnectionBroken = true));
      throw error;
    } finally {
      client.release(isConnectionBroken);
      client.off('error', logConnectionError);
    }
  }

  return { ...createQueryInterface(pool), runTransaction, close: () => pool.end() };
}
