import fs from 'node:fs';
import path from 'node:path';

const readWholeFile = (sizeBytes) => ({ openCount: 1, byteCount: sizeBytes });

/** What each port method reads on Android, from modules/scoped-storage and the libraries' source. */
const READ_MODELS_BY_METHOD = {
  // Reads.kt and Writes.kt open one stream a call. prepareRead is empty on Android.
  readRange: (sizeBytes, [, position, length]) => ({
    openCount: 1,
    byteCount: Math.max(0, Math.min(length, sizeBytes - position)),
  }),
  hashFile: readWholeFile,
  importFile: readWholeFile,
  copyFile: readWholeFile,
  // ImageResizer.java opens a stream for the bounds, the pixels and the EXIF orientation. The few
  // bytes of the first and the last are not counted.
  resizeImage: (sizeBytes) => ({ openCount: 3, byteCount: sizeBytes }),
};

/** Returns `{ openCount, byteCount }` by file name, for the source images that `calls` read. */
export function countSourceReads(device, calls) {
  const readsByName = {};
  for (const { methodName, parameters } of calls) {
    const readModel = READ_MODELS_BY_METHOD[methodName];
    const uri = parameters[0]?.uri ?? parameters[0];
    if (readModel && !uri.startsWith('file://')) {
      const hostPath = device.resolveHostPath(uri);
      const { openCount, byteCount } = readModel(fs.statSync(hostPath).size, parameters);
      const reads = (readsByName[path.basename(hostPath)] ??= { openCount: 0, byteCount: 0 });
      reads.openCount += openCount;
      reads.byteCount += byteCount;
    }
  }
  return readsByName;
}
