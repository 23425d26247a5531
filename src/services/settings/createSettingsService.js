import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { EVENTS } from '@/core/events';
import { parseStoredJson } from '@/core/storedJson';
import { DATE_SORT, isStorableSort } from '@/services/browsing/sorts';
import { LANGUAGE_NAMES } from '@/translations/languages';

const STORAGE_KEY = 'settings';

export const SLIDESHOW_SEC_RANGE = { minimum: 1, maximum: 30 };

const LOCATION_SCHEMA = z.object({ sourceId: z.string(), path: z.string() });

/** A stored value that is missing or invalid becomes its default, and the others stay. */
const SETTINGS_SCHEMA = z.object({
  aiEnabled: z.boolean().catch(false),
  slideshowSec: z
    .number()
    .min(SLIDESHOW_SEC_RANGE.minimum)
    .max(SLIDESHOW_SEC_RANGE.maximum)
    .catch(5),
  language: z.enum(['system', ...Object.keys(LANGUAGE_NAMES)]).catch('system'),
  duplicateDefault: z.enum(['exact', 'near', 'loose']).catch('exact'),
  // Remembered choices that have no row in Settings.
  sort: z
    .object({ key: z.string(), direction: z.enum(['ascending', 'descending']).optional() })
    .refine(isStorableSort)
    .catch(DATE_SORT),
  portraitColumnCount: z.number().int().positive().catch(4),
  gridView: z.enum(['squares', 'proofSheet']).catch('squares'),
  proofSheetColumnCount: z.number().int().positive().catch(3),
  // By source id, whether the source is ticked for a duplicate search.
  duplicateSourceChoices: z.record(z.string(), z.boolean()).catch({}),
  backupPairs: z.array(z.object({ directory: LOCATION_SCHEMA, backup: LOCATION_SCHEMA })).catch([]),
  hasSeenDragHint: z.boolean().catch(false),
  lastUsedTag: z.string().nullable().catch(null),
});

export const DEFAULT_SETTINGS = SETTINGS_SCHEMA.parse({});

export function createSettingsService({ keyValueStorage, events }) {
  const writeMutex = new Mutex();
  let settings = DEFAULT_SETTINGS;

  function publishSettings(nextSettings) {
    settings = nextSettings;
    events.emit(EVENTS.settingsChanged, settings);
  }

  async function start() {
    const storedSettings = parseStoredJson(await keyValueStorage.getItem(STORAGE_KEY));
    publishSettings(SETTINGS_SCHEMA.catch(DEFAULT_SETTINGS).parse(storedSettings));
  }

  /** Stores `changes`, then applies them, so that a failed write changes nothing. */
  function updateSettings(changes) {
    return writeMutex.runExclusive(async () => {
      const nextSettings = { ...settings, ...changes };
      await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(nextSettings));
      publishSettings(nextSettings);
    });
  }

  return { start, getSettings: () => settings, updateSettings };
}
