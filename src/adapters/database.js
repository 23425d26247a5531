import { getAppDirectories } from './appDirectories';
import { withErrorCodes } from './codedErrors';

const SHARED_PRAGMAS = [
  'PRAGMA busy_timeout = 5000',
  // Android has no directory where SQLite could put the temporary files of a large sort.
  'PRAGMA temp_store = MEMORY',
];

const WRITER_PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  'PRAGMA foreign_keys = ON',
  'PRAGMA secure_delete = ON',
  // A power cut may cost the index its last batches, but never the record of a file operation.
  'PRAGMA main.synchronous = NORMAL',
  'PRAGMA user.synchronous = FULL',
];

const READER_PRAGMAS = ['PRAGMA query_only = ON'];

function convertBlobs(row) {
  for (const columnName in row) {
    if (row[columnName] instanceof ArrayBuffer) {
      row[columnName] = new Uint8Array(row[columnName]);
    }
  }
  return row;
}

/** Each op-sqlite connection has one worker thread, so reads do not queue behind a long batch. */
export function createDatabase({ platform, nativeFs, sqlite }) {
  const { indexPath, userPath } = getAppDirectories({ platform, nativeFs });
  const connections = { writer: null, reader: null };

  async function openConnection(role, pragmas) {
    const connection = sqlite.open({ name: 'index.sqlite', location: indexPath });
    connections[role] = connection;
    await connection.execute('ATTACH DATABASE ? AS user', [`${userPath}/user.sqlite`]);
    for (const pragma of [...SHARED_PRAGMAS, ...pragmas]) {
      await connection.execute(pragma);
    }
  }

  function close() {
    for (const role of ['reader', 'writer']) {
      connections[role]?.close();
      connections[role] = null;
    }
  }

  async function open() {
    close();
    await nativeFs.mkdir(indexPath, { NSURLIsExcludedFromBackupKey: true });
    await nativeFs.mkdir(userPath);
    await openConnection('writer', WRITER_PRAGMAS);
    await openConnection('reader', READER_PRAGMAS);
  }

  async function query(sql, parameters = []) {
    const { rows } = await connections.reader.execute(sql, parameters);
    return rows.map(convertBlobs);
  }

  async function executeBatch(statements) {
    // op-sqlite 19 rejects an empty batch. It also takes a parameter list that starts with any
    // object, a blob included, for a list of lists, so every list is wrapped in one.
    if (statements.length > 0) {
      await connections.writer.executeBatch(
        statements.map(([sql, parameters = []]) => [sql, [parameters]]),
      );
    }
  }

  // op-sqlite 19 runs a whole batch as one task of the worker, so VACUUM is never inside one.
  async function compactIndex() {
    await connections.writer.execute('VACUUM main');
    await connections.writer.execute('PRAGMA wal_checkpoint(TRUNCATE)');
  }

  return withErrorCodes(() => 'DATABASE_ERROR', { open, close, query, executeBatch, compactIndex });
}
