import uuid from 'react-native-uuid';
import { encodeText } from './samples';

/**
 * Returns what a case works with: the ports, `access` of the picked directory, `rootUri` of a new
 * directory in `parentUri`, and `appUri` of a new directory in `appParentUri`.
 */
export async function createCaseContext({ ports, access, parentUri, appParentUri }) {
  const { fileSystem, appStorage } = ports;
  const directoryName = uuid.v4();
  const { uri: rootUri } = await fileSystem.makeDirectory(parentUri, directoryName);
  const appUri = `${appParentUri}/${directoryName}`;
  await appStorage.makeDirectory(appUri);

  /** `content` is text or bytes. Resolves with the file's entry. */
  async function createFile(name, content, directoryUri = rootUri) {
    const temporaryUri = `${appParentUri}/${uuid.v4()}`;
    await appStorage.writeFile(
      temporaryUri,
      typeof content === 'string' ? encodeText(content) : content,
    );
    return fileSystem.copyFile(temporaryUri, directoryUri, name);
  }

  async function listNames(directoryUri = rootUri) {
    return (await fileSystem.listDirectory(directoryUri)).map(({ name }) => name).sort();
  }

  return { ...ports, ports, access, rootUri, appUri, createFile, listNames };
}
