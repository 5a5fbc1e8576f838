import pg from 'pg';
import { ApiError } from '../lib/api-error.js';
import { SECOND_MS } from '../lib/time.js';
import { toRecords } from './rows.js';

export const QUERY_POOL_SIZE = 8;
const TRANSACTION_POOL_SIZE = 4;
/** A new connection costs a PostgreSQL process, a password exchange and its prepared statements. */
const IDLE_CONNECTION_TIMEOUT_MS = 60 * SECOND_MS;
export const CONNECTION_TIMEOUT_MS = 15 * SECOND_MS;
const QUERY_TIMEOUT_MS = 60 * SECOND_MS;
/** Connection exception, rejected credentials, missing database, no resources, connections disabled, shutdown. */
const UNAVAILABLE_SQLSTATE = /^(08|28|3D|53|55000|57)/;

/** Socket errors and timeouts are not DatabaseErrors, because they do not come from the server. */
function rethrowDriverError(error) {
  if (error instanceof pg.DatabaseError && !UNAVAILABLE_SQLSTATE.test(error.code)) throw error;
  throw new ApiError('service_unavailable', 'the database is unavailable', { cause: error });
}

/**
 * Wraps a pool or one of its clients in the interface that repositories use. A query with a `name` is a prepared
 * statement, which each connection plans once; it suits frequent queries whose best plan does not depend on `values`.
 */
function createQueryInterface(connection) {
  const query = (config) => connection.query(config).catch(rethrowDriverError);
  const queryRows = async (text, values, name) => toRecords(await query({ text, values, name, rowMode: 'array' }));
  return {
    queryRows,
    queryRow: async (text, values, name) => (await queryRows(text, values, name))[0] ?? null,
    queryIds: async (text, values) => (await queryRows(text, values)).map((row) => row.id),
    /** Resolves to the number of affected rows. */
    execute: async (text, values) => (await query({ text, values })).rowCount,
    /** The adapter method through which pg-boss joins a transaction. */
    executeSql: (text, values) => query({ text, values }),
  };
}

function createPool(databaseUrl, size, handleError) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases the locks of a process whose host disappeared during a transaction.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
  });
  return pool.on('error', handleError);
}

export function createDatabase(databaseUrl, logger) {
  // A dropped connection emits 'error' on the pool when idle and on the client when in use; unhandled, either is fatal.
  const logConnectionError = (error) => logger.warn({ err: error }, 'database connection lost');
  // Separate pools, so that a read never waits behind a burst of uploads or a transaction that waits for a lock.
  const queryPool = createPool(databaseUrl, QUERY_POOL_SIZE, logConnectionError);
  const transactionPool = createPool(databaseUrl, TRANSACTION_POOL_SIZE, logConnectionError);

  async function runTransaction(callback) {
    const client = await transactionPool.connect().catch(rethrowDriverError);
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

  const close = () => Promise.all([queryPool.end(), transactionPool.end()]);
  return { ...createQueryInterface(queryPool), runTransaction, close };
}
