import { MIN_HUE_SCORE } from '@/algorithms/hues';
import { foldText } from '@/core/text';
import { buildColorScore } from './colorScores';
import { FILE_FIELDS } from './fileFields';
import { buildDayCondition, buildSearchedKindSql } from './filterCondition';
import { QUERY_FIELDS } from './queryFields';
import { buildInCondition, joinConditions } from './sql';
import { buildTextMatch } from './textMatching';

const WORD_COLUMNS = [
  'folded_name',
  'folded_directory_path',
  ...FILE_FIELDS.filter((field) => field.isWordSearchable).map((field) => field.foldedColumn),
];

/** The distinct keywords and tags. They are few, so each is tested once and not for each file. */
const LABELS_CTE = `labels (label) AS MATERIALIZED (
  SELECT DISTINCT folded_keyword FROM file_keywords
  UNION SELECT DISTINCT folded_tag FROM record_tags)`;

const WHOLE_WORD_BONUS = 2;

/** A filler word only orders files that are otherwise equal. */
const FILLER_WORD_BONUS = 0.001;

/** A file that has the whole prompt as text outranks any that has its words apart. */
const PHRASE_BONUS = 100;

const toExpression = (sql) => ({ sql, parameters: [] });
const mapSql = ({ sql, parameters }, transform) => ({ sql: transform(sql), parameters });

const sumExpressions = (expressions) => ({
  sql: expressions.map(({ sql }) => `(${sql})`).join(' + '),
  parameters: expressions.flatMap(({ parameters }) => parameters),
});

const buildDatePartCondition = (position, values) =>
  buildInCondition(`CAST(substr(display_date, ${position}, 2) AS INTEGER)`, values);

function buildColorFact({ colorName }) {
  return mapSql(
    buildColorScore(colorName),
    (sql) => `iif(color_vector IS NULL, 0, max(0, ${sql}))`,
  );
}

/** Each returns an expression that is at least MIN_HUE_SCORE for a file with that fact. */
const FACT_BUILDERS = {
  dates: (fact) => buildDayCondition(QUERY_FIELDS.date, fact),
  months: ({ months }) => buildDatePartCondition(6, months),
  day: ({ day }) => buildDatePartCondition(9, [day]),
  kind: ({ kind }) => toExpression(buildSearchedKindSql(kind)),
  color: buildColorFact,
};

/** A source is the topmost directory of its files, so its name counts as a directory name. */
function buildWordsColumn(sources) {
  const branches = sources.map(() => 'WHEN ? THEN ?').join(' ');
  const sourceNameSql = sources.length > 0 ? `CASE files.source_id ${branches} END` : 'NULL';
  return {
    sql: `concat_ws(char(10), ${WORD_COLUMNS.join()}, ${sourceNameSql})`,
    parameters: sources.flatMap(({ id, name }) => [id, foldText(name)]),
  };
}

/** Matches a file that has `text` in its `words`, a keyword or a tag. It needs LABELS_CTE. */
function buildWordMatch(text, position) {
  const labelMatch = buildTextMatch('label', text, position);
  return joinConditions('OR', [
    buildTextMatch('words', text, position),
    mapSql(
      labelMatch,
      (sql) => `row_id IN (WITH matching AS (SELECT label FROM labels WHERE ${sql})
        SELECT row_id FROM file_keywords WHERE folded_keyword IN matching UNION ALL
        SELECT row_id FROM file_tags CROSS JOIN files USING (source_id, path)
        WHERE folded_tag IN matching)`,
    ),
  ]);
}

function buildCriterionMatch({ spellings, fact, factColumn }) {
  return joinConditions('OR', [
    ...(fact ? [toExpression(`${factColumn} >= ${MIN_HUE_SCORE}`)] : []),
    ...spellings.map(({ text, position }) => buildWordMatch(text, position)),
  ]);
}

/**
 * A whole word counts more than a fact, so the person April comes before the photos of that month.
 * Digits and kinds do not: "IMG_2019.jpg" says nothing about the year, and "video.jpg" is no video.
 */
function buildQuality(criteria, { phrase, fillerWords, allTermBits }) {
  const wordMatches = criteria
    .filter(({ fact }) => !['dates', 'day', 'kind'].includes(fact?.type))
    .map(({ spellings, termBit }) =>
      mapSql(
        buildWordMatch(spellings[0].text, 'wholeWord'),
        (sql) => `iif(term_bits & ${termBit}, ${WHOLE_WORD_BONUS} * ${sql}, 0)`,
      ),
    );
  const fillerMatches = fillerWords.map((word) =>
    mapSql(buildWordMatch(word, 'wholeWord'), (sql) => `${FILLER_WORD_BONUS} * ${sql}`),
  );
  const phraseMatch = mapSql(
    buildWordMatch(phrase, 'wholeWord'),
    (sql) => `iif(term_bits = ${allTermBits}, ${PHRASE_BONUS} * ${sql}, 0)`,
  );
  return sumExpressions([
    ...criteria.filter(({ fact }) => fact).map(({ factColumn }) => toExpression(factColumn)),
    ...wordMatches,
    ...fillerMatches,
    ...(phrase.includes(' ') ? [phraseMatch] : []),
  ]);
}

const listTermBits = (criteriaByTerm) => criteriaByTerm.map((_, index) => 2 ** index);

/** Gives each criterion the bit of its term and the name of the column that holds its fact. */
function numberCriteria(criteriaByTerm) {
  return criteriaByTerm.map((termCriteria, termIndex) =>
    termCriteria.map((criterion, index) => ({
      ...criterion,
      termBit: 2 ** termIndex,
      factColumn: `fact_${termIndex}_${index}`,
    })),
  );
}

/**
 * Returns a select of the files that match a term, with `words`, a column for each fact, `term_bits`
 * and, in a pair, `tile_row_id`. LIMIT -1 keeps SQLite from merging the steps, which would compute
 * `words` for each use.
 */
function buildMatchSelect({ condition, criteriaByTerm, sources }) {
  const terms = numberCriteria(criteriaByTerm);
  const columns = [
    mapSql(buildWordsColumn(sources), (sql) => `${sql} AS words`),
    ...terms
      .flat()
      .filter(({ fact }) => fact)
      .map(({ fact, factColumn }) =>
        mapSql(FACT_BUILDERS[fact.type](fact), (sql) => `${sql} AS ${factColumn}`),
      ),
  ];
  const termBits = sumExpressions(
    terms.map((termCriteria, index) =>
      mapSql(
        joinConditions('AND', termCriteria.map(buildCriterionMatch)),
        (sql) => `iif(${sql}, ${2 ** index}, 0)`,
      ),
    ),
  );
  return {
    sql: `WITH texts AS (
        SELECT row_id, display_date, ${columns.map(({ sql }) => sql).join()}
        FROM files LEFT JOIN file_features USING (row_id)
        WHERE ${condition.sql} LIMIT -1
      ), tested AS (SELECT *, ${termBits.sql} AS term_bits FROM texts LIMIT -1)
      SELECT * FROM tested LEFT JOIN pair_members USING (row_id) WHERE term_bits > 0`,
    parameters: [...columns, condition, termBits].flatMap(({ parameters }) => parameters),
  };
}

/** The terms of a tile are those of all its files. */
const buildTileBitsSql = (bits) => bits.map((bit) => `max(term_bits & ${bit})`).join(' + ');

/**
 * A request is `{ condition, criteriaByTerm, sources }`, with the result of buildCriteria for each
 * term. A group is `{ termIndexes, rowIds }`: the tiles of `condition` that match exactly those terms.
 */
export function createPromptRepository(database) {
  async function queryGroups(bits, sql, parameters) {
    const rows = await database.query(sql, parameters);
    return rows.map(({ tileBits, rowIds }) => ({
      termIndexes: [...bits.keys()].filter((index) => tileBits & bits[index]),
      rowIds: JSON.parse(rowIds),
    }));
  }

  /** Returns the groups with at least one term. Their tiles are in no order. */
  function findGroups(request) {
    const bits = listTermBits(request.criteriaByTerm);
    const matches = buildMatchSelect(request);
    // The inner step makes one row of each pair, and one of all single files with the same terms.
    return queryGroups(
      bits,
      `WITH ${LABELS_CTE}
       SELECT tile_bits AS tileBits, '[' || group_concat(tile_ids) || ']' AS rowIds FROM (
         SELECT coalesce(tile_row_id, group_concat(row_id)) AS tile_ids,
           ${buildTileBitsSql(bits)} AS tile_bits
         FROM (${matches.sql}) GROUP BY coalesce(tile_row_id, -term_bits)
       ) GROUP BY tile_bits`,
      matches.parameters,
    );
  }

  /** As findGroups, with the best and then the newest tiles first. */
  function findRankedGroups({ phrase, fillerWords, ...request }) {
    const bits = listTermBits(request.criteriaByTerm);
    const matches = buildMatchSelect(request);
    const criteria = numberCriteria(request.criteriaByTerm).flat();
    const allTermBits = 2 ** bits.length - 1;
    const quality = buildQuality(criteria, { phrase, fillerWords, allTermBits });
    return queryGroups(
      bits,
      `WITH ${LABELS_CTE}, scored AS (
         SELECT coalesce(tile_row_id, row_id) AS tile_id, display_date, term_bits,
           ${quality.sql} AS quality
         FROM (${matches.sql}) LIMIT -1
       ), tiles AS (
         SELECT tile_id, max(display_date) AS display_date, max(quality) AS quality,
           ${buildTileBitsSql(bits)} AS tile_bits
         FROM scored GROUP BY tile_id
       )
       SELECT tile_bits AS tileBits,
         json_group_array(tile_id ORDER BY quality DESC, display_date DESC, tile_id DESC) AS rowIds
       FROM tiles GROUP BY tile_bits`,
      [...quality.parameters, ...matches.parameters],
    );
  }

  return { findGroups, findRankedGroups };
}
