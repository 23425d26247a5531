import * as fc from 'fast-check';
import { runToCompletion } from '@/core/scheduler';
import { foldText } from '@/core/text';
import { getNumberedNames, groupTrashedNames } from './groupTrashedNames';

const STEMS = ['a', 'A', 'a-edited', 'a (2)', '.a', 'b'];
const EXTENSIONS = ['', '.jpg', '.JPG', '.nef', '.mov', '.xmp', '.jpg.xmp', '.jpg.json', '.txt'];

const namesArbitrary = fc.uniqueArray(
  fc
    .tuple(fc.constantFrom(...STEMS), fc.constantFrom(...EXTENSIONS))
    .map((parts) => parts.join('')),
  { maxLength: 20 },
);

const getGroups = (names) => runToCompletion(groupTrashedNames(names));

test('puts each name into exactly one group', () => {
  const property = fc.property(namesArbitrary, (names) => {
    const groupedNames = getGroups(names).flatMap((group) => getNumberedNames(group, 1));

    expect(groupedNames.sort()).toEqual([...names].sort());
  });

  fc.assert(property, { seed: 1 });
});

test('gives the members of a group distinct new names', () => {
  const property = fc.property(namesArbitrary, (names) => {
    for (const group of getGroups(names)) {
      const newNames = getNumberedNames(group, 3).filter((name) => name.includes(' (3)'));

      expect(new Set(newNames.map(foldText)).size).toBe(group.length);
    }
  });

  fc.assert(property, { seed: 1 });
});
