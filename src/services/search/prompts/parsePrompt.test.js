import { formatPrompt, parsePrompt } from './parsePrompt';

const listValues = (prompt) =>
  parsePrompt(prompt).map(({ parts }) => parts.map(({ text, value }) => value ?? text));

test.each([
  'red boat videos from the summer of 2019',
  'Rotes boat Video im Sommer 2019',
  'rojo boat vídeos del verano de 2019',
  'красная boat видео летом 2019 года',
])('understands "%s"', (prompt) => {
  expect(listValues(prompt)).toEqual([['red'], ['boat'], ['video'], ['summer', 2019]]);
});

test.each([
  ['14. Juli 2019', [[14, 7, 2019]]],
  ['May 3rd', [[5, 3]]],
  ['room 14', [['room'], ['14']]],
  ['2018 2019', [[2018], [2019]]],
  ['2020-2018', [[['2018', '2020']]]],
  ['2019-07', [[['2019-07', '2019-07']]]],
  ['1970 - 1979', [[['1970', '1979']]]],
  ['1970s', [[['1970', '1979']]]],
  ['4.7.2019', [[['2019-07-04', '2019-07-04']]]],
  ['7/14/2019', [[['2019-07-14', '2019-07-14']]]],
  ['7/4/2019', [['7/4/2019']]],
  ['7/2019', [[['2019-07', '2019-07']]]],
  ['2019-02-30', [['2019-02-30']]],
  ['Mar 2019', [[3, 2019]]],
  ['mar azul', [['mar'], ['blue']]],
  ['июнь 2019 г.', [[6, 2019]]],
  ['cats & dogs', [['cats'], ['dogs']]],
  ['LA 2019', [['LA'], [2019]]],
  ['PHOTOS OF DEER', [['DEER']]],
  ['black and white', [['monochrome']]],
  ['capturas de pantalla', [['screenshot']]],
  ['"red square" 2019', [['red square'], [2019]]],
  ['LA trip', [['LA'], ['trip']]],
  ['the photos', [['the'], ['photos']]],
  ['Café cafe', [['cafe']]],
])('reads %s as %j', (prompt, expectedValues) => {
  expect(listValues(prompt)).toEqual(expectedValues);
});

test('a formatted prompt has the same terms', () => {
  const terms = parsePrompt('photos of "red square" in May 2019, blue');

  expect(parsePrompt(formatPrompt(terms))).toEqual(terms);
});
