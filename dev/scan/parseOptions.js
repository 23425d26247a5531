import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { countPromptCharacters, MAX_PROMPT_LENGTH } from '@/core/embeddingProtocol';

export const LAYOUT_SORTS = ['color-strip', 'color-map', 'similarity-strip', 'similarity-map'];
const FIELD_SORTS = ['name', 'date', 'size', 'aspect', 'camera', 'lens', 'iso', 'keyword', 'tag'];
const LEVELS = ['exact', 'near', 'loose'];

export const USAGE = `Usage: npm run -s scan -- <directory>... [options]

Indexes each directory with the app's services and prints JSON. Without --write-sidecars, no file
in them is changed.

  --data-directory <directory>  Keep the index here between runs (default: temporary)
  --duplicates <level>          ${LEVELS.join(', ')}
  --csv <file>                  Write the duplicate report; needs --duplicates
  --sort <key>                  ${FIELD_SORTS.join(', ')},
                                ${LAYOUT_SORTS.join(', ')}
  --compare                     With two directories: the files of the first that the second lacks
  --share-directory <directory> Write what Share would hand over for all files
  --search <prompt>             List the results of the Text tab, best first
  --write-sidecars              Save the index's tags, ratings and dates to XMP sidecars
  --help                        Print this text`;

const OPTIONS = {
  'data-directory': { type: 'string' },
  duplicates: { type: 'string' },
  csv: { type: 'string' },
  sort: { type: 'string' },
  compare: { type: 'boolean' },
  'share-directory': { type: 'string' },
  search: { type: 'string' },
  'write-sidecars': { type: 'boolean' },
  help: { type: 'boolean' },
};

function assertChoice(optionName, value, choices) {
  if (value !== undefined && !choices.includes(value)) {
    throw new RangeError(
      `--${optionName} must be one of ${choices.join(', ')}, received "${value}"`,
    );
  }
}

function assertPrompt(prompt) {
  const characterCount = prompt === undefined ? 1 : countPromptCharacters(prompt);
  if (characterCount < 1 || characterCount > MAX_PROMPT_LENGTH) {
    throw new RangeError(
      `--search must have 1 to ${MAX_PROMPT_LENGTH} characters, received ${characterCount}`,
    );
  }
}

/** npm runs a script in the project's root and names the caller's directory in INIT_CWD. */
function resolvePath(enteredPath) {
  if (enteredPath === '') {
    throw new RangeError('A path must not be empty');
  }
  return path.resolve(process.env.INIT_CWD ?? '', enteredPath);
}

function resolveDirectory(directory) {
  if (!fs.statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new RangeError(`"${directory}" is not a directory`);
  }
  return fs.realpathSync(directory);
}

/** Resolves the links in a path whose last segments may not exist yet. */
export function resolveLinks(entryPath) {
  return fs.existsSync(entryPath)
    ? fs.realpathSync(entryPath)
    : path.join(resolveLinks(path.dirname(entryPath)), path.basename(entryPath));
}

export function assertOutside(entryPath, directories, description) {
  const parent = directories.find((directory) =>
    path.join(entryPath, path.sep).startsWith(path.join(directory, path.sep)),
  );
  if (parent !== undefined) {
    throw new RangeError(
      `${description} "${entryPath}" is within the scanned directory "${parent}"`,
    );
  }
}

function parseDataDirectory(enteredPath, directories) {
  const dataDirectory = resolveLinks(resolvePath(enteredPath));
  assertOutside(dataDirectory, directories, '--data-directory');
  return fs.existsSync(dataDirectory) ? resolveDirectory(dataDirectory) : dataDirectory;
}

function parseShareDirectory(enteredPath, directories) {
  const shareDirectory = resolveLinks(resolvePath(enteredPath));
  assertOutside(shareDirectory, directories, '--share-directory');
  return fs.existsSync(shareDirectory) ? resolveDirectory(shareDirectory) : shareDirectory;
}

function parseCsvPath(enteredPath, directories) {
  const csvPath = resolveLinks(resolvePath(enteredPath));
  resolveDirectory(path.dirname(csvPath));
  const stats = fs.statSync(csvPath, { throwIfNoEntry: false });
  if (stats?.isDirectory()) {
    throw new RangeError(`--csv must name a file, received the directory "${csvPath}"`);
  }
  if (stats && path.extname(csvPath).toLowerCase() !== '.csv') {
    assertOutside(csvPath, directories, '--csv would overwrite a file:');
  }
  return csvPath;
}

/** Returns the options of scanDirectories, or null for --help. Throws for an invalid argument. */
export function parseOptions(args) {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  if (values.help) {
    return null;
  }
  if (positionals.length === 0) {
    throw new RangeError('At least one directory is required');
  }
  assertChoice('duplicates', values.duplicates, LEVELS);
  assertChoice('sort', values.sort, [...FIELD_SORTS, ...LAYOUT_SORTS]);
  assertPrompt(values.search);
  if (values.csv !== undefined && values.duplicates === undefined) {
    throw new RangeError('--csv needs --duplicates');
  }

  const directories = [...new Set(positionals.map(resolvePath).map(resolveDirectory))];
  if (values.compare && directories.length !== 2) {
    throw new RangeError(
      `--compare needs two different directories, received ${directories.length}`,
    );
  }
  for (const directory of directories) {
    const otherDirectories = directories.filter((other) => other !== directory);
    assertOutside(directory, otherDirectories, 'Directory');
  }
  const parseOptional = (value, parse) => (value === undefined ? value : parse(value, directories));
  return {
    directories,
    dataDirectory: parseOptional(values['data-directory'], parseDataDirectory),
    csvPath: parseOptional(values.csv, parseCsvPath),
    shareDirectory: parseOptional(values['share-directory'], parseShareDirectory),
    level: values.duplicates,
    sortKey: values.sort,
    writesSidecars: values['write-sidecars'],
    comparesDirectories: values.compare,
    prompt: values.search?.trim(),
  };
}
