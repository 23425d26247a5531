import { buildImage } from '@dev/testing/buildImage';
import { launchDuplicates, readGroups } from '@dev/testing/launchDuplicates';

/** Searches a.jpg, which is kept, and two copies, and then gives them the user's `values`. */
async function launchWithValues(values) {
  const image = await buildImage();
  const app = await launchDuplicates({ 'a.jpg': image, 'x/b.jpg': image, 'x/c.jpg': image });
  await app.findGroups('exact');
  for (const [path, value] of Object.entries(values)) {
    const rowIds = [await app.getRowId(path)];
    await (typeof value === 'number'
      ? app.services.ratings.setRating(rowIds, value)
      : app.services.dates.setDate(rowIds, value));
  }
  return app;
}

test.each([
  ['a rating that the kept file takes over', { 'x/b.jpg': 4 }],
  ['the date of the kept file', { 'a.jpg': '1978', 'x/b.jpg': '1978' }],
  ['a rejection', { 'a.jpg': 5, 'x/b.jpg': -1 }],
])('marks a copy with %s', async (_, values) => {
  const { services } = await launchWithValues(values);

  expect(await readGroups(services)).toMatchObject([{ marked: ['x/b.jpg', 'x/c.jpg'] }]);
});

test.each([
  ['another rating than the kept file', { 'a.jpg': 5, 'x/b.jpg': 2 }],
  ['another date than the kept file', { 'a.jpg': '1978', 'x/b.jpg': '1965-07' }],
  ['a rating, when the kept file is rejected', { 'a.jpg': -1, 'x/b.jpg': 3 }],
])('does not mark a copy with %s', async (_, values) => {
  const { services } = await launchWithValues(values);

  expect(await readGroups(services)).toEqual([
    { kept: 'a.jpg', marked: ['x/c.jpg'], unmarked: { 'x/b.jpg': 'userValues' } },
  ]);
});

test('marks neither of two copies with different dates', async () => {
  const { services } = await launchWithValues({ 'x/b.jpg': '1978', 'x/c.jpg': '1980' });

  expect(await readGroups(services)).toMatchObject([{ marked: [] }]);
});

test('lets the user mark a copy with another rating', async () => {
  const { duplicates, findMember, services } = await launchWithValues({ 'a.jpg': 5, 'x/b.jpg': 2 });

  await duplicates.setMarked(...(await findMember('x/b.jpg')), true);

  expect(await readGroups(services)).toMatchObject([{ marked: ['x/b.jpg', 'x/c.jpg'] }]);
});
