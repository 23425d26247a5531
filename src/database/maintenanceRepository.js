import { buildInsert } from './sql';

const PAGE_SIZE = 100;

/** Resolves with `fallback` when `promise` rejects because a database page is damaged. */
function defaultOnDamage(promise, fallback) {
  return promise.catch((error) => {
    if (error.code !== 'DATABASE_DAMAGED') {
      throw error;
    }
    return fallback;
  });
}

export function createMaintenanceRepository(database) {
  async function queryUserVersion() {
    const [{ user_version: version }] = await database.query('PRAGMA user.user_version');
    return version;
  }

  /** Returns the highest row id that a file has had, or 0 if that cannot be read. */
  async function getLastRowId() {
    const sequence = database.query("SELECT seq FROM main.sqlite_sequence WHERE name = 'files'");
    return (await defaultOnDamage(sequence, []))[0]?.seq ?? 0;
  }

  function setLastRowId(rowId) {
    return database.executeBatch([
      ["DELETE FROM main.sqlite_sequence WHERE name = 'files'", []],
      buildInsert('main.sqlite_sequence', { name: 'files', seq: rowId }),
    ]);
  }

  /** Returns the rows of a user table that come before its first damaged page. */
  async function readIntactRows(tableName) {
    const rows = [];
    let pageSize = PAGE_SIZE;
    // OFFSET reads the skipped rows again, so the page size doubles until a page fails.
    while (pageSize >= 1) {
      const sql = `SELECT * FROM user.${tableName} LIMIT ? OFFSET ?`;
      const page = await defaultOnDamage(database.query(sql, [pageSize, rows.length]), null);
      if (page?.length === 0) {
        break;
      }
      page?.forEach((row) => rows.push(row));
      pageSize = page ? pageSize * 2 : Math.floor(pageSize / 2);
    }
    return rows;
  }

  async function queryUserTables() {
    await database.open();
    const tables = await database.query(
      "SELECT name FROM user.sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
    );
    const rowsByTable = new Map();
    for (const { name } of tables) {
      rowsByTable.set(name, await readIntactRows(name));
    }
    return { version: await queryUserVersion(), rowsByTable };
  }

  /** Returns `{ version, rowsByTable }` with what can still be read of a damaged user database. */
  function readIntactUserData() {
    return defaultOnDamage(queryUserTables(), { version: 0, rowsByTable: new Map() });
  }

  /** Leaves out each row whose parent row was not readable. */
  async function insertUserData(rowsByTable) {
    const statements = [['PRAGMA defer_foreign_keys = ON', []]];
    for (const [tableName, rows] of rowsByTable) {
      rows.forEach((row) =>
        statements.push(buildInsert(`user.${tableName}`, row, 'INSERT OR IGNORE')),
      );
    }
    const foreignKeys = await database.query(
      `SELECT tables.name AS child, "table" AS parent, "from" AS childKey,
         coalesce("to", (SELECT name FROM pragma_table_info("table", 'user') WHERE pk = seq + 1))
           AS parentKey
       FROM user.sqlite_schema AS tables, pragma_foreign_key_list(tables.name, 'user')`,
    );
    for (const { child, parent, childKey, parentKey } of foreignKeys) {
      const parentSql = `SELECT ${parentKey} FROM user.${parent}`;
      statements.push([`DELETE FROM user.${child} WHERE ${childKey} NOT IN (${parentSql})`, []]);
    }
    await database.executeBatch(statements);
  }

  return { queryUserVersion, getLastRowId, setLastRowId, readIntactUserData, insertUserData };
}
