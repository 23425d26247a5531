import { formatCameraName } from './cameraName';

test.each([
  ['NIKON CORPORATION', 'NIKON D300', 'Nikon D300'],
  ['Canon', 'Canon EOS R3', 'Canon EOS R3'],
  ['Apple', 'iPhone 15 Pro', 'Apple iPhone 15 Pro'],
  ['OLYMPUS IMAGING CORP.  ', 'E-410\0\0junk', 'Olympus E-410'],
  ['OM Digital Solutions', 'OM-1', 'OM-1'],
  ['RICOH IMAGING COMPANY, LTD.', 'PENTAX K-3 II', 'Pentax K-3 II'],
  ['EASTMAN KODAK COMPANY', 'KODAK CX7530', 'Kodak CX7530'],
  ['LG Electronics', 'LM-G710', 'LG LM-G710'],
  ['HTC', 'HTC Desire', 'HTC Desire'],
  [null, 'FinePix', 'FinePix'],
  ['SONY', undefined, 'Sony'],
  [' ', null, null],
])('names make %j with model %j as %j', (make, model, expectedName) => {
  expect(formatCameraName(make, model)).toBe(expectedName);
});
