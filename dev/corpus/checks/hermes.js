import assert from 'node:assert/strict';
import fs from 'node:fs';
import { runOnHermes } from '../../../benchmarks/harness/runOnHermes';
import { buildJpeg } from '../../testing/formats/buildImageFiles';
import { LOCATED_FILE_BUILDERS } from '../../testing/formats/buildLocatedFiles';
import { listFormatFiles } from '../formatFiles';
import { planRemovals } from '../hermes/planRemovals';
import { readFile } from '../hermes/readFiles';

const READING_ENTRY_PATH = require.resolve('../hermes/readFiles');
const REMOVAL_ENTRY_PATH = require.resolve('../hermes/planRemovals');
/** Location removal reads a whole file, whose bytes become part of the Hermes script. */
const MAX_REMOVAL_FILE_BYTES = 100_000;
const CAPTIONS = ['48.8584, 2.2945', '1.0000, 1.0000, 1.0000', '48°51&#39;N'];

async function readOnNode({ fileName, filePath }) {
  const bytes = fs.readFileSync(filePath);
  const recording = { fileName, sizeBytes: bytes.length, bytesByRange: {} };
  async function readRange(position, length) {
    const range = new Uint8Array(bytes.subarray(position, position + length));
    recording.bytesByRange[`${position}+${length}`] = range;
    return range;
  }
  return { recording, result: await readFile({ ...recording, readRange }) };
}

async function checkReaders(formatFiles, verify) {
  const nodeRuns = await Promise.all(formatFiles.map(readOnNode));
  const recordings = nodeRuns.map(({ recording }) => recording);
  const hermesResults = runOnHermes(READING_ENTRY_PATH, 'readRecordedFiles', recordings);
  for (const [index, { recording, result }] of nodeRuns.entries()) {
    await verify(recording.fileName, () => assert.deepEqual(hermesResults[index], result));
  }
}

async function checkLocationRemoval(formatFiles, verify) {
  const files = [];
  const addFile = (fileName, bytes) => files.push({ fileName, bytes: new Uint8Array(bytes) });
  for (const { fileName, filePath } of formatFiles) {
    if (fs.statSync(filePath).size <= MAX_REMOVAL_FILE_BYTES) {
      addFile(fileName, fs.readFileSync(filePath));
    }
  }
  for (const [fileName, buildFile] of Object.entries(LOCATED_FILE_BUILDERS)) {
    addFile(fileName, await buildFile());
  }
  for (const caption of CAPTIONS) {
    addFile(`${caption}.jpg`, await buildJpeg({ xmp: Buffer.from(`<a>${caption}</a>`) }));
  }
  const hermesPlans = runOnHermes(REMOVAL_ENTRY_PATH, 'planRemovals', files);
  for (const [index, plan] of (await planRemovals(files)).entries()) {
    await verify(`location of ${files[index].fileName}`, () =>
      assert.deepEqual(hermesPlans[index], plan),
    );
  }
}

/** The format readers, the TIFF decoder and location removal work on the phone's engine as on Node. */
export async function runCheck({ corpusDirectory, verify }) {
  const formatFiles = listFormatFiles(corpusDirectory);
  await checkReaders(formatFiles, verify);
  await checkLocationRemoval(formatFiles, verify);
}
