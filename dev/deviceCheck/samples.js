import { toByteArray } from 'base64-js';
import base64ByName from './samples.json';

/** The bytes of the small media files that generateSamples.js describes. */
export const SAMPLES = Object.fromEntries(
  Object.entries(base64ByName).map(([name, text]) => [name, toByteArray(text)]),
);

export const SHA256_OF_ABC = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

export const encodeText = (text) => new TextEncoder().encode(text);
