// Runs on the Hermes VM and on Node, so it imports no Node module.

import { planLocationRemoval } from '@/formats/location/planLocationRemoval';

/** Resolves with the plan that removes the location of each file, or with the error's code. */
export async function planRemovals(files) {
  const plans = [];
  for (const { fileName, bytes } of files) {
    const readRange = (position, length) =>
      Promise.resolve(bytes.slice(position, position + length));
    const input = { fileName, sizeBytes: bytes.length, readRange };
    plans.push(await planLocationRemoval(input).catch((error) => error.code ?? error.stack));
  }
  return plans;
}
