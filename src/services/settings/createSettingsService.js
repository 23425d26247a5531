import { Mutex } from 'async-mutex';
import { EVENTS } from '@/core/events';

const STORAGE_KEY = 'settings';

export const SLIDESHOW_SEC_RANGE = { minimum: 1, maximum: 30 };

export const DEFAULT_SETTINGS = {
  aiEnabled: false,
  slideshowSec: 5,
  language: 'system',
  duplicateDefault: 'exact',
  // Remembered choices that have no row in Settings.
  sort: { key: 'date', direction: 'descending' },
  portraitColumnCount: 4,
  lastUsedTag: null,
};

export function createSettingsService({ keyValueStorage, events }) {
  const writeMutex = new Mutex();
  let settings = DEFAULT_SETTINGS;

  function publishSettings(nextSettings) {
    settings = nextSettings;
    events.emit(EVENTS.settingsChanged, settings);
  }

  async function start() {
    const storedSettings = JSON.parse(await keyValueStorage.getItem(STORAGE_KEY));
    publishSettings({ ...DEFAULT_SETTINGS, ...storedSettings });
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
