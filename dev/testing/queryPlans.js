/** A step that visits every row of a table or of one source, or builds an index to avoid that. */
const UNBOUNDED_STEP_PATTERN = /^SCAN |\(source_id=\?\)$|AUTOMATIC/;
/** A step over the parameters of a statement, or over the result of an earlier step. */
const INPUT_STEP_PATTERN = /VIRTUAL TABLE|CONSTANT ROW|\(subquery/;
/** A statement that stops at the first row of its table. */
const PROBE_PATTERN = /^SELECT (1 FROM \w+ LIMIT 1|NOT EXISTS \(SELECT 1 FROM \w+\))$/;
/** The tables, under their names in a plan, whose size does not grow with the index. */
const SMALL_TABLE_NAMES = [
  // One row for each source.
  ...['sources', 'source_counts', 'finished_scans', 'reindex_requests'],
  // One row for each directory that has a rule or a favorite slot.
  ...['directory_rules', 'samples'],
  // Table unapplied_locations, which its reader empties.
  'queued',
];
const SUBQUERY_PATTERN = /^(?:MATERIALIZE|CO-ROUTINE) (\S+)/;

/** Returns `{ parameters, runCount }` of each statement in recorded `calls`, by its SQL. */
export function countStatements(calls) {
  const statements = calls
    .filter(({ portName }) => portName === 'database')
    .flatMap(({ methodName, parameters }) =>
      methodName === 'query' ? [parameters] : parameters[0],
    );
  const runsBySql = new Map();
  for (const [sql, parameters = []] of statements) {
    runsBySql.set(sql, { parameters, runCount: (runsBySql.get(sql)?.runCount ?? 0) + 1 });
  }
  return runsBySql;
}

/** Returns `{ sql, detail }` of each step whose time grows with the index. Takes `[sql, parameters]`. */
export async function findUnboundedSteps(database, statements) {
  const unboundedSteps = [];
  const checkedStatements = statements.filter(([sql]) => !PROBE_PATTERN.test(sql));
  for (const [sql, parameters] of checkedStatements) {
    const rows = await database.query(`EXPLAIN QUERY PLAN ${sql}`, parameters);
    const details = rows.map((row) => row.detail);
    const subqueryNames = details.flatMap((detail) => detail.match(SUBQUERY_PATTERN)?.[1] ?? []);
    const isUnbounded = (detail) =>
      UNBOUNDED_STEP_PATTERN.test(detail) &&
      !INPUT_STEP_PATTERN.test(detail) &&
      ![...SMALL_TABLE_NAMES, ...subqueryNames].includes(detail.split(' ')[1]);
    unboundedSteps.push(...details.filter(isUnbounded).map((detail) => ({ sql, detail })));
  }
  return unboundedSteps;
}

/**
 * Returns the condition and body of each trigger on `tableNames` as `[sql, parameters]`, because the
 * plan of a statement leaves out its triggers. Each column of NEW and OLD becomes a parameter.
 */
export async function getTriggerStatements(database, tableNames) {
  const triggers = await database.query(
    `SELECT sql FROM (SELECT * FROM main.sqlite_schema UNION ALL SELECT * FROM user.sqlite_schema)
     WHERE type = 'trigger' AND tbl_name IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(tableNames)],
  );
  return triggers
    .map(({ sql }) => sql.match(/(?:WHEN (.*?))?\sBEGIN\s(.*);\s*END$/s))
    .flatMap(([, condition = 'TRUE', body]) => [`SELECT ${condition}`, ...body.split(';')])
    .map((sql) => sql.split(/\b(?:NEW|OLD)\.\w+/))
    .map((parts) => [parts.join('?'), parts.slice(1).map(() => 1)]);
}
