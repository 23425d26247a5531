import assert from 'node:assert/strict';
import fs from 'node:fs';
import { runOnHermes } from '../../../benchmarks/harness/runOnHermes';
import { listFormatFiles } from '../formatFiles';
import { readFile } from '../hermes/readFiles';

const ENTRY_PATH = require.resolve('../hermes/readFiles');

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

/**
 * The format readers and the TIFF decoder give the same results on the phone's engine as on Node.
 */
export async function runCheck({ corpusDirectory, verify }) {
  const nodeRuns = await Promise.all(listFormatFiles(corpusDirectory).map(readOnNode));
  const recordings = nodeRuns.map(({ recording }) => recording);
  const hermesResults = runOnHermes(ENTRY_PATH, 'readRecordedFiles', recordings);
  for (const [index, { recording, result }] of nodeRuns.entries()) {
    await verify(recording.fileName, () => assert.deepEqual(hermesResults[index], result));
  }
}
