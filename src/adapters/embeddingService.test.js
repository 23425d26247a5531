import { startEmbeddingServer } from '@dev/testing/embeddingServer';
import { createEmbeddingClient, createEmbeddingService } from './embeddingService';

const VECTOR = Array.from({ length: 512 }, (_, index) => index / 512);
const UNAVAILABLE = { code: 'EMBEDDING_UNAVAILABLE' };
const SHORT_TIMEOUT_MS = 200;

const toBody = (embedding) => JSON.stringify({ data: [{ embedding }] });
const sendVector = (response) => response.end(toBody(VECTOR));

async function connectClient(respond) {
  const { url, requests } = await startEmbeddingServer(respond);
  return { client: createEmbeddingClient({ url, modelName: 'clip' }), requests };
}

const embedWithTimeout = (client) =>
  client.embedText('dog', { signal: AbortSignal.timeout(SHORT_TIMEOUT_MS) });

describe('createEmbeddingClient', () => {
  test('resolves with the vector of the response', async () => {
    const { client } = await connectClient(sendVector);

    expect(await client.embedText('dog')).toEqual(VECTOR);
  });

  test('posts a prompt with the model and the modality', async () => {
    const { client, requests } = await connectClient(sendVector);

    await client.embedText('Hund am "Strand" 🐕');

    expect(requests).toMatchObject([
      { method: 'POST', headers: { 'content-type': 'application/json' } },
    ]);
    expect(requests[0].body).toEqual({
      model: 'clip',
      input: ['Hund am "Strand" 🐕'],
      modality: 'text',
      encoding_format: 'float',
    });
  });

  test('posts an image as a JPEG data URI', async () => {
    const { client, requests } = await connectClient(sendVector);

    await client.embedImage(Uint8Array.of(0xff, 0xd8, 0xff));

    expect(requests[0].body).toMatchObject({
      input: ['data:image/jpeg;base64,/9j/'],
      modality: 'image',
    });
  });

  test('fails at the deadline when the headers are slow', async () => {
    const { client } = await connectClient(() => {});

    await expect(embedWithTimeout(client)).rejects.toMatchObject(UNAVAILABLE);
  });

  test('fails at the deadline when the body trickles in', async () => {
    const { client } = await connectClient((response) => {
      const timer = setInterval(() => response.write(' '), SHORT_TIMEOUT_MS / 10);
      response.on('close', () => clearInterval(timer));
    });

    await expect(embedWithTimeout(client)).rejects.toMatchObject(UNAVAILABLE);
  });

  test('fails without a retry when the connection is reset', async () => {
    const { client, requests } = await connectClient((response) =>
      response.socket.resetAndDestroy(),
    );

    await expect(client.embedText('dog')).rejects.toMatchObject(UNAVAILABLE);
    expect(requests).toHaveLength(1);
  });

  test.each([400, 429, 500, 503])('fails without a retry on status %i', async (status) => {
    const { client, requests } = await connectClient((response) =>
      sendVector(response.writeHead(status, { 'Retry-After': '0' })),
    );

    await expect(client.embedText('dog')).rejects.toMatchObject(UNAVAILABLE);
    expect(requests).toHaveLength(1);
  });

  test('does not follow a redirect', async () => {
    const otherServer = await startEmbeddingServer(sendVector);
    const { client } = await connectClient((response) =>
      response.writeHead(307, { Location: otherServer.url }).end(),
    );

    await expect(client.embedText('dog')).rejects.toMatchObject(UNAVAILABLE);
    expect(otherServer.requests).toEqual([]);
  });

  test.each([
    ['511 numbers', toBody(VECTOR.slice(1))],
    ['513 numbers', toBody([...VECTOR, 1])],
    ['a null', toBody([null, ...VECTOR.slice(1)])],
    ['an infinite number', toBody(VECTOR).replace('[0,', '[1e999,')],
    ['only zeros', toBody(VECTOR.map(() => 0))],
    ['no item', '{"data":[]}'],
    ['HTML', '<html>Sign in to this network</html>'],
    ['nothing', ''],
  ])('rejects a response with %s', async (_, body) => {
    const { client } = await connectClient((response) => response.end(body));

    await expect(client.embedText('dog')).rejects.toMatchObject(UNAVAILABLE);
  });
});

describe('createEmbeddingService', () => {
  test.each([undefined, ''])('has no endpoint when the URL is %p', (url) => {
    expect(createEmbeddingService({ url, modelName: 'clip' }).endpoint).toBeNull();
  });

  test('names the host and the model of an HTTPS URL', () => {
    const url = 'https://127.0.0.1:8443/embeddings';

    expect(createEmbeddingService({ url, modelName: 'clip' }).endpoint).toEqual({
      host: '127.0.0.1:8443',
      modelName: 'clip',
    });
  });

  test('refuses an HTTP URL', () => {
    const url = 'http://127.0.0.1/embeddings';

    expect(() => createEmbeddingService({ url, modelName: 'clip' })).toThrow('url must use HTTPS');
  });

  test('refuses a URL without a model name', () => {
    const url = 'https://127.0.0.1/embeddings';

    expect(() => createEmbeddingService({ url })).toThrow('modelName must be set');
  });
});
