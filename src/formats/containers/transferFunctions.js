import { hasSignature, readUint } from '../bytes';

const PERCEPTUAL_QUANTIZER = 16;
const HYBRID_LOG_GAMMA = 18;

/** Returns whether an ITU-T H.273 transfer characteristics code is PQ or HLG. */
export function isHdrTransferFunction(code) {
  return code === PERCEPTUAL_QUANTIZER || code === HYBRID_LOG_GAMMA;
}

/** Returns whether the payload of an ISO media `colr` box names PQ or HLG. */
export function isHdrColorBox(payload) {
  return hasSignature(payload, 'ncl') && isHdrTransferFunction(readUint(payload, 6, 2));
}
