import { foldText } from '@/core/text';

/** What cameras and programs write into the description and the comment of every picture. */
const BOILERPLATE_PATTERNS = [
  // OLYMPUS DIGITAL CAMERA, KODAK Digital Still Camera, SONY DSC, SAMSUNG CSC
  /^(konica minolta |\S+ )?(digital (still )?camera|camera pictures|dsc|csc)$/i,
  /^(samsung|olympus|sony|default|screenshot|applemark|binary comment|my beautiful picture)$/i,
  // <KENOX S630 / Samsung S630>, VLUU L100, M100 / Samsung L100, M100
  /^(<[^<>]*>|(vluu|kenox|digimax)\b.*)$/i,
  // EXIF_JPEG_PICTURE, Exif_JPEG_420, oplus_32
  /^(exif[_ ]\S+|oplus_\d+|oppo_\d+)$/i,
  // DCIM\100MEDIA\DJI_0001.JPG
  /^dcim[\\/]\S*$/i,
  // The shooting modes of Huawei phones.
  /^(bmd|bsh|bst|bt[frmy]\w*|cof|dav|dig|edf|fbt|hdr(pl)?|mde|nfd|nor|oz\w{3}|ptr|qrf|rbt|rhdr|sdr\w*|smart)$/,
  /^(created with (the )?gimp|lead technologies inc|processed with vsco|creator: gd-jpeg|jpeg encoder)/i,
  // Tuning values, such as "filter: 0; fileterIntensity: 0.0; filterMask: 0;".
  /^([\w-]+ ?[:=] ?(-?[\d.]*|null|true|false)[;,\s]+){3}/,
  /^([\w-]+[:=][^\s;,]*;\s*){3}/,
  // Binary data, or no letter or digit.
  /[\x01-\x08\x0e-\x1f]|^[\s!-/:-@[-`{-~]*$|^0+$/,
];

/** Returns whether `text` was written by `camera` or by a program, and not by a person. */
export function isBoilerplate(text, camera) {
  const namesCamera = ` ${foldText(camera ?? '')} `.includes(` ${foldText(text)} `);
  return namesCamera || BOILERPLATE_PATTERNS.some((pattern) => pattern.test(text));
}
