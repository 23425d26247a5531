// A condition is { sql, parameters }. Column names come from code; values are always parameters.

/** `verb` is INSERT, INSERT OR IGNORE or REPLACE. */
export function buildInsert(tableName, columns, verb = 'INSERT') {
  const columnNames = Object.keys(columns);
  const placeholders = columnNames.map(() => '?');
  return [
    `${verb} INTO ${tableName} (${columnNames.join(', ')}) VALUES (${placeholders.join(', ')})`,
    Object.values(columns),
  ];
}

export function buildUpdate(tableName, columns, condition) {
  const assignments = Object.keys(columns).map((columnName) => `${columnName} = ?`);
  return [
    `UPDATE ${tableName} SET ${assignments.join(', ')} WHERE ${condition.sql}`,
    [...Object.values(columns), ...condition.parameters],
  ];
}

/** Joins one or more conditions with `operator`, which is AND or OR. */
export function joinConditions(operator, conditions) {
  return {
    sql: `(${conditions.map((condition) => `(${condition.sql})`).join(` ${operator} `)})`,
    parameters: conditions.flatMap((condition) => condition.parameters),
  };
}

/** Matches any of `values`, an array or typed array of any length, with one parameter. */
export function buildInCondition(columnName, values) {
  return {
    sql: `${columnName} IN (SELECT value FROM json_each(?))`,
    // Array.from takes 50 ms for 100,000 values on Hermes.
    parameters: [ArrayBuffer.isView(values) ? `[${values.join()}]` : JSON.stringify([...values])],
  };
}

/** Matches the paths below `directoryPath` as an index range: "0" is the character after "/". */
export function buildDescendantCondition(columnName, directoryPath) {
  if (directoryPath === '') {
    return { sql: `${columnName} <> ''`, parameters: [] };
  }
  return {
    sql: `${columnName} > ? AND ${columnName} < ?`,
    parameters: [`${directoryPath}/`, `${directoryPath}0`],
  };
}

/** Views a blob that the database port returned as float32 values. */
export function toFloat32Array(blob) {
  return new Float32Array(blob.buffer);
}
