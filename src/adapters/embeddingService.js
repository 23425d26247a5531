import { fromByteArray } from 'base64-js';
import ky from 'ky';
import { z } from 'zod';
import { EMBEDDING_DIMENSION_COUNT } from '@/core/embeddingProtocol';
import { CodedError } from '@/core/errors';

const vectorSchema = z
  .array(z.number())
  .length(EMBEDDING_DIMENSION_COUNT)
  .refine((values) => {
    const norm = Math.hypot(...values);
    return norm > 0 && Number.isFinite(norm ** 2);
  }, 'The vector cannot be scaled to unit length');

const responseSchema = z.object({ data: z.array(z.object({ embedding: vectorSchema })).min(1) });

/** The HTTP client of docs/embedding-endpoint.md. `signal` aborts the headers and the body. */
export function createEmbeddingClient({ url, modelName }) {
  async function requestVector(modality, input, signal) {
    // React Native's Request drops `redirect`, so these options go to fetch itself. A redirect
    // would send the input to a host that the user has not agreed to.
    const fetchOptions = { signal, redirect: 'error', credentials: 'omit' };
    try {
      const body = await ky
        .post(url, {
          json: { model: modelName, input: [input], modality, encoding_format: 'float' },
          retry: 0,
          // The caller has the timeout, because that of ky 1 ends when the headers arrive.
          timeout: false,
          fetch: (request) => fetch(request, fetchOptions),
        })
        .json();
      return responseSchema.parse(body).data[0].embedding;
    } catch (cause) {
      const message = `The request with modality ${modality} failed: ${cause.message}`;
      throw new CodedError('EMBEDDING_UNAVAILABLE', message, { cause });
    }
  }

  return {
    endpoint: { host: new URL(url).host, modelName },
    embedText: (prompt, { signal } = {}) => requestVector('text', prompt, signal),
    embedImage: (jpegBytes, { signal } = {}) =>
      requestVector('image', `data:image/jpeg;base64,${fromByteArray(jpegBytes)}`, signal),
  };
}

/** Returns the embeddingService port for the build's `url`, which is an HTTPS URL or unset. */
export function createEmbeddingService({ url, modelName }) {
  if (!url) {
    return { endpoint: null };
  }
  if (new URL(url).protocol !== 'https:') {
    throw new RangeError(`url must use HTTPS, received ${url}`);
  }
  if (!modelName) {
    throw new RangeError(`modelName must be set together with url, received ${modelName}`);
  }
  return createEmbeddingClient({ url, modelName });
}
