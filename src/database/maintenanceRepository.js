import { buildInsert } from './sql';
import { buildOrphanedRecordImport } from './transferRepository';

const PAGE_SIZE = 100;

// SQLite reports a missing page as an I/O error, and some damaged schemas as a failure to open.
const DAMAGE_CODES = ['DATABASE_DAMAGED', 'DATABASE_ERROR'];

/** Resolves with `fallback` when `promise` rejects because a database page is damaged. */
export function defaultOnDamage(promise, fallback) {
  return promise.catch((error) => {
    if (!DAMAGE_CODES.includes(error.code)) {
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

  /** Returns the `rows` of `selectSql` before its first damaged page, and whether there is one. */
  async function readUntilDamage(selectSql) {
    const rows = [];
    let pageSize = PAGE_SIZE;
    // OFFSET reads the skipped rows again, so the page size doubles until a page fails.
    while (pageSize >= 1) {
      const query = database.query(`${selectSql} LIMIT ? OFFSET ?`, [pageSize, rows.length]);
      const page = await defaultOnDamage(query, null);
      if (page?.length === 0) {
        return { rows, isDamaged: false };
      }
      page?.forEach((row) => rows.push(row));
      pageSize = page ? pageSize * 2 : Math.floor(pageSize / 2);
    }
    return { rows, isDamaged: true };
  }

  /** Returns the rows of a user table before its first damaged page and after its last. */
  async function readIntactRows({ name, hasRowId }) {
    const selectSql = `SELECT * FROM user.${name}`;
    const { rows, isDamaged } = await readUntilDamage(selectSql);
    if (!isDamaged) {
      return rows;
    }
    const keyColumns = hasRowId
      ? [{ name: 'rowid' }]
      : await database.query(
          "SELECT name FROM pragma_table_info(?, 'user') WHERE pk > 0 ORDER BY pk",
          [name],
        );
    const order = keyColumns.map((column) => `${column.name} DESC`).join(', ');
    const lastRows = await readUntilDamage(`${selectSql} ORDER BY ${order}`);
    return rows.concat(lastRows.rows.reverse());
  }

  async function queryUserTables() {
    await database.openForRecovery();
    const { rows: tables } = await readUntilDamage(
      `SELECT name, sql NOT LIKE '%WITHOUT ROWID' AS hasRowId FROM user.sqlite_schema
       WHERE type = 'table' AND name NOT LIKE 'sqlite_stat%'`,
    );
    // sqlite_sequence is first, so that no id that a favorite slot holds is given out again.
    const isSequence = ({ name }) => name === 'sqlite_sequence';
    const rowsByTable = new Map();
    for (const table of tables.sort((left, right) => isSequence(right) - isSequence(left))) {
      rowsByTable.set(table.name, await readIntactRows(table));
    }
    return { version: await queryUserVersion(), rowsByTable };
  }

  /** Returns `{ version, rowsByTable }` with what can still be read of a damaged user database. */
  function readIntactUserData() {
    return defaultOnDamage(queryUserTables(), { version: 0, rowsByTable: new Map() });
  }

  /** Leaves out each row whose parent row was not readable. It can be repeated. */
  async function insertUserData(rowsByTable) {
    const statements = [['PRAGMA defer_foreign_keys = ON', []]];
    if (rowsByTable.has('sqlite_sequence')) {
      statements.push(['DELETE FROM user.sqlite_sequence', []]);
    }
    for (const [tableName, rows] of rowsByTable) {
      rows.forEach((row) =>
        statements.push(buildInsert(`user.${tableName}`, row, 'INSERT OR IGNORE')),
      );
    }
    if (rowsByTable.has('imported_entries')) {
      statements.push(buildOrphanedRecordImport());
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
