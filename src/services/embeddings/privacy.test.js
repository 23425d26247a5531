import sharp from 'sharp';
import { createEmbeddingClient } from '@/adapters/embeddingService';
import { createMemoryReader } from '@/formats/byteReader';
import { readJpegSegments } from '@/formats/containers/jpegSegments';
import { buildImage } from '@dev/testing/buildImage';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { startEmbeddingServer } from '@dev/testing/embeddingServer';
import { buildVector } from '@dev/testing/insertEmbeddings';
import { launchServices } from '@dev/testing/launchServices';
import { removeJpegMetadata } from './removeJpegMetadata';

const PRIVATE_WORD = 'Confidential';
const EXIF = {
  IFD0: { Make: PRIVATE_WORD, ImageDescription: PRIVATE_WORD },
  IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
};

/** Indexes one photo with the real client as the port, and returns what the server receives. */
async function indexPrivatePhoto() {
  const { url, requests } = await startEmbeddingServer((response) =>
    response.end(JSON.stringify({ data: [{ embedding: Array.from(buildVector(1)) }] })),
  );
  const device = createTestDevice();
  device.ports.embeddingService = createEmbeddingClient({ url, modelName: 'clip' });
  const { services, addSource } = await launchServices(device);
  const image = await buildImage({ width: 900, height: 600, exif: EXIF });
  const files = { [`${PRIVATE_WORD}/${PRIVATE_WORD}.jpg`]: image };
  await addSource({ name: PRIVATE_WORD, files });
  await services.embeddings.waitUntilIdle();
  return { device, services, requests };
}

async function enableAiSearch(services) {
  await services.settings.updateSettings({ aiEnabled: true });
  await services.embeddings.waitUntilIdle();
}

const getSentJpeg = ({ body }) => Buffer.from(body.input[0].split(',')[1], 'base64');

async function getMetadataMarkers(jpegBytes) {
  const { segments } = await readJpegSegments(createMemoryReader(jpegBytes));
  return segments.map((segment) => segment.marker).filter((marker) => marker > 0xe0);
}

test('sends nothing during indexing while AI search is off', async () => {
  const { requests } = await indexPrivatePhoto();

  expect(requests).toEqual([]);
});

test('refuses to send a prompt while AI search is off', async () => {
  const { services, requests } = await indexPrivatePhoto();

  await expect(services.embeddings.embedText('dog')).rejects.toMatchObject({ code: 'AI_DISABLED' });
  expect(requests).toEqual([]);
});

test('sends no path, name or metadata text with a photo', async () => {
  const { services, requests } = await indexPrivatePhoto();

  await enableAiSearch(services);

  expect(requests).toHaveLength(1);
  expect(Object.keys(requests[0].body)).toEqual(['model', 'input', 'modality', 'encoding_format']);
  expect(JSON.stringify(requests)).not.toContain(PRIVATE_WORD);
  expect(getSentJpeg(requests[0]).includes(PRIVATE_WORD)).toBe(false);
});

test('sends a 224-pixel JPEG', async () => {
  const { services, requests } = await indexPrivatePhoto();

  await enableAiSearch(services);

  expect(await sharp(getSentJpeg(requests[0])).metadata()).toMatchObject({
    format: 'jpeg',
    width: 224,
    height: 149,
  });
});

test('sends no metadata segment even if the encoder writes one', async () => {
  const { device, services, requests } = await indexPrivatePhoto();
  const encodedImage = await buildImage({ exif: EXIF });
  device.injectFault({
    matches: (call) => call.methodName === 'readFile',
    effect: 'return',
    result: encodedImage,
  });

  await enableAiSearch(services);

  expect(await getMetadataMarkers(encodedImage)).not.toEqual([]);
  expect(await getMetadataMarkers(getSentJpeg(requests[0]))).toEqual([]);
});

test('keeps the pixels when it removes metadata', async () => {
  const image = await buildImage({ exif: EXIF });

  const pixels = await sharp(removeJpegMetadata(image)).raw().toBuffer();

  expect(pixels.equals(await sharp(image).raw().toBuffer())).toBe(true);
});

test('turns AI search off when a new build names another host', async () => {
  const { device, services } = await indexPrivatePhoto();
  await enableAiSearch(services);
  device.ports.embeddingService.endpoint = { host: 'other.example', modelName: 'clip' };

  const restarted = await launchServices(device);

  expect(restarted.services.settings.getSettings().aiEnabled).toBe(false);
});
