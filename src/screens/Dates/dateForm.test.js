import { parseDateFields, parseShiftFields, toDateFields } from './dateForm';

const toFields = ([year = '', month = '', day = '', time = '']) => ({ year, month, day, time });

test.each([
  [[], { date: undefined }],
  [['1965'], { date: '1965' }],
  [['1965', '07'], { date: '1965-07' }],
  [['1965', '07', '4'], { date: '1965-07-04' }],
  [['1965', '07', '4', '1822'], { date: '1965-07-04T18:22:00' }],
  [['1965', '07', '4', '930'], { date: '1965-07-04T09:30:00' }],
  [['1965', '07', '4', '12:05 am'], { date: '1965-07-04T00:05:00' }],
  [['65'], { invalidPart: 'year' }],
  [['1965', '', '4'], { invalidPart: 'month' }],
  [['1965', '02', '29'], { invalidPart: 'day' }],
  [['1965', '07', '', '18:22'], { invalidPart: 'day' }],
  [['1965', '07', '4', '25:00'], { invalidPart: 'time' }],
])('reads the fields %j as %j', (texts, expectedResult) => {
  expect(parseDateFields(toFields(texts))).toEqual(expectedResult);
});

test.each(['1965', '1965-07', '1965-07-04T18:22:00', '1965-07-04T00:00:41'])(
  'reads the fields of %s back',
  (date) => {
    expect(parseDateFields(toDateFields(date))).toEqual({ date });
  },
);

test.each([
  [{ hours: '2', minutes: '30' }, { amount: { hours: -2, minutes: -30 } }],
  [{ hours: '0' }, {}],
  [{ days: '1.5' }, { invalidPart: 'amount' }],
])('reads the earlier shift %j as %j', (texts, expectedResult) => {
  const fields = { direction: 'earlier', years: '', days: '', hours: '', minutes: '', ...texts };

  expect(parseShiftFields(fields)).toEqual(expectedResult);
});
