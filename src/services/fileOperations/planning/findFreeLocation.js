import { getCopySuffix } from '../fileNames';
import { getChild, isSameLocation } from '../locations';

/** Returns the first location for `stem` in `directory` whose name no entry but `from` has. */
export async function findFreeLocation(disk, { directory, stem, extension = '', from }) {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const location = getChild(directory, stem + getCopySuffix(copyNumber) + extension);
    const names = await disk.findEquivalentNames(location);
    if (names.every((name) => from && isSameLocation(getChild(directory, name), from))) {
      return { location, isConflict: copyNumber > 1 };
    }
  }
}
