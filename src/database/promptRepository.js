import { MIN_HUE_SCORE } from '@/algorithms/hues';
import { foldText } from '@/core/text';
import { buildColorScore } from './colorScores';
import { FILE_FIELDS } from './fileFields';
import { buildDayCondition, buildSearchedKindSql } from './filterCondition';
import { TILE_ROW_ID } from './pairs';
import { QUERY_FIELDS } from './queryFields';
import { buildInCondition, joinConditions } from './sql';
import { buildTextMatch } from './textMatching';

const WORD_COLUMNS = [
  'folded_name',
  'folded_directory_path',
  ...FILE_FIELDS.filter((field) => field.isWordSearchable).map((field) => field.foldedColumn),
];

const KEYWORDS_SQL = `iif(iptc_keywords = '[]', NULL,
  (SELECT group_concat(folded_keyword, char(10)) FROM file_keywords WHERE row_id = files.row_id))`;

const TAGS_JOIN = `LEFT JOIN (
    SELECT row_id, group_concat(folded_tag, char(10)) AS folded_tags
    FROM file_tags CROSS JOIN files USING (source_id, path) GROUP BY row_id
  ) USING (row_id)`;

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
    sql: `concat_ws(char(10), ${WORD_COLUMNS.join()}, ${KEYWORDS_SQL}, folded_tags, ${sourceNameSql})`,
    parameters: sources.flatMap(({ id, name }) => [id, foldText(name)]),
  };
}

function buildCriterionMatch({ spellings, fact, factColumn }) {
  return joinConditions('OR', [
    ...(fact ? [toExpression(`${factColumn} >= ${MIN_HUE_SCORE}`)] : []),
    ...spellings.map(({ text, position }) => buildTextMatch('words', text, position)),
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
        buildTextMatch('words', spellings[0].text, 'wholeWord'),
        (sql) => `iif(term_bits & ${termBit}, ${WHOLE_WORD_BONUS} * ${sql}, 0)`,
      ),
    );
  const fillerMatches = fillerWords.map((word) =>
    mapSql(buildTextMatch('words', word, 'wholeWord'), (sql) => `${FILLER_WORD_BONUS} * ${sql}`),
  );
  const phraseMatch = mapSql(
    buildTextMatch('words', phrase, 'wholeWord'),
    (sql) => `iif(term_bits = ${allTermBits}, ${PHRASE_BONUS} * ${sql}, 0)`,
  );
  return sumExpressions([
    ...criteria.filter(({ fact }) => fact).map(({ factColumn }) => toExpression(factColumn)),
    ...wordMatches,
    ...fillerMatches,
    ...(phrase.includes(' ') ? [phraseMatch] : []),
  ]);
}

export function createPromptRepository(database) {
  /**
   * Groups the tiles of `condition` by the terms that they match, and leaves out those that match
   * none. `criteriaByTerm` has the result of buildCriteria for each term. Returns a
   * `{ termIndexes, rowIds }` for each group, with its best and then its newest files first.
   */
  async function findGroups({ condition, criteriaByTerm, phrase, fillerWords, sources }) {
    const terms = criteriaByTerm.map((termCriteria, termIndex) =>
      termCriteria.map((criterion, index) => ({
        ...criterion,
        termBit: 2 ** termIndex,
        factColumn: `fact_${termIndex}_${index}`,
      })),
    );
    const criteria = terms.flat();
    const bits = terms.map((_, index) => 2 ** index);
    const columns = [
      mapSql(buildWordsColumn(sources), (sql) => `${sql} AS words`),
      ...criteria
        .filter(({ fact }) => fact)
        .map(({ fact, factColumn }) =>
          mapSql(FACT_BUILDERS[fact.type](fact), (sql) => `${sql} AS ${factColumn}`),
        ),
    ];
    const termBits = sumExpressions(
      terms.map((termCriteria, index) =>
        mapSql(
          joinConditions('AND', termCriteria.map(buildCriterionMatch)),
          (sql) => `iif(${sql}, ${bits[index]}, 0)`,
        ),
      ),
    );
    const allTermBits = 2 ** terms.length - 1;
    const quality = buildQuality(criteria, { phrase, fillerWords, allTermBits });

    // LIMIT -1 keeps SQLite from merging the steps, which would compute `words` for each use.
    const rows = await database.query(
      `WITH texts AS (
         SELECT ${TILE_ROW_ID} AS tile_id, display_date, ${columns.map(({ sql }) => sql).join()}
         FROM files LEFT JOIN file_features USING (row_id) ${TAGS_JOIN}
         WHERE ${condition.sql} LIMIT -1
       ), tested AS (SELECT *, ${termBits.sql} AS term_bits FROM texts LIMIT -1),
       matched AS (
         SELECT tile_id, display_date, term_bits, ${quality.sql} AS quality
         FROM tested WHERE term_bits > 0 LIMIT -1
       ), tiles AS (
         SELECT tile_id, max(display_date) AS display_date, max(quality) AS quality,
           ${bits.map((bit) => `max(term_bits & ${bit})`).join(' + ')} AS tile_bits
         FROM matched GROUP BY tile_id
       )
       SELECT tile_bits AS tileBits,
         json_group_array(tile_id ORDER BY quality DESC, display_date DESC, tile_id DESC) AS rowIds
       FROM tiles GROUP BY tile_bits`,
      [...columns, condition, termBits, quality].flatMap(({ parameters }) => parameters),
    );
    return rows.map(({ tileBits, rowIds }) => ({
      termIndexes: [...bits.keys()].filter((index) => tileBits & bits[index]),
      rowIds: JSON.parse(rowIds),
    }));
  }

  return { findGroups };
}
