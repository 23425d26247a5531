import fs from 'node:fs';
import path from 'node:path';
import { setImmediate as waitForImmediate } from 'node:timers/promises';
import Database from 'better-sqlite3';
import * as sqliteVec from 'sqlite-vec';
import { assertPhoneSql } from './sqliteFeatures';

// Tests kill the app, never the host, so nothing needs to reach the disk.
const SYNCHRONOUS_PATTERN = /^(PRAGMA \w+\.synchronous) = \w+$/;

const isObject = (value) => typeof value === 'object' && value !== null;

function toBinding(value) {
  if (typeof value === 'number' && (value | 0) === value) {
    return BigInt(value);
  }
  if (ArrayBuffer.isView(value)) {
    return Buffer.from(value.buffer, value.byteOffset, value.byteLength);
  }
  if (value === null || typeof value === 'string' || typeof value === 'number') {
    return value;
  }
  throw new TypeError(`A parameter must be text, a number, null or bytes, received ${value}`);
}

function toRow(row) {
  const plainRow = { ...row };
  for (const columnName in plainRow) {
    if (isObject(plainRow[columnName])) {
      plainRow[columnName] = new Uint8Array(plainRow[columnName]).buffer;
    }
  }
  return plainRow;
}

/** Any object in first position, a blob included, makes the parameters a list of lists. */
function expandCommand([sql, parameters = []]) {
  const parameterLists = isObject(parameters[0]) ? parameters : [parameters];
  if (!parameterLists.every(Array.isArray)) {
    throw new Error('Object is an object, expected an array');
  }
  return parameterLists.map((parameterList) => [sql, parameterList]);
}

function openConnection({ name, location }) {
  fs.mkdirSync(location, { recursive: true });
  const connection = new Database(path.join(location, name));
  sqliteVec.load(connection);
  // better-sqlite3 turns foreign keys on by default; op-sqlite does not.
  connection.pragma('foreign_keys = OFF');
  // The same holds for SQLite's defensive mode, which ignores writable_schema.
  connection.unsafeMode(true);

  function prepareStatement(sql) {
    assertPhoneSql(sql);
    return connection.prepare(sql.replace(SYNCHRONOUS_PATTERN, '$1 = OFF'));
  }

  function runStatement(statement, parameters) {
    if (statement.reader) {
      return statement.all(parameters.map(toBinding)).map(toRow);
    }
    statement.run(parameters.map(toBinding));
    return [];
  }

  return {
    async execute(sql, parameters = []) {
      await waitForImmediate();
      return { rows: runStatement(prepareStatement(sql), parameters) };
    },
    async executeBatch(commands) {
      if (commands.length === 0) {
        throw new Error('No SQL commands provided');
      }
      const statements = commands.flatMap(expandCommand);
      const statementsBySql = new Map();
      await waitForImmediate();
      connection.transaction(() => {
        for (const [sql, parameters] of statements) {
          statementsBySql.set(sql, statementsBySql.get(sql) ?? prepareStatement(sql));
          runStatement(statementsBySql.get(sql), parameters);
        }
      })();
      return { rowsAffected: statements.length };
    },
    close: () => connection.close(),
  };
}

/** @op-engineering/op-sqlite 19, with a real connection for each `open`. */
export function createSqliteDouble() {
  return { open: openConnection };
}
