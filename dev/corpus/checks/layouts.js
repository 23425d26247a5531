import assert from 'node:assert/strict';
import path from 'node:path';
import { computeColorDistance } from '@/algorithms/similarity';
import { createLayoutRepository } from '@/database/layoutRepository';
import { launchServices } from '../../testing/launchServices';
import { measureAdjacentDistanceRatio } from '../../testing/measureNeighbors';

const MAX_DISTANCE_RATIO = 0.36;

export async function runCheck({ corpusDirectory, verify }) {
  const { services, addSource } = await launchServices();
  const { source } = await addSource({ copyOf: path.join(corpusDirectory, 'photos') });

  await verify('adjacent cells of the color map have similar colors', async () => {
    const request = { scope: { type: 'all' }, sortKey: 'color-map' };
    const { rowIds, columnCount } = await services.layouts.getLayout(request);
    // Empty cells come last, so the files keep their cell indexes.
    const cells = await createLayoutRepository(services.database).getLayoutFiles([...rowIds], {
      includesEmbeddings: false,
    });
    const ratio = measureAdjacentDistanceRatio(cells, columnCount, (left, right) =>
      computeColorDistance(left.colorVector, right.colorVector),
    );

    const summary = `mean adjacent L1 is ${ratio.toFixed(3)} of the mean over all pairs`;
    assert.equal(cells.length, source.fileCount);
    assert.ok(ratio <= MAX_DISTANCE_RATIO, `${summary}, expected at most ${MAX_DISTANCE_RATIO}`);
    return summary;
  });
}
