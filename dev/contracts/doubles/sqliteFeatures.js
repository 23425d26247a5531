// better-sqlite3 is compiled with options that the app's op-sqlite is not.

const MATH_FUNCTION_NAMES =
  `acosh? asinh? atan[2h]? ceil(ing)? cosh? degrees exp floor ln log(2|10)?
  mod pi pow(er)? radians sinh? sqrt tanh? trunc median percentile\\w* soundex`.split(/\s+/);

const MISSING_FEATURE_PATTERN = new RegExp(
  `\\b((${MATH_FUNCTION_NAMES.join('|')})\\s*\\(|USING\\s+(fts|rtree|geopoly)|dbstat\\b)`,
  'i',
);

const LIMITED_WRITE_PATTERN = /\b(UPDATE|DELETE)\b.*\bLIMIT\b/is;

function removeParentheses(sql) {
  const outerSql = sql.replace(/\([^()]*\)/g, '');
  return outerSql === sql ? sql : removeParentheses(outerSql);
}

/** Throws for SQL that the phone's SQLite refuses. */
export function assertPhoneSql(sql) {
  const code = sql.replace(/'[^']*'/g, "''");
  if (MISSING_FEATURE_PATTERN.test(code) || LIMITED_WRITE_PATTERN.test(removeParentheses(code))) {
    throw new Error(`The phone's SQLite lacks a feature of sql ${sql}`);
  }
}
