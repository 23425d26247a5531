import { joinBytes } from './formats/binary';
import { buildJpeg } from './formats/buildImageFiles';
import { buildVideo } from './formats/buildIsoMedia';
import { buildXmp } from './formats/buildMetadata';

/** Returns the text of a Google Takeout sidecar. `takenAt` is in UTC. */
export function buildTakeoutSidecar({ takenAt = '2015-06-20T12:00:00', ...fields } = {}) {
  const timestamp = String(Date.parse(`${takenAt}Z`) / 1000);
  return JSON.stringify({ photoTakenTime: { timestamp }, ...fields });
}

/** Returns an MPEG transport stream, which no stand-in decodes. */
export function buildCamcorderClip() {
  const packet = Buffer.concat([Buffer.from([0x47]), Buffer.alloc(187)]);
  return Buffer.concat(Array(8).fill(packet));
}

export async function buildMotionPhoto() {
  const video = buildVideo();
  const xmp = buildXmp({ attributes: `GCamera:MicroVideoOffset="${video.length}"` });
  return joinBytes(await buildJpeg({ xmp }), video);
}
