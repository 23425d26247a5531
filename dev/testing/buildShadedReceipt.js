import sharp from 'sharp';
import { drawDigits } from './buildImageVariants';

/** Returns a photographed receipt: paper that darkens towards a corner, with a logo and four lines. */
export async function buildShadedReceipt() {
  const svg = `<svg width="400" height="600" viewBox="0 0 40 60">
    <linearGradient id="shade" x2="1" y2="1"><stop stop-color="#f2eee0"/><stop offset="1" stop-color="#8a8474"/></linearGradient>
    <rect width="40" height="60" fill="url(#shade)"/><rect x="4" y="4" width="15" height="7" fill="#135"/>
    <circle cx="22" cy="20" r="5" fill="#2a6"/><rect x="22" y="52" width="15" height="6" fill="#135"/>
  </svg>`;
  let receipt = await sharp(Buffer.from(svg)).png().toBuffer();
  for (let top = 280; top < 400; top += 30) {
    receipt = await drawDigits(receipt, '8026593847'.repeat(2), { size: 9, top });
  }
  return receipt;
}
