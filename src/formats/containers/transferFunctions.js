const PERCEPTUAL_QUANTIZER = 16;
const HYBRID_LOG_GAMMA = 18;

/** Returns whether an ITU-T H.273 transfer characteristics code is PQ or HLG. */
export function isHdrTransferFunction(code) {
  return code === PERCEPTUAL_QUANTIZER || code === HYBRID_LOG_GAMMA;
}
