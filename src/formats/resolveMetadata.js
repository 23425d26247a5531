import { applySidecar } from './sidecar';

export function resolveMetadata({ metadata, xmpBytes }) {
  return xmpBytes ? applySidecar(metadata, xmpBytes) : metadata;
}
