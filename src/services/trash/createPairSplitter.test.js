import { createTagRepository } from '@/database/tagRepository';
import { launchTrash } from '@dev/testing/launchTrash';

test('finds the parts of the pairs that are selected whole', async () => {
  const { addLibrary, trash } = await launchTrash();
  const library = await addLibrary(['a.jpg', 'a.nef', 'b.jpg', 'b.nef', 'c.nef', 'd.jpg']);

  const parts = await trash.findPairParts(
    await library.getRowIds('a.jpg', 'a.nef', 'b.nef', 'c.nef', 'd.jpg'),
  );

  expect(parts).toEqual([
    { name: 'raw', rowIds: await library.getRowIds('a.nef') },
    { name: 'jpeg', rowIds: await library.getRowIds('a.jpg') },
  ]);
});

test('leaves the tags of a deleted half on the other', async () => {
  const { addLibrary, operations, runAndSettle, services, trash } = await launchTrash();
  const library = await addLibrary(['a.jpg', 'a.nef']);
  await createTagRepository(services.database).addTag(await library.getRowIds('a.jpg'), 'Print');
  const plan = await operations.planDelete(await library.getRowIds('a.jpg'));

  await trash.preservePairData(plan);
  await runAndSettle(plan);

  expect((await library.findFile('a.nef')).tags).toEqual(['Print']);
});
