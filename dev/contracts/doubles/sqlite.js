import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import * as sqliteVec from 'sqlite-vec';

const isObject = (value) => typeof value === 'object' && value !== null;

function toBinding(value) {
  if (typeof value === 'number' && (value | 0) === value) {
    return BigInt(value);
  }
  return isObject(value) ? Buffer.from(value.buffer, value.byteOffset, value.byteLength) : value;
}

function toRow(row) {
  const toValue = (value) => (isObject(value) ? new Uint8Array(value).buffer : value);
  return Object.fromEntries(Object.entries(row).map(([name, value]) => [name, toValue(value)]));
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

  function runStatement(sql, parameters) {
    const statement = connection.prepare(sql);
    if (statement.reader) {
      return statement.all(parameters.map(toBinding)).map(toRow);
    }
    statement.run(parameters.map(toBinding));
    return [];
  }

  return {
    execute: async (sql, parameters = []) => ({ rows: runStatement(sql, parameters) }),
    async executeBatch(commands) {
      if (commands.length === 0) {
        throw new Error('No SQL commands provided');
      }
      const statements = commands.flatMap(expandCommand);
      connection.transaction(() => statements.forEach((statement) => runStatement(...statement)))();
      return { rowsAffected: statements.length };
    },
    close: () => connection.close(),
  };
}

/** @op-engineering/op-sqlite 19, with a real connection for each `open`. */
export function createSqliteDouble() {
  return { open: openConnection };
}
