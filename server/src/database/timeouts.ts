// mysql2 limits only the handshake, so a server that stays connected and never replies would hang requests.
import { connect, type Socket } from 'node:net';

import type { Pool, PoolConnection } from 'mysql2';

import { createConnectionPool } from './connection';
import { DatabaseTimeoutError } from './errors';

const POOL_WAIT_TIMEOUT_MS = 5000;
/** Longer than `innodb_lock_wait_timeout`, so a lock wait fails without the loss of its connection. */
const SOCKET_TIMEOUT_MS = 6000;
/** `wait_timeout` makes MySQL release the locks of an unreachable instance. Its default is 8 hours. */
const SESSION_TIMEOUTS = 'SET SESSION innodb_lock_wait_timeout = 5, wait_timeout = 10';

interface SocketFactoryOptions {
  config: { host: string; port: number; socketPath?: string };
}

/** The timeout fails a running statement. It also closes an idle connection before `wait_timeout` does. */
function openSocket({ config: { host, port, socketPath } }: SocketFactoryOptions): Socket {
  const socket = connect({ host, port, path: socketPath, noDelay: true });
  return socket.setTimeout(SOCKET_TIMEOUT_MS, () => {
    socket.destroy(new DatabaseTimeoutError(`MySQL sent no data for ${SOCKET_TIMEOUT_MS} ms.`));
  });
}

function prepareConnection(connection: PoolConnection): void {
  // A statement without a callback, like this one or the rate limiter's rollback, fails with an `error`
  // event, which would end the process. The connection's next statement reports the failure.
  connection.on('error', () => undefined);
  connection.query(SESSION_TIMEOUTS).on('error', () => undefined);
}

/** Replaces `pool.getConnection`, which both Kysely and the rate limiter call. */
function limitPoolWait(pool: Pool): void {
  const getConnection = pool.getConnection.bind(pool);
  pool.getConnection = (callback) => {
    let isTimedOut = false;
    const timer = setTimeout(() => {
      isTimedOut = true;
      const error = new DatabaseTimeoutError(`No connection was free within ${POOL_WAIT_TIMEOUT_MS} ms.`);
      callback(error, undefined as never);
    }, POOL_WAIT_TIMEOUT_MS);

    getConnection((error, connection) => {
      clearTimeout(timer);
      if (!isTimedOut) callback(error, connection);
      else if (!error) connection.release();
    });
  };
}

/** Creates the pool for requests and jobs. It does not suit a migration, whose statements may take minutes. */
export function createPoolWithTimeouts(databaseUrl: string): Pool {
  const pool = createConnectionPool(databaseUrl, { stream: openSocket });
  pool.on('connection', prepareConnection);
  limitPoolWait(pool);
  return pool;
}
