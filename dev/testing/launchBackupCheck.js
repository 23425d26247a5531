import { buildFiles } from './fileOperations';
import { launchTrash } from './launchTrash';

/**
 * Launches the services with the sources `phone` and `drive`. Each record maps a path to the name
 * of its content, such as "a.jpg" or "a.xmp": equal names give equal bytes.
 */
export async function launchBackupCheck(phoneFiles, driveFiles, existingDevice) {
  const context = await launchTrash(existingDevice);
  const { backups, files } = context.services;
  const contents = await buildFiles([phoneFiles, driveFiles].flatMap(Object.values));
  const toContents = (contentNames) =>
    Object.fromEntries(Object.entries(contentNames).map(([path, name]) => [path, contents[name]]));
  const phone = await context.addLibrary(toContents(phoneFiles), { name: 'Phone' });
  const drive = await context.addLibrary(toContents(driveFiles), {
    name: 'Drive',
    kind: 'external',
  });
  const pair = { directory: phone.locate(), backup: drive.locate() };

  /** Checks the backup and resolves with the paths in the list `listName` of the result. */
  async function listPaths(listName, checkedPair = pair) {
    const { rowIds } = (await backups.checkBackup(checkedPair))[listName];
    return (await files.getFiles(rowIds)).map((file) => file.path);
  }

  return { ...context, backups, phone, drive, pair, listPaths };
}
