import uuid from 'react-native-uuid';

const PAGE_SIZE = 500;

const IS_UNSETTLED = `(state IN ('queued', 'running') OR details ->> 'hasStartedItems')`;

const toOperation = ({ id, state, details }) => ({ ...JSON.parse(details), id, state });
const toItem = ({ details, ...columns }) => ({ ...JSON.parse(details), ...columns });

function buildOperationUpsert({ id, state, ...details }) {
  return [
    `INSERT INTO operations (id, state, details) VALUES (?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET state = excluded.state, details = excluded.details`,
    [id, state, JSON.stringify(details)],
  ];
}

function buildItemUpsert(operationId, { position, state, errorCode, ...details }) {
  return [
    'INSERT OR REPLACE INTO operation_items VALUES (?, ?, ?, ?, ?)',
    [operationId, position, state, errorCode, JSON.stringify(details)],
  ];
}

function buildItemsDelete(operationId) {
  return ['DELETE FROM operation_items WHERE operation_id = ?', [operationId]];
}

const ORPHANED_ITEMS_DELETE = [
  'DELETE FROM operation_items WHERE operation_id NOT IN (SELECT id FROM operations)',
  [],
];

export function createOperationRepository(database) {
  async function queryOperations(clause, parameters) {
    const rows = await database.query(`SELECT * FROM operations ${clause}`, parameters);
    return rows.map(toOperation);
  }

  async function getOperation(operationId) {
    const [operation] = await queryOperations('WHERE id = ?', [operationId]);
    return operation ?? null;
  }

  /** Saves `operations` in one transaction. */
  function saveOperations(operations) {
    return database.executeBatch(operations.map(buildOperationUpsert));
  }

  /** Saves `operation` with `items` in place of any that it had. A kill leaves all or none. */
  async function replaceItems(operation, items) {
    const temporaryId = uuid.v4();
    await saveItems(temporaryId, items);
    await database.executeBatch([
      buildItemsDelete(operation.id),
      [
        'UPDATE operation_items SET operation_id = ? WHERE operation_id = ?',
        [operation.id, temporaryId],
      ],
      buildOperationUpsert(operation),
    ]);
  }

  async function saveItems(operationId, items) {
    for (let index = 0; index < items.length; index += PAGE_SIZE) {
      const page = items.slice(index, index + PAGE_SIZE);
      await database.executeBatch(page.map((item) => buildItemUpsert(operationId, item)));
    }
  }

  async function getItems(operationId) {
    const items = [];
    let page;
    do {
      page = await database.query(
        `SELECT position, state, error_code AS errorCode, details FROM operation_items
         WHERE operation_id = ? AND position >= ? ORDER BY position LIMIT ?`,
        [operationId, items.length, PAGE_SIZE],
      );
      items.push(...page.map(toItem));
    } while (page.length === PAGE_SIZE);
    return items;
  }

  /** Deletes the settled operations before the last `keptCount`, and items without an operation. */
  function pruneOperations(keptCount) {
    return database.executeBatch([
      [
        `DELETE FROM operations WHERE NOT ${IS_UNSETTLED}
         AND sequence NOT IN (SELECT sequence FROM operations ORDER BY sequence DESC LIMIT ?)`,
        [keptCount],
      ],
      ORPHANED_ITEMS_DELETE,
      [
        `DELETE FROM directory_moves WHERE NOT EXISTS (SELECT 1 FROM operations
           WHERE details ->> 'directoryMoveSequence' < directory_moves.sequence)`,
        [],
      ],
    ]);
  }

  /** Deletes the settled operations and the directory moves that name a source. */
  function deleteSourceHistory(sourceId) {
    return database.executeBatch([
      [
        `DELETE FROM operations WHERE NOT ${IS_UNSETTLED}
         AND ? IN (SELECT value FROM json_each(details, '$.sourceIds'))`,
        [sourceId],
      ],
      ORPHANED_ITEMS_DELETE,
      ['DELETE FROM directory_moves WHERE ? IN (from_source_id, to_source_id)', [sourceId]],
    ]);
  }

  /** A new index assigns its row ids again, to other files. */
  function deleteRowIds() {
    return database.executeBatch([
      [`UPDATE operations SET details = json_set(details, '$.previewRowIds', json('[]'))`, []],
      [
        `UPDATE operation_items SET details = json_set(details, '$.rowId', NULL)
         WHERE details ->> 'rowId' IS NOT NULL`,
        [],
      ],
    ]);
  }

  /** Returns whether the index is new, as after a restored backup, while operations are stored. */
  async function hasOutlivedIndex() {
    const [{ hasOutlived }] = await database.query(
      `SELECT EXISTS (SELECT 1 FROM operations)
         AND NOT EXISTS (SELECT 1 FROM main.sqlite_sequence WHERE name = 'files') AS hasOutlived`,
      [],
    );
    return hasOutlived === 1;
  }

  /** `to` is null for a deleted directory. `operationId` is null for a move by another app. */
  function addDirectoryMove({ operationId = null, from, to }) {
    return database.executeBatch([
      [
        `INSERT OR IGNORE INTO directory_moves
           (operation_id, from_source_id, from_path, to_source_id, to_path) VALUES (?, ?, ?, ?, ?)`,
        [operationId, from.sourceId, from.path, to?.sourceId ?? null, to?.path ?? null],
      ],
    ]);
  }

  async function getLastDirectoryMoveSequence() {
    const [{ sequence }] = await database.query(
      'SELECT coalesce(max(sequence), 0) AS sequence FROM directory_moves',
      [],
    );
    return sequence;
  }

  /** Returns `{ from, to }` of the directories that moved since the items of `operation` were planned. */
  async function getLaterDirectoryMoves({ id, directoryMoveSequence }) {
    const rows = await database.query(
      'SELECT * FROM directory_moves WHERE sequence > ? AND operation_id IS NOT ? ORDER BY sequence',
      [directoryMoveSequence, id],
    );
    return rows.map((row) => ({
      from: { sourceId: row.from_source_id, path: row.from_path },
      to: row.to_path === null ? null : { sourceId: row.to_source_id, path: row.to_path },
    }));
  }

  return {
    getOperation,
    getRecentOperations: (limit) => queryOperations('ORDER BY sequence DESC LIMIT ?', [limit]),
    getUnsettledOperations: () => queryOperations(`WHERE ${IS_UNSETTLED} ORDER BY sequence`, []),
    saveOperations,
    deleteSourceHistory,
    deleteRowIds,
    hasOutlivedIndex,
    pruneOperations,
    getItems,
    saveItems,
    replaceItems,
    addDirectoryMove,
    getLastDirectoryMoveSequence,
    getLaterDirectoryMoves,
  };
}
