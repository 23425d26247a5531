import { getParentPath } from '@/core/paths';
import { forEachInSlices } from '@/core/slices';
import { isCountedItem } from '../items';
import { getConflicts } from './plans';

/** Returns the first item, and the first in another directory or else the next photo's. */
function selectExamples(items) {
  const [first] = items;
  const second =
    items.find((item) => getParentPath(item.to.path) !== getParentPath(first.to.path)) ??
    items.find((item) => item.groupIndex !== first.groupIndex) ??
    items[1];
  return [first, second].filter(Boolean);
}

/** Returns what the user is told about the plan of a move or copy before it runs. */
export async function buildTransferPreview(scheduler, plan) {
  const { destination, items, undatedPath } = plan;
  const toRelativePath = ({ to }) =>
    to.path.startsWith(`${destination.path}/`)
      ? to.path.slice(destination.path.length + 1)
      : to.path;
  const newItems = [];
  const directoryPaths = new Set();
  let [presentCount, undatedCount] = [0, 0];
  await forEachInSlices(scheduler, items, (item) => {
    if (!isCountedItem(item)) {
      return;
    }
    if (item.isPresent) {
      presentCount += 1;
      return;
    }
    const directoryPath = getParentPath(toRelativePath(item));
    newItems.push(item);
    directoryPaths.add(directoryPath);
    undatedCount += directoryPath.toLowerCase() === undatedPath?.toLowerCase() ? 1 : 0;
  });
  const conflicts = getConflicts(plan);
  return {
    examplePaths: selectExamples(newItems).map(toRelativePath),
    conflictPath: conflicts.length > 0 ? toRelativePath(conflicts[0]) : null,
    conflictCount: conflicts.length,
    directoryCount: directoryPaths.size,
    presentCount,
    undatedCount,
  };
}
