import { setImmediate as waitForImmediate } from 'node:timers/promises';
import Database from 'better-sqlite3';
import * as sqliteVec from 'sqlite-vec';
import { CodedError } from '@/core/errors';

/** Binds as op-sqlite does: int32 as INTEGER, other numbers as REAL, typed arrays as blobs. */
function toBinding(value) {
  if (typeof value === 'number') {
    return (value | 0) === value ? BigInt(value) : value;
  }
  if (ArrayBuffer.isView(value)) {
    return Buffer.from(value.buffer, value.byteOffset, value.byteLength);
  }
  if (value === null || typeof value === 'string') {
    return value;
  }
  throw new TypeError(`A parameter must be text, a number, null or bytes, received ${value}`);
}

function toPlainRow(row) {
  const plainRow = { ...row };
  for (const columnName in plainRow) {
    if (ArrayBuffer.isView(plainRow[columnName])) {
      plainRow[columnName] = new Uint8Array(plainRow[columnName]);
    }
  }
  return plainRow;
}

async function runDeferred(operation) {
  await waitForImmediate();
  try {
    return operation();
  } catch (cause) {
    throw new CodedError('DATABASE_ERROR', cause.message, { cause });
  }
}

export function createDatabaseStandIn({ indexPath, userPath }) {
  let connection = null;

  function open() {
    connection?.close();
    connection = new Database(indexPath);
    sqliteVec.load(connection);
    connection.prepare('ATTACH DATABASE ? AS user').run(userPath);
    connection.pragma('journal_mode = WAL');
    connection.pragma('foreign_keys = ON');
    connection.pragma('secure_delete = ON');
    // Tests kill the app, never the host, so nothing needs to reach the disk.
    connection.pragma('main.synchronous = OFF');
    connection.pragma('user.synchronous = OFF');
  }

  function close() {
    connection?.close();
    connection = null;
  }

  function query(sql, parameters) {
    const statement = connection.prepare(sql);
    if (!statement.readonly && !sql.startsWith('PRAGMA')) {
      throw new Error(`query must not write, received sql ${sql}`);
    }
    return statement.all(parameters.map(toBinding)).map(toPlainRow);
  }

  function executeBatch(statements) {
    const preparedStatements = new Map();
    connection.transaction(() => {
      for (const [sql, parameters = []] of statements) {
        if (!preparedStatements.has(sql)) {
          preparedStatements.set(sql, connection.prepare(sql));
        }
        preparedStatements.get(sql).run(parameters.map(toBinding));
      }
    })();
  }

  function compactIndex() {
    connection.exec('VACUUM main');
    connection.pragma('wal_checkpoint(TRUNCATE)');
  }

  return {
    open: () => runDeferred(open),
    close: () => runDeferred(close),
    query: (sql, parameters = []) => runDeferred(() => query(sql, parameters)),
    executeBatch: (statements) => runDeferred(() => executeBatch(statements)),
    compactIndex: () => runDeferred(compactIndex),
  };
}
