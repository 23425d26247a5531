// The words of a prompt that have a meaning, in English, German, Spanish and Russian. All four
// apply whatever the app's language. Names are separated by commas; case and accents are ignored.

import { foldSearchText } from '@/core/searchText';

const MONTH_NAMES = [
  'january, jan, januar, jänner, enero, январь, января, январе',
  'february, feb, februar, febrero, февраль, февраля, феврале',
  'march, märz, maerz, marzo, март, марта, марте',
  'april, apr, abril, апрель, апреля, апреле',
  'may, mai, mayo, май, мая, мае',
  'june, jun, juni, junio, июнь, июня, июне',
  'july, jul, juli, julio, июль, июля, июле',
  'august, aug, agosto, август, августа, августе',
  'september, sep, sept, septiembre, setiembre, сентябрь, сентября, сентябре',
  'october, oct, oktober, okt, octubre, октябрь, октября, октябре',
  'november, nov, noviembre, ноябрь, ноября, ноябре',
  'december, dec, dezember, dez, diciembre, dic, декабрь, декабря, декабре',
];

const SEASON_NAMES = {
  spring: 'spring, frühling, fruehling, frühjahr, primavera, весна, весной, весны, весну',
  summer: 'summer, sommer, verano, лето, летом, лета',
  autumn: 'autumn, fall, herbst, otoño, осень, осенью, осени',
  winter: 'winter, invierno, зима, зимой, зимы, зиму',
};

/** The meteorological seasons of the northern hemisphere. */
export const MONTHS_BY_SEASON = {
  spring: [3, 4, 5],
  summer: [6, 7, 8],
  autumn: [9, 10, 11],
  winter: [12, 1, 2],
};

const inflect = (endings) => (stem) => endings.map((ending) => stem + ending).join(', ');
const inflectGerman = inflect(['', 'e', 'em', 'en', 'er', 'es']);
const inflectSpanish = inflect(['o', 'a', 'os', 'as']);
const inflectRussian = inflect('ый ий ой ая яя ое ее ые ие ого ом ую ых'.split(' '));

const COLOR_NAMES = {
  red: ['red', inflectGerman('rot'), inflectSpanish('roj'), inflectRussian('красн')],
  orange: [inflectGerman('orange'), 'naranja, naranjas', inflectRussian('оранжев')],
  yellow: ['yellow', inflectGerman('gelb'), inflectSpanish('amarill'), inflectRussian('жёлт')],
  lime: ['lime, limette, hellgrün, lima, verde lima', inflectRussian('салатов')],
  green: ['green, gruen, verde, verdes', inflectGerman('grün'), inflectRussian('зелён')],
  mint: ['mint, mintgrün, minze, menta, verde menta', inflectRussian('мятн')],
  cyan: ['turquoise, cyan, teal, turquesa', inflectGerman('türkis'), inflectRussian('бирюзов')],
  azure: ['sky blue, azure, himmelblau, hellblau, celeste, azul cielo', inflectRussian('голуб')],
  blue: ['blue, azul, azules', inflectGerman('blau'), inflectRussian('син')],
  violet: [
    'violet, purple, lila, violeta, púrpura',
    inflectGerman('violett'),
    inflectSpanish('morad'),
    inflectRussian('фиолетов'),
  ],
  magenta: ['magenta', inflectRussian('пурпурн')],
  pink: ['rose, rosa', inflectGerman('pink'), inflectSpanish('rosad'), inflectRussian('розов')],
  brown: ['brown, marrón, marrones', inflectGerman('braun'), inflectRussian('коричнев')],
  black: ['black', inflectGerman('schwarz'), inflectSpanish('negr'), inflectRussian('чёрн')],
  white: ['white', inflectGerman('weiß'), inflectSpanish('blanc'), inflectRussian('бел')],
  gray: ['gray, grey, gris, grises', inflectGerman('grau'), inflectRussian('сер')],
  monochrome: [
    'black and white, black-and-white, b&w, monochrome, schwarzweiß, schwarz-weiß, schwarz weiß',
    'blanco y negro',
    inflectRussian('чёрно-бел'),
  ],
};

const KIND_NAMES = {
  video: 'video, videos, movie, movies, видео',
  raw: 'raw, raws',
  screenshot: `screenshot, screenshots, screen shot, bildschirmfoto, bildschirmfotos, captura,
    capturas, captura de pantalla, capturas de pantalla, скриншот, скриншоты, снимок экрана,
    снимки экрана`,
  panorama: 'panorama, panoramas, pano, panoramen, panorámica, panorámicas, панорама, панорамы',
  hdr: 'hdr',
};

/** Articles, prepositions and the words for "photo". */
const FILLER_NAMES = `a, an, the, of, on, in, at, to, by, from, with, and, for, my, our, all, show, me,
  photo, photos, picture, pictures, pic, pics, image, images, taken,
  der, die, das, den, dem, des, ein, eine, einem, einer, von, vom, im, am, aus, auf, mit, und, bei,
  mein, meine, alle, foto, fotos, bild, bilder,
  el, la, los, las, un, una, de, del, en, al, con, y, mi, mis, imagen, imágenes,
  в, во, на, с, со, из, у, и, за, по, мои, все, г, год, года, году, фото, фотографии, снимки`;

const splitNames = (names) => [names].flat().join().split(/,\s*/).map(foldSearchText);

function listMeanings(type, namesByValue) {
  return namesByValue.flatMap(([value, names]) =>
    splitNames(names).map((name) => [name, { type, value }]),
  );
}

/** Maps a folded name to `{ type, value }`, where `type` is month, season, color or kind. */
export const MEANINGS_BY_NAME = new Map([
  ...listMeanings(
    'month',
    MONTH_NAMES.map((names, index) => [index + 1, names]),
  ),
  ...listMeanings('season', Object.entries(SEASON_NAMES)),
  ...listMeanings('color', Object.entries(COLOR_NAMES)),
  ...listMeanings('kind', Object.entries(KIND_NAMES)),
]);

export const MAX_NAME_WORD_COUNT = 3;

export const FILLER_WORDS = new Set(splitNames(FILLER_NAMES));
