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
      ['DELETE FROM operation_items WHERE operation_id NOT IN (SELECT id FROM operations)', []],
    ]);
  }

  function deleteOperation(operationId) {
    return database.executeBatch([
      ['DELETE FROM operations WHERE id = ?', [operationId]],
      ['DELETE FROM operation_items WHERE operation_id = ?', [operationId]],
    ]);
  }

  return {
    getOperation,
    getRecentOperations: (limit) => queryOperations('ORDER BY sequence DESC LIMIT ?', [limit]),
    getLaterOperations: (operationId) =>
      queryOperations('WHERE sequence > (SELECT sequence FROM operations WHERE id = ?)', [
        operationId,
      ]),
    getUnsettledOperations: () => queryOperations(`WHERE ${IS_UNSETTLED} ORDER BY sequence`, []),
    saveOperations,
    deleteOperation,
    pruneOperations,
    getItems,
    saveItems,
  };
}
