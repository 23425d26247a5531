import fs from 'node:fs';
import path from 'node:path';

const WRITES_PATH = 'modules/scoped-storage/ios/Writes.swift';
const RESIZER_PATCH_PATH = 'patches/@bam.tech+react-native-image-resizer+3.0.11.patch';
const CLIPBOARD_PATCH_PATH = 'patches/@react-native-clipboard+clipboard+1.17.1.patch';
const DRAG_PATCH_PATH = 'patches/expo-drag-drop-content-view+0.9.0.patch';

function containsCode(filePath, pattern) {
  const hostPath = path.resolve(__dirname, '../../..', filePath);
  return fs.existsSync(hostPath) && pattern.test(fs.readFileSync(hostPath, 'utf8'));
}

/**
 * Whether each fix is in the native source, which no test here can run. Without a fix, a double has
 * the defect that the phone would have, so a test fails when an edit or an upgrade drops it.
 */
export const NATIVE_FIXES = {
  trashesAfterCoordination: !containsCode(WRITES_PATH, /coordinateWrite\(.*\{[^}]*\.trashItem\(/),
  unlocksCopies: containsCode(WRITES_PATH, /try unlockFile\(writeUrl\)/),
  decodesFromUrl: containsCode(RESIZER_PATCH_PATH, /^\+.*CGImageSourceCreateWithURL/m),
  decodesToSrgb: containsCode(RESIZER_PATCH_PATH, /^\+.*inPreferredColorSpace.*SRGB/m),
  scalesWithLanczos: containsCode(
    RESIZER_PATCH_PATH,
    /LanczosScaler\.writeScaledPixels.*vImageScale_ARGB8888/s,
  ),
  pastesOriginalBytes: containsCode(CLIPBOARD_PATCH_PATH, /^\+.*openInputStream\(pasteUri\)/m),
  dropsTextAsString: containsCode(DRAG_PATCH_PATH, /^\+.*\.text\?\.toString\(\)/m),
};
