import { buildJpeg } from '@dev/testing/formats/buildImageFiles';
import { readFromMemory } from '@dev/testing/formats/readFromMemory';
import { buildFieldColumns, FILE_FIELDS, parseFieldValues } from './fileFields';

test('has a column for every field that the format readers return', async () => {
  const { metadata, mediaType, preview, ...facts } = await readFromMemory(buildJpeg());

  const fieldNames = FILE_FIELDS.map(({ name }) => name);

  expect(fieldNames.sort()).toEqual(Object.keys({ ...facts, ...metadata }).sort());
});

test('stores a value of 0', () => {
  expect(buildFieldColumns({ rating: 0 }).rating).toBe(0);
});

test('folds the items of a list', () => {
  expect(buildFieldColumns({ people: ['Äna', 'Ben'] })).toMatchObject({
    people: '["Äna","Ben"]',
    folded_people: 'äna\nben',
  });
});

test('keeps a flag that was never read as null', () => {
  const row = Object.fromEntries(
    FILE_FIELDS.map(({ name, type }) => [name, type === 'list' ? '[]' : null]),
  );

  expect(parseFieldValues({ ...row, isRaw: 0 })).toMatchObject({ hasMotion: null, isRaw: false });
});
