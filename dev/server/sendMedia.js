import send from 'send';
import { openImage } from '../standIns/openImage';

// A phone shows these formats, and Chromium does not.
const TRANSCODED_NAME_PATTERN = /\.(hei[cf]|hif|tiff?)$/i;

/** Answers the request of an image or video view for a stand-in URI. */
export async function sendMedia(device, uri, request, response) {
  try {
    const hostPath = device.resolveHostPath(uri);
    if (TRANSCODED_NAME_PATTERN.test(hostPath)) {
      const image = await openImage(hostPath, device.ports.imageProcessor);
      const jpegBytes = await image.jpeg().toBuffer();
      response.writeHead(200, { 'Content-Type': 'image/jpeg' }).end(jpegBytes);
    } else {
      send(request, encodeURIComponent(hostPath), { dotfiles: 'allow' }).pipe(response);
    }
  } catch (error) {
    response.writeHead(404, { 'Content-Type': 'text/plain' }).end(error.message);
  }
}
