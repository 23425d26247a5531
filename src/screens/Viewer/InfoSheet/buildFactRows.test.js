import { DATE_SOURCE } from '@/formats/metadata/captureTime';
import { createFormatters } from '@/translations/formatters';
import { createI18n } from '@/translations/createI18n';
import { buildFactRows } from './buildFactRows';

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
  const facts = buildFactRows({ ...BARE_FILE, ...fields }, { t, ...createFormatters('en-GB', t) });
  return facts.find((fact) => fact.icon === icon);
}

test('shows the capture time with its own offset', () => {
  const takenAt = '2021-08-28T23:30:00';

  const fact = findFact('calendar', { displayDate: takenAt, takenAt, takenAtOffset: '-03:30' });

  expect(fact.details).toBe('23:30:00 · UTC−3:30');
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

test.each([
  ['1978', '1978'],
  ['1965-07', 'July 1965'],
  ['2019-07-14', 'Sunday, 14 July 2019'],
])('shows the date %s as "%s", without a time', (takenAt, title) => {
  const fact = findFact('calendar', { displayDate: takenAt, takenAt, takenAtSource: 'camera' });

  expect(fact).toMatchObject({ title, details: '' });
});

test.each(Object.values(DATE_SOURCE).filter((name) => name !== DATE_SOURCE.camera))(
  'says that a date is from source %s',
  (takenAtSource) => {
    const fact = findFact('calendar', { displayDate: '1978', takenAt: '1978', takenAtSource });

    expect(fact.details).toMatch(/^[a-z]+ /);
  },
);

test('shows both decimals of an aperture below 1', () => {
  expect(findFact('camera-outline', { aperture: 0.95 }).details).toBe('f/0.95');
});

test('shows an altitude just below sea level without a sign', () => {
  expect(findFact('map-marker-outline', { lat: 1, lon: 1, altitudeM: -0.2 }).details).toMatch(
    /^Altitude 0\sm$/,
  );
});

test('shows a keyword once when it also ends a hierarchical one', () => {
  const fields = { iptcKeywords: ['Heron', 'Lake'], otherKeywords: ['Birds/Heron'] };

  expect(findFact('label-outline', fields).title).toBe('Lake, Birds/Heron');
});

test('names the people in a photo', () => {
  expect(findFact('account-outline', { people: ['Rose', 'Ida'] }).title).toBe('Rose, Ida');
});

test('shows the rating -1 as rejected', () => {
  expect(findFact('close-box-outline', { tileRating: -1 }).title).toBe('Rejected');
});

test("shows the file's rating beside a different one of the user", () => {
  const fact = findFact('star-outline', { tileRating: 5, userRating: 5, rating: 2 });

  expect(fact).toMatchObject({ title: '5 stars', details: 'Your rating · in the file: 2 stars' });
});

test("shows the file's date, but not its offset, beside a corrected date", () => {
  const fact = findFact('calendar', {
    displayDate: '1978',
    correctedDate: '1978',
    takenAt: '2021-08-28T23:30:00',
    takenAtOffset: '+02:00',
  });

  expect(fact.details).toBe('set by you · in the file: 28 Aug 2021');
});

test('a tap on the date searches for its day', () => {
  const fact = findFact('calendar', { displayDate: '2021-08-28T23:30:00' });

  expect(fact.filter).toEqual({ field: 'date', minimum: '2021-08-28', maximum: '2021-08-28' });
});
