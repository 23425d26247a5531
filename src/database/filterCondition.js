import { STRAIGHT_QUOTES_BY_VARIANT, straightenQuotes } from '@/core/quotes';
import { foldText } from '@/core/text';
import { buildValueSource, QUERY_FIELDS } from './queryFields';
import { buildScopeCondition } from './scopeCondition';
import { joinConditions } from './sql';

export const MATCH_ALL = { sql: 'TRUE', parameters: [] };

/** Cameras crop a few pixels, so a "3:2" photo of 6016×4016 has the aspect 1.498. */
const ASPECT_TOLERANCE = 0.005;

/** Restricts a table with a row_id to the files of `condition`, without a join if that is all. */
export function buildMembershipSql(condition) {
  return condition === MATCH_ALL
    ? 'TRUE'
    : `row_id IN (SELECT files.row_id FROM files WHERE ${condition.sql})`;
}

function buildStraightenedSql(columnName) {
  return Object.entries(STRAIGHT_QUOTES_BY_VARIANT).reduce(
    (sql, [variant, quote]) => `replace(${sql}, '${variant}', char(${quote.charCodeAt(0)}))`,
    columnName,
  );
}

/** Matches a folded column that equals or contains `text`. Unlike LIKE, instr has no wildcards. */
export function buildTextComparison(columnName, { text, isExact }) {
  const searchedText = straightenQuotes(foldText(text));
  // replace() prevents the use of an index, so it is applied only when the text has quotes.
  const valueSql = /['"]/.test(searchedText) ? buildStraightenedSql(columnName) : columnName;
  return {
    sql: isExact ? `${valueSql} = ?` : `instr(${valueSql}, ?) > 0`,
    parameters: [searchedText],
  };
}

/** `field` is a row of QUERY_FIELDS, or any `{ column }` of table `files`. */
export function buildTextCondition(field, filter) {
  if (!field.valueTable) {
    return buildTextComparison(`files.${field.column}`, filter);
  }
  const { sql, parameters } = buildTextComparison(field.column, filter);
  return {
    sql: `files.row_id IN (SELECT row_id FROM ${buildValueSource(field)} WHERE ${sql})`,
    parameters,
  };
}

function buildRangeCondition({ column }, { minimum, maximum }, tolerance = 0) {
  return {
    sql: `files.${column} BETWEEN ? AND ?`,
    parameters: [
      (minimum ?? 0) * (1 - tolerance),
      (maximum ?? Number.MAX_SAFE_INTEGER) * (1 + tolerance),
    ],
  };
}

/**
 * A file that is dated "1978" or "1965-07" matches every range that overlaps its year or month.
 * A file without a date has the value '', which sorts before "0000".
 */
function buildDayCondition({ column }, { minimum, maximum }) {
  const firstDay = minimum ?? '0000';
  const lastTime = `${maximum ?? '9999-12-31'}T24`;
  return {
    sql: `(files.${column} BETWEEN ? AND ? OR files.${column} IN (?, ?))`,
    parameters: [firstDay, lastTime, firstDay.slice(0, 4), firstDay.slice(0, 7)],
  };
}

const CONDITION_BUILDERS = {
  text: buildTextCondition,
  wholeText: buildTextCondition,
  integer: buildRangeCondition,
  ratio: (field, filter) => buildRangeCondition(field, filter, ASPECT_TOLERANCE),
  day: buildDayCondition,
};

function buildSingleCondition(filter) {
  const field = QUERY_FIELDS[filter.field];
  return CONDITION_BUILDERS[field.filterType](field, filter);
}

/** Matches the files that pass every filter of at least one of `groups`, or all without groups. */
function buildGroupsCondition(groups) {
  if (groups.length === 0) {
    return MATCH_ALL;
  }
  return joinConditions(
    'OR',
    groups.map((filters) => joinConditions('AND', filters.map(buildSingleCondition))),
  );
}

/** Matches the files of `scope` that pass `filterGroups`. */
export function buildSearchCondition(scope, filterGroups) {
  if (scope.type === 'all' && filterGroups.length === 0) {
    return MATCH_ALL;
  }
  return joinConditions('AND', [buildScopeCondition(scope), buildGroupsCondition(filterGroups)]);
}
