import { callApi, callControl } from './callApi';
import { DateTimePickerModal } from './components/DateTimePickerModal';
import { DragDropView } from './components/DragDropView';
import { Pager } from './components/Pager';
import { Video } from './components/Video';
import { showPickerDialog } from './PickerDialog';

function getDisplayUri(uri) {
  return `${window.location.origin}/api/media?uri=${encodeURIComponent(uri)}`;
}

function createRemotePort(portName, { methodNames, properties }) {
  const methods = methodNames.map((methodName) => [
    methodName,
    (...parameters) => callApi(portName, methodName, ...parameters),
  ]);
  return { ...properties, ...Object.fromEntries(methods) };
}

/** MessagePack decodes blobs as views of the response, and the port promises separate buffers. */
function copyBlobs(row) {
  for (const columnName in row) {
    if (row[columnName] instanceof Uint8Array) {
      row[columnName] = row[columnName].slice();
    }
  }
  return row;
}

/** The phone hashes in the app's process, so the 30 MB of an export do not go to the server. */
async function hashBytes(bytes) {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Asks the user what to pick, unless a test has queued the answer. */
async function pickEntry(entryType, takePick) {
  if (!(await callControl('hasQueuedPick'))) {
    await showPickerDialog(entryType);
  }
  return takePick();
}

/** Launches the app on the simulated phone and returns its ports. */
export async function createPreviewAdapters() {
  const descriptions = Object.entries(await callControl('launchApp'));
  const ports = Object.fromEntries(
    descriptions.map(([name, description]) => [name, createRemotePort(name, description)]),
  );
  const { fileSystem, appStorage, database } = ports;

  return {
    ...ports,
    fileSystem: {
      ...fileSystem,
      pickDirectory: () => pickEntry('directory', fileSystem.pickDirectory),
      pickFile: () => pickEntry('file', fileSystem.pickFile),
      getDisplayUri,
    },
    appStorage: { ...appStorage, getDisplayUri },
    database: {
      ...database,
      query: async (sql, parameters = []) => (await database.query(sql, parameters)).map(copyBlobs),
    },
    hasher: { hashBytes },
    platformComponents: { DateTimePickerModal, DragDropView, Pager, Video },
  };
}
