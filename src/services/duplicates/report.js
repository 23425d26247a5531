import Papa from 'papaparse';

const COLUMN_NAMES = ['group_id', 'level', 'path', 'size_bytes', 'width', 'height', 'marked'];

// papaparse's own pattern misses a formula that contains a line break.
const FORMULA_START = /^[=+\-@\t\r]/;

const formatRows = (rows) => `${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;

export const REPORT_HEADER = formatRows([COLUMN_NAMES]);

/** Returns the CSV lines of `groups`. A path starts with the name of its source. */
export function formatReportLines(groups, { level, getSourceName }) {
  const rows = groups.flatMap(({ uuid, members }) =>
    members.map(({ sourceId, path, sizeBytes, width, height, isMarked }) => [
      uuid,
      level,
      `${getSourceName(sourceId)}/${path}`,
      sizeBytes,
      width,
      height,
      isMarked,
    ]),
  );
  return rows.length > 0 ? formatRows(rows) : '';
}
