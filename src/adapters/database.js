import { Semaphore } from 'async-mutex';
import { getAppDirectories } from './appDirectories';
import { withErrorCodes } from './codedErrors';

const SHARED_PRAGMAS = [
  'PRAGMA busy_timeout = 5000',
  // Android has no directory where SQLite could put the temporary files of a large sort.
  'PRAGMA temp_store = MEMORY',
];

const WRITER_PRAGMAS = [
  // On iOS a plain fsync leaves the data in the drive's cache. Other systems ignore this.
  'PRAGMA fullfsync = ON',
  'PRAGMA journal_mode = WAL',
  'PRAGMA foreign_keys = ON',
  'PRAGMA secure_delete = ON',
  // A power cut may cost the index its last batches, but never the record of a file operation.
  'PRAGMA main.synchronous = NORMAL',
  'PRAGMA user.synchronous = FULL',
];

const READER_PRAGMAS = ['PRAGMA query_only = ON'];

// The log is first: one that remained alone would be applied to the next database of that name.
const FILE_SUFFIXES = ['-wal', '-shm', ''];

const MAX_CONCURRENT_CALL_COUNT = 1_000_000;

/** Matches SQLite's own messages for SQLITE_CORRUPT, SQLITE_NOTADB and SQLITE_FULL. */
function getErrorCode({ message }) {
  if (/image is malformed|malformed database schema|is not a database|file format/.test(message)) {
    return 'DATABASE_DAMAGED';
  }
  return /database or disk is full/.test(message) ? 'NO_SPACE' : 'DATABASE_ERROR';
}

function convertBlobs(row) {
  for (const columnName in row) {
    if (row[columnName] instanceof ArrayBuffer) {
      row[columnName] = new Uint8Array(row[columnName]);
    }
  }
  return row;
}

/** Each op-sqlite connection has one worker thread, so reads do not queue behind a long batch. */
export function createSqliteDatabase({ sqlite, nativeFs, indexPath, userPath }) {
  const indexFilePath = `${indexPath}/index.sqlite`;
  const userFilePath = `${userPath}/user.sqlite`;
  const connections = { writer: null, reader: null };
  const semaphore = new Semaphore(MAX_CONCURRENT_CALL_COUNT);

  const withSharedLock =
    (method) =>
    (...parameters) =>
      semaphore.runExclusive(() => method(...parameters));

  /** Closing a connection interrupts its statements, so such a method waits for all others. */
  const withExclusiveLock = (method) => () =>
    semaphore.runExclusive(method, MAX_CONCURRENT_CALL_COUNT);

  async function openConnection(role, pragmas) {
    const connection = sqlite.open({ name: 'index.sqlite', location: indexPath });
    connections[role] = connection;
    await connection.execute('ATTACH DATABASE ? AS user', [userFilePath]);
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

  /** SQLite refuses a file that is shorter than its header says, unless writable_schema is on. */
  async function openForRecovery() {
    close();
    connections.reader = sqlite.open({ name: 'index.sqlite', location: indexPath });
    await connections.reader.execute('PRAGMA writable_schema = ON');
    await connections.reader.execute('ATTACH DATABASE ? AS user', [userFilePath]);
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

  async function forEachDatabaseFile(filePath, handleSuffix) {
    for (const suffix of FILE_SUFFIXES) {
      if (await nativeFs.exists(filePath + suffix)) {
        await handleSuffix(suffix);
      }
    }
  }

  function deleteDatabaseFiles(filePath) {
    return forEachDatabaseFile(filePath, (suffix) => nativeFs.unlink(filePath + suffix));
  }

  async function withClosedConnections(changeFiles) {
    close();
    try {
      await changeFiles();
    } finally {
      await open();
    }
  }

  function deleteIndex() {
    return withClosedConnections(() => deleteDatabaseFiles(indexFilePath));
  }

  /** A plain VACUUM of the index would hold all of its rows in memory (temp_store). */
  async function compact() {
    const copyPath = `${indexFilePath}.compacted`;
    await connections.writer.execute('VACUUM user');
    await connections.writer.execute('PRAGMA wal_checkpoint(TRUNCATE)');
    try {
      await deleteDatabaseFiles(copyPath);
      await connections.writer.execute('VACUUM main INTO ?', [copyPath]);
      await withClosedConnections(async () => {
        await deleteDatabaseFiles(indexFilePath);
        await nativeFs.moveFile(copyPath, indexFilePath);
      });
    } finally {
      await deleteDatabaseFiles(copyPath);
    }
  }

  /** Uses a connection of its own, so that a damaged index has no effect on the result. */
  async function isUserDataIntact() {
    await nativeFs.mkdir(userPath);
    const connection = sqlite.open({ name: 'user.sqlite', location: userPath });
    try {
      const { rows } = await connection.execute('PRAGMA quick_check(1)');
      return rows[0].quick_check === 'ok';
    } catch (error) {
      if (getErrorCode(error) === 'DATABASE_DAMAGED') {
        return false;
      }
      throw error;
    } finally {
      connection.close();
    }
  }

  function archiveUserData() {
    const archivePath = `${userPath}/damaged-${Date.now()}.sqlite`;
    return withClosedConnections(async () => {
      await deleteDatabaseFiles(indexFilePath);
      await forEachDatabaseFile(userFilePath, (suffix) =>
        nativeFs.moveFile(userFilePath + suffix, archivePath + suffix),
      );
    });
  }

  return withErrorCodes(getErrorCode, {
    query: withSharedLock(query),
    executeBatch: withSharedLock(executeBatch),
    open: withExclusiveLock(open),
    openForRecovery: withExclusiveLock(openForRecovery),
    close: withExclusiveLock(close),
    compact: withExclusiveLock(compact),
    deleteIndex: withExclusiveLock(deleteIndex),
    isUserDataIntact: withExclusiveLock(isUserDataIntact),
    archiveUserData: withExclusiveLock(archiveUserData),
  });
}

export function createDatabase({ platform, nativeFs, sqlite }) {
  return createSqliteDatabase({ sqlite, nativeFs, ...getAppDirectories({ platform, nativeFs }) });
}
