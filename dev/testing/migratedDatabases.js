import fs from 'node:fs';
import { openDatabase } from '@/services/maintenance/openDatabase';

let migratedContents = null;

/**
 * Gives a new `device` the empty databases of a first launch. The migrations cost more than most
 * tests, so they run on the first device of a test file, and later devices get copies.
 */
export async function installMigratedDatabases(device) {
  const filePaths = Object.values(device.databasePaths);
  if (filePaths.some((filePath) => fs.existsSync(filePath))) {
    return;
  }
  if (migratedContents) {
    filePaths.forEach((filePath, index) => fs.writeFileSync(filePath, migratedContents[index]));
    return;
  }
  await openDatabase(device.ports);
  await device.ports.database.close();
  migratedContents = filePaths.map((filePath) => fs.readFileSync(filePath));
}
