/** Returns the text of a Google Takeout sidecar. `takenAt` is in UTC. */
export function buildTakeoutSidecar({ takenAt = '2015-06-20T12:00:00', ...fields } = {}) {
  const timestamp = String(Date.parse(`${takenAt}Z`) / 1000);
  return JSON.stringify({ photoTakenTime: { timestamp }, ...fields });
}

/** Returns an MPEG transport stream, which no stand-in decodes. Its payload is `fillByte`. */
export function buildCamcorderClip(fillByte = 0) {
  const packet = Buffer.concat([Buffer.from([0x47]), Buffer.alloc(187, fillByte)]);
  return Buffer.concat(Array(8).fill(packet));
}
