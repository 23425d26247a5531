import { STRAIGHT_QUOTES_BY_VARIANT, straightenQuotes } from '@/core/quotes';
import { foldText } from '@/core/text';
import { joinConditions } from './sql';

export const MATCH_ALL = { sql: 'TRUE', parameters: [] };

/** Cameras crop a few pixels, so a "3:2" photo of 6016×4016 has the aspect 1.498. */
const ASPECT_TOLERANCE = 0.005;

const TEXT_COLUMNS = {
  camera: 'files.folded_camera',
  lens: 'files.folded_lens',
  caption: 'files.folded_caption',
  name: 'files.folded_name',
  directory: 'files.folded_directory_path',
  keyword: 'folded_keyword',
  tag: 'folded_tag',
};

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
  // The replacements rule out an index, so only a text with quotes pays for them.
  const valueSql = /['"]/.test(searchedText) ? buildStraightenedSql(columnName) : columnName;
  return {
    sql: isExact ? `${valueSql} = ?` : `instr(${valueSql}, ?) > 0`,
    parameters: [searchedText],
  };
}

export function buildTextCondition(filter) {
  const { sql: comparison, parameters } = buildTextComparison(TEXT_COLUMNS[filter.field], filter);
  const subqueries = {
    keyword: `files.row_id IN (SELECT row_id FROM file_keywords WHERE ${comparison})`,
    tag: `files.row_id IN (SELECT row_id FROM file_tags
      CROSS JOIN files AS tagged USING (source_id, path) WHERE ${comparison})`,
  };
  return { sql: subqueries[filter.field] ?? comparison, parameters };
}

function buildRangeCondition(columnName, minimum, maximum) {
  return { sql: `${columnName} BETWEEN ? AND ?`, parameters: [minimum, maximum] };
}

function buildSingleCondition(filter) {
  const { field, minimum, maximum } = filter;
  switch (field) {
    case 'iso':
      return buildRangeCondition('files.iso', minimum ?? 0, maximum ?? Number.MAX_SAFE_INTEGER);
    case 'aspect':
      return buildRangeCondition(
        'files.aspect',
        (minimum ?? 0) * (1 - ASPECT_TOLERANCE),
        (maximum ?? Number.MAX_SAFE_INTEGER) * (1 + ASPECT_TOLERANCE),
      );
    case 'date':
      // A file without a date has the display_date '', which sorts before "0000".
      return buildRangeCondition(
        'files.display_date',
        minimum ?? '0000',
        `${maximum ?? '9999-12-31'}T24`,
      );
    default:
      return buildTextCondition(filter);
  }
}

/** Matches the files that pass every filter of at least one of `groups`, or all without groups. */
export function buildGroupsCondition(groups) {
  if (groups.length === 0) {
    return MATCH_ALL;
  }
  return joinConditions(
    'OR',
    groups.map((filters) => joinConditions('AND', filters.map(buildSingleCondition))),
  );
}
