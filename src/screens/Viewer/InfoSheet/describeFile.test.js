import { createFormatters } from '@/translations/formatters';
import { createI18n } from '@/translations/createI18n';
import { describeFile } from './describeFile';

const BARE_FILE = {
  displayDate: '',
  takenAt: null,
  camera: null,
  lat: null,
  altitudeM: null,
  iptcKeywords: [],
  ext: 'jpg',
  sizeBytes: 1000,
};

function findFact(icon, fields) {
  const t = createI18n().getFixedT('en');
  const facts = describeFile({ ...BARE_FILE, ...fields }, { t, ...createFormatters('en-GB', t) });
  return facts.find((fact) => fact.icon === icon);
}

test('shows the capture time with its own offset', () => {
  const takenAt = '2021-08-28T23:30:00';

  const fact = findFact('calendar', { displayDate: takenAt, takenAt, takenAtOffset: '-03:30' });

  expect(fact.details).toBe('23:30 · UTC−3:30');
});

test('shows the exposure as photographers write it', () => {
  const fact = findFact('camera-outline', { aperture: 5.6, exposureSec: 0.004, iso: 160 });

  expect(fact.details).toBe('f/5.6 · 1/250\u00a0s · ISO\u00a0160');
});

test('names the ratio of an upright photo', () => {
  expect(findFact('image-outline', { width: 3024, height: 4032 }).details).toBe('JPG · 3:4');
});

test('names the hemispheres of negative coordinates', () => {
  expect(findFact('map-marker-outline', { lat: -34.9, lon: -56.1645 }).title).toBe(
    '34.9° S, 56.1645° W',
  );
});

test('has no camera row for a file without camera data', () => {
  expect(findFact('camera-outline', {})).toBeUndefined();
});
