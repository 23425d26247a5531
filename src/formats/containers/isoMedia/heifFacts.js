import { hasSignature } from '../../bytes';
import { isHdrColorBox } from '../transferFunctions';
import { selectBox } from './boxes';

export const IMAGE_ITEM_TYPES = ['hvc1', 'av01', 'avc1', 'jpeg', 'grid'];

const AUXILIARY_TYPES = {
  gainMap: ['urn:com:apple:photo:2020:aux:hdrgainmap'],
  alpha: ['urn:mpeg:hevc:2015:auxid:1', 'urn:mpeg:mpegB:cicp:systems:auxiliary:alpha'],
  depth: ['urn:mpeg:hevc:2015:auxid:2', 'urn:mpeg:mpegB:cicp:systems:auxiliary:depth'],
};

function hasAuxiliaryImage(allProperties, auxiliaryTypes) {
  return allProperties.some(
    ({ type, payload }) =>
      type === 'auxC' && auxiliaryTypes.some((name) => hasSignature(payload, name, 4)),
  );
}

/** Tiles, thumbnails and auxiliary images are parts of another image. */
function hasFurtherImage({ items, references, primaryId }) {
  const partIds = new Set(
    references.flatMap(({ type, fromId, toIds }) => (type === 'dimg' ? toIds : fromId)),
  );
  return items.some(
    ({ id, type }) => id !== primaryId && IMAGE_ITEM_TYPES.includes(type) && !partIds.has(id),
  );
}

/** A tiled image can lack `pixi`; the decoder configuration of its tiles then has the depth. */
function getBitDepth({ properties, allProperties }) {
  const hevcDepth = selectBox(allProperties, 'hvcC')?.payload[17];
  return (
    selectBox(properties, 'pixi')?.payload[5] ??
    (hevcDepth === undefined ? null : 8 + (hevcDepth & 7))
  );
}

/** Lossless encoders store RGB, for which `colr` has matrix coefficients 0. */
function isRgbColorBox({ type, payload }) {
  return type === 'colr' && hasSignature(payload, 'nclx') && hasSignature(payload, '\0\0', 8);
}

/** `properties` are those of the primary item, and `allProperties` those of all `items`. */
export function getImageFacts({ items, references, primaryId, properties, allProperties }) {
  return {
    isHdr:
      allProperties.some(({ type, payload }) => type === 'colr' && isHdrColorBox(payload)) ||
      hasAuxiliaryImage(allProperties, AUXILIARY_TYPES.gainMap) ||
      items.some(({ type }) => type === 'tmap'),
    hasAlpha: hasAuxiliaryImage(allProperties, AUXILIARY_TYPES.alpha),
    hasDepth: hasAuxiliaryImage(allProperties, AUXILIARY_TYPES.depth),
    isAnimated: hasFurtherImage({ items, references, primaryId }),
    isLossless: properties.some(isRgbColorBox),
    bitDepth: getBitDepth({ properties, allProperties }),
  };
}
