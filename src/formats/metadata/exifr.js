import './defineUserAgent';
// The default build of exifr 7.1.3 contains a dynamic import(), which hermesc rejects.
import exifrLibrary from 'exifr/dist/full.legacy.umd.js';

export const exifr = exifrLibrary;
