import { parseText } from './values';

/** Brands that makers write in capitals or within a company name. */
const BRANDS = [
  ...['Canon', 'Casio', 'Fujifilm', 'Google', 'Hasselblad', 'Huawei', 'Kodak', 'Konica Minolta'],
  ...['Leica', 'Minolta', 'Motorola', 'Nikon', 'Olympus', 'Panasonic', 'Pentax', 'Ricoh'],
  ...['Samsung', 'Sanyo', 'Sigma', 'Sony Ericsson', 'Sony', 'Xiaomi'],
];
const BRAND_PATTERN = new RegExp(`\\b(${BRANDS.join('|')})\\b`, 'i');
const COMPANY_SUFFIX_PATTERN =
  /[ ,]+(co|company|corp|corporation|digital solutions|electronics|imaging|inc|ltd)\b.*$/i;

function findBrand(text) {
  const foldedBrand = BRAND_PATTERN.exec(text)?.[1].toLowerCase();
  return BRANDS.find((brand) => brand.toLowerCase() === foldedBrand);
}

function startsWithName(text, name) {
  return text.toLowerCase().startsWith(name.toLowerCase());
}

/** Returns a display name: "Nikon D300" for make "NIKON CORPORATION" and model "NIKON D300". */
export function formatCameraName(makeValue, modelValue) {
  const make = parseText(makeValue) ?? '';
  const model = parseText(modelValue) ?? '';
  // The model's own brand wins: Ricoh makes the "PENTAX K-3".
  const modelBrand = findBrand(model);
  const brand =
    modelBrand && startsWithName(model, modelBrand)
      ? modelBrand
      : (findBrand(make) ?? make.replace(COMPANY_SUFFIX_PATTERN, ''));
  const name = startsWithName(model, brand)
    ? brand + model.slice(brand.length)
    : `${brand} ${model}`;
  return name.trim().replace(/\s+/g, ' ') || null;
}
