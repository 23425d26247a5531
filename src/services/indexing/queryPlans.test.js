import fs from 'node:fs';
import { buildImage, buildImages } from '@dev/testing/buildImage';
import { buildFileNames } from '@dev/testing/indexInspection';
import { indexSource } from '@dev/testing/indexSource';
import { writeFiles } from '@dev/testing/temporaryDirectory';

const DIRECTORY_COUNT = 30;
const CHANGED_COUNT = 6;
/** A step that visits every row of a table, or every row of one source. */
const UNBOUNDED_STEP_PATTERN =
  /^SCAN (files|directories|file_features|file_keywords|embeddings)\b|^SEARCH (files|directories) .*\(source_id=\?\)$/;

/** Returns the statements that `calls` ran at least CHANGED_COUNT times, with their parameters. */
function getRepeatedStatements(calls) {
  const statements = calls
    .filter(({ portName }) => portName === 'database')
    .flatMap(({ methodName, parameters }) =>
      methodName === 'query' ? [parameters] : parameters[0],
    );
  const runsBySql = new Map();
  for (const [sql, parameters] of statements) {
    runsBySql.set(sql, { parameters, runCount: (runsBySql.get(sql)?.runCount ?? 0) + 1 });
  }
  return [...runsBySql].filter(([, { runCount }]) => runCount >= CHANGED_COUNT);
}

async function findUnboundedSteps(database, statements) {
  const unboundedSteps = [];
  for (const [sql, { parameters }] of statements) {
    for (const { detail } of await database.query(`EXPLAIN QUERY PLAN ${sql}`, parameters)) {
      if (UNBOUNDED_STEP_PATTERN.test(detail)) {
        unboundedSteps.push({ sql, detail });
      }
    }
  }
  return unboundedSteps;
}

test('each statement that a rescan runs for each file or directory uses an index', async () => {
  const paths = buildFileNames(DIRECTORY_COUNT, { hasDirectories: true });
  const { services, device, volume, toHostPath, rescan } = await indexSource(paths);
  for (let index = 0; index < CHANGED_COUNT; index += 1) {
    const [deleted, renamed, edited] = [0, 1, 2].map((group) => group * CHANGED_COUNT + index);
    fs.rmSync(toHostPath(`roll${deleted}`), { recursive: true });
    fs.renameSync(toHostPath(`roll${renamed}`), toHostPath(`renamed${renamed}`));
    writeFiles(volume.directory, {
      [paths[edited]]: await buildImage({ seed: 100 + index }),
      ...(await buildImages([`new${index}/img.jpg`])),
    });
  }
  const calls = device.recordCalls();

  await rescan();

  const statements = getRepeatedStatements(calls);
  expect(statements.length).toBeGreaterThan(10);
  expect(await findUnboundedSteps(services.database, statements)).toEqual([]);
});
