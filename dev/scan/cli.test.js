import { execFileSync } from 'node:child_process';
import { buildImages } from '../testing/buildImage';
import { createTemporaryDirectory, writeFiles } from '../testing/temporaryDirectory';

test('the bundled command indexes a directory', async () => {
  const directory = createTemporaryDirectory();
  writeFiles(directory, await buildImages(['a.jpg']));

  const output = execFileSync(process.execPath, [require.resolve('./cli'), directory]);

  expect(JSON.parse(output).sources).toMatchObject([{ status: 'ready', indexedCount: 1 }]);
});
