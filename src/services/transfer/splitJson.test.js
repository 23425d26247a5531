import * as fc from 'fast-check';
import { runToCompletion } from '@/core/scheduler';
import { splitJson } from './splitJson';

const splitText = (text) => runToCompletion(splitJson(new TextEncoder().encode(text), 2));

test('ignores brackets and escaped quotes in strings', () => {
  expect(splitText('{"a]":[{"b":"}\\"{\\\\"},["é"]]}')).toEqual({
    outline: '{"a]":[0,1]}',
    parts: ['{"b":"}\\"{\\\\"}', '["é"]'],
  });
});

test('the pieces hold the values of the whole text', () => {
  const entryList = fc.array(fc.dictionary(fc.string({ unit: 'grapheme' }), fc.jsonValue()));
  const property = fc.property(entryList, fc.nat(2), (entries, indentation) => {
    const text = JSON.stringify({ entries }, null, indentation);

    const { outline, parts } = splitText(text);

    const values = JSON.parse(outline).entries.map((index) => JSON.parse(parts[index]));
    expect(values).toEqual(JSON.parse(text).entries);
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

test.each([0, 1])('keeps an escape that ends a step, at alignment %i', (paddingLength) => {
  const part = JSON.stringify(['x'.repeat(paddingLength) + '"]'.repeat(2) + '"'.repeat(40_000)]);

  expect(splitText(`[[${part}]]`)).toEqual({ outline: '[[0]]', parts: [part] });
});
