import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { isCancellation } from '@/core/errors';
import { parseStoredJson } from '@/core/storedJson';

const STORAGE_KEY = 'errorLog';
export const MAX_ENTRY_COUNT = 100;
const MAX_FUNCTION_COUNT = 4;

const IDENTIFIER_PATTERN = /^[\w.:-]{1,60}$/;
const STACK_FRAME_PATTERN = /^\s+at (?:async )?([\w$.]+) \(.*:\d+\)$/gm;

const ENTRIES_SCHEMA = z
  .array(
    z.object({
      time: z.number(),
      count: z.number(),
      origin: z.string(),
      codes: z.array(z.string()),
      functionNames: z.array(z.string()),
    }),
  )
  .catch([]);

/** Returns the code, or else the class name, of `error` and of each of its causes. */
function listCodes(error) {
  const code = String(error?.code ?? error?.name);
  return [
    IDENTIFIER_PATTERN.test(code) ? code : 'Error',
    ...(error?.cause ? listCodes(error.cause) : []),
  ];
}

/** A stack starts with the message, which can contain paths and line breaks. */
function listFunctionNames({ stack = '', message = '' }) {
  const frames = [...stack.replace(message, '').matchAll(STACK_FRAME_PATTERN)];
  return frames.slice(0, MAX_FUNCTION_COUNT).map(([, functionName]) => functionName);
}

const toEntryKey = ({ origin, codes, functionNames }) => [origin, codes, functionNames].join();

/** Formats entries as the lines of the report that the user can share. */
export function formatErrorLog(entries) {
  const formatEntry = ({ time, count, origin, codes, functionNames }) =>
    `${new Date(time).toISOString()} ${origin} x${count} ${codes.join(' < ')} ${functionNames.join(' ')}`;
  return entries.map(formatEntry).join('\n');
}

/**
 * The latest errors, newest first. An entry has codes and function names but no message, because
 * messages contain paths. It is in key-value storage, which works when the database does not.
 */
export function createErrorLog({ keyValueStorage }) {
  const mutex = new Mutex();

  async function readEntries() {
    return ENTRIES_SCHEMA.parse(parseStoredJson(await keyValueStorage.getItem(STORAGE_KEY)));
  }

  async function prependEntry(entry) {
    const entries = await readEntries();
    const isRepeated = entries.length > 0 && toEntryKey(entries[0]) === toEntryKey(entry);
    const count = isRepeated ? entries[0].count + 1 : 1;
    const nextEntries = [{ ...entry, count }, ...entries.slice(isRepeated ? 1 : 0)];
    await keyValueStorage.setItem(
      STORAGE_KEY,
      JSON.stringify(nextEntries.slice(0, MAX_ENTRY_COUNT)),
    );
  }

  /**
   * `origin` is launch, screen, query, action or uncaught. It never rejects: the report of a
   * failure to write the log would be written to the log.
   */
  async function recordError(origin, error) {
    if (isCancellation(error)) {
      return;
    }
    const entry = {
      time: Date.now(),
      origin,
      codes: listCodes(error),
      functionNames: listFunctionNames(error),
    };
    await Promise.allSettled([mutex.runExclusive(() => prependEntry(entry))]);
  }

  return {
    recordError,
    getEntries: () => mutex.runExclusive(readEntries),
    deleteEntries: () => mutex.runExclusive(() => keyValueStorage.removeItem(STORAGE_KEY)),
  };
}
