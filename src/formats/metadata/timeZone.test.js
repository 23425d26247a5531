import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { buildJpeg } from '@dev/testing/formats/buildImageFiles';
import { buildExif } from '@dev/testing/formats/buildMetadata';

const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');
const PRINT_TAKEN_AT = `
  require('./dev/registerBabel');
  require('./dev/testing/formats/readFromMemory')
    .readFromMemory(require('node:fs').readFileSync(0))
    .then(({ metadata }) => process.stdout.write(metadata.takenAt));`;

// Jest cannot change the time zone of its own process.
test.each(['Asia/Tokyo', 'America/Los_Angeles'])(
  'reads the recorded capture time in %s',
  async (timeZone) => {
    const input = await buildJpeg({ exif: buildExif({ dateTimeOriginal: '2021:08:28 23:30:00' }) });
    const options = {
      cwd: REPOSITORY_ROOT,
      env: { ...process.env, TZ: timeZone },
      input,
      encoding: 'utf8',
    };

    const takenAt = execFileSync(process.execPath, ['-e', PRINT_TAKEN_AT], options);

    expect(takenAt).toBe('2021-08-28T23:30:00');
  },
);
