import { MAX_RATING, NO_RATING, REJECTED_RATING } from '@/core/ratings';
import { buildKindSql } from './fileKinds';
import { buildPairCondition, IS_TILE, TILE_RATING } from './pairs';
import { buildValueSource, QUERY_FIELDS } from './queryFields';
import { buildScopeCondition } from './scopeCondition';
import { joinConditions } from './sql';
import { buildTextMatch } from './textMatching';

export const MATCH_ALL = { sql: 'TRUE', parameters: [] };

/** Cameras crop a few pixels, so a "3:2" photo of 6016×4016 has the aspect 1.498. */
const ASPECT_TOLERANCE = 0.005;

const BYTES_PER_MEGABYTE = 1_000_000;

/** Restricts a table with a row_id to the tiles of `condition`, without a join if that is all. */
export function buildMembershipSql(condition) {
  return condition === MATCH_ALL
    ? 'row_id NOT IN (SELECT row_id FROM pair_members WHERE row_id <> tile_row_id)'
    : `row_id IN (SELECT files.row_id FROM files WHERE ${condition.sql} AND ${IS_TILE})`;
}

function buildOwnTextCondition(field, { text, isExact }) {
  const position = isExact ? 'wholeLine' : 'anywhere';
  if (!field.valueTable) {
    return buildTextMatch(`files.${field.column}`, text, position);
  }
  const { sql, parameters } = buildTextMatch(field.column, text, position);
  return {
    sql: `files.row_id IN (SELECT row_id FROM ${buildValueSource(field)} WHERE ${sql})`,
    parameters,
  };
}

function buildTextCondition(field, filter) {
  const condition = buildOwnTextCondition(field, filter);
  if (!field.hierarchy) {
    return condition;
  }
  const levelMatch = buildTextMatch(`files.${field.hierarchy.column}`, filter.text, 'wholeLevel');
  return joinConditions('OR', [condition, levelMatch]);
}

function buildRangeCondition({ column }, { minimum, maximum }, { factor = 1, tolerance = 0 } = {}) {
  return {
    sql: `files.${column} BETWEEN ? AND ?`,
    parameters: [
      (minimum ?? 0) * factor * (1 - tolerance),
      maximum === null ? Number.MAX_SAFE_INTEGER : maximum * factor * (1 + tolerance),
    ],
  };
}

/**
 * A bound is a day, a month or a year; "~" sorts after every time within it. A file that is dated
 * "1978" or "1965-07" matches every range that overlaps its year or month. A file without a date
 * has the value '', which sorts before "0000".
 */
export function buildDayCondition({ column }, { minimum, maximum }) {
  const firstDay = minimum ?? '0000';
  return {
    sql: `(files.${column} BETWEEN ? AND ? OR files.${column} IN (?, ?))`,
    parameters: [firstDay, `${maximum ?? '9999'}~`, firstDay.slice(0, 4), firstDay.slice(0, 7)],
  };
}

/** Nobody who looks for videos means the clip of a Live Photo. */
export function buildSearchedKindSql(kind) {
  return kind === 'video' ? `(${buildKindSql(kind)} AND ${IS_TILE})` : buildKindSql(kind);
}

/** `text` is rejected, unrated, or the least number of stars. */
function buildRatingCondition(field, { text }) {
  const exactRating = { rejected: REJECTED_RATING, unrated: NO_RATING }[text];
  return {
    sql: `${TILE_RATING} BETWEEN ? AND ?`,
    parameters: [exactRating ?? Number(text), exactRating ?? MAX_RATING],
  };
}

const CONDITION_BUILDERS = {
  text: buildTextCondition,
  wholeText: buildTextCondition,
  integer: buildRangeCondition,
  megabytes: (field, filter) => buildRangeCondition(field, filter, { factor: BYTES_PER_MEGABYTE }),
  ratio: (field, filter) => buildRangeCondition(field, filter, { tolerance: ASPECT_TOLERANCE }),
  day: buildDayCondition,
  kind: (field, { text }) => ({ sql: buildSearchedKindSql(text), parameters: [] }),
  rating: buildRatingCondition,
};

/** A pair passes a filter if either file does, and its negation if neither does. */
function buildSingleCondition(filter) {
  const field = QUERY_FIELDS[filter.field];
  const condition = buildPairCondition(CONDITION_BUILDERS[field.filterType](field, filter));
  return filter.isNegated ? { ...condition, sql: `NOT ${condition.sql}` } : condition;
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

/** Matches all files of the tiles of `scope` that pass `filterGroups`. */
export function buildSearchCondition(scope, filterGroups = []) {
  const fileCondition = buildScopeCondition(scope);
  if (fileCondition.sql === MATCH_ALL.sql && filterGroups.length === 0) {
    return MATCH_ALL;
  }
  // The files of a pair are in one directory, so only these scopes can hold a part of one.
  const canSplitPairs = scope.type === 'tag' || scope.type === 'rows';
  return joinConditions('AND', [
    canSplitPairs ? buildPairCondition(fileCondition) : fileCondition,
    buildGroupsCondition(filterGroups),
  ]);
}
