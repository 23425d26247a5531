import fs from 'node:fs';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import { buildImage } from '@dev/testing/buildImage';
import { launchDuplicates } from '@dev/testing/launchDuplicates';
import { formatReportLines } from './report';

const parseRows = (text) => Papa.parse(text, { delimiter: ',', skipEmptyLines: true }).data;

function formatPath(sourceName, path) {
  const member = { path, sizeBytes: 1, width: null, height: null, isMarked: true };
  const options = { level: 'exact', getSourceName: () => sourceName };
  return parseRows(formatReportLines([{ uuid: 'id', members: [member] }], options));
}

test('shares a UTF-8 file with the seven columns and a row for each member', async () => {
  const image = await buildImage();
  const files = { 'Köln.jpg': image, 'a, "b"\nc/😀.jpg': image };
  const { device, duplicates, findGroups } = await launchDuplicates(files);
  await findGroups('exact');
  const [{ id }] = await duplicates.getAllGroups();
  const size = String(image.length);

  await duplicates.shareReport(await duplicates.buildReport());

  expect(parseRows(fs.readFileSync(device.state.sharedItems[0].hostPaths[0], 'utf8'))).toEqual([
    ['group_id', 'level', 'path', 'size_bytes', 'width', 'height', 'marked'],
    [id, 'exact', 'Photos/Köln.jpg', size, '96', '64', 'false'],
    [id, 'exact', 'Photos/a, "b"\nc/😀.jpg', size, '96', '64', 'true'],
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(1)', '=1\n+1'])('keeps a path under %j as text', (name) => {
  expect(formatPath(name, 'a.jpg')[0][2]).toBe(`'${name}/a.jpg`);
});

test('writes seven fields that parse back to any path', () => {
  const text = fc.string({ unit: fc.constantFrom(...',"\n\r ;=aé😀') });

  fc.assert(
    fc.property(text, (path) => {
      expect(formatPath('Photos', path)).toEqual([
        ['id', 'exact', `Photos/${path}`, '1', '', '', 'true'],
      ]);
    }),
    { seed: 1 },
  );
});
