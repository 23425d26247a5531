import fs from 'node:fs';
import path from 'node:path';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildImages } from './buildImage';
import { launchServices } from './launchServices';
import { pressControl, renderApp } from './renderApp';
import { SAMPLE_BACKUP_DIRECTORY } from './sampleLibrary';

export function readBackupSample(samplePath) {
  return fs.readFileSync(path.join(SAMPLE_BACKUP_DIRECTORY, samplePath));
}

/**
 * Opens the Viewer on the file `name`, among `files` sorted by name: by default a.jpg to c.jpg.
 * `arrange({ device, services, volume })` runs after indexing and before the launch.
 */
export async function launchViewer({ files, name = 'a.jpg', settings, arrange } = {}) {
  const { device, services, addSource } = await launchServices();
  const { volume } = await addSource({
    files: files ?? (await buildImages(['a.jpg', 'b.jpg', 'c.jpg'])),
  });
  const sort = { key: 'name', direction: 'ascending' };
  await services.settings.updateSettings({ sort, ...settings });
  await arrange?.({ device, services, volume });
  await renderApp(device);
  await pressControl('button', /^Photos, /);
  await pressControl('button', new RegExp(`^${name}`));
  await findViewerPhoto(name);
  return { device, services, volume };
}

/** Waits until the Viewer's current file is `name`. */
export function findViewerPhoto(name) {
  return screen.findByRole('adjustable', { name });
}

/** Finds a view among the pages, which screen readers do not see. */
export function findOnStage(testId) {
  return screen.findByTestId(testId, { includeHiddenElements: true });
}

export function queryOnStage(testId) {
  return screen.queryByTestId(testId, { includeHiddenElements: true });
}

export function waitUntilGone(testId) {
  return waitFor(() => expect(queryOnStage(testId) === null).toBe(true));
}

export function waitForProp(testId, propName, expectedValue) {
  return waitFor(() => expect(queryOnStage(testId)).toHaveProp(propName, expectedValue));
}

/** Turns the page as a screen reader does. `actionName` is increment or decrement. */
export async function adjustPage(name, actionName) {
  fireEvent(await findViewerPhoto(name), 'accessibilityAction', { nativeEvent: { actionName } });
}
