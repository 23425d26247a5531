import { screen } from '@testing-library/react-native';
import { holdDecodes } from '@dev/testing/assessMember';
import { buildPhoto, drawDigits, encodeJpeg } from '@dev/testing/buildImageVariants';
import { launchDuplicates } from '@dev/testing/launchDuplicates';
import { pressControl, renderApp } from '@dev/testing/renderApp';

const findButton = (name) => screen.findByRole('button', { name });

/** Starts a Near search of a.jpg and `buildFiles(photo, original)`. Returns `release()`. */
async function searchWithHeldDecodes(buildFiles) {
  const photo = await buildPhoto();
  const original = await encodeJpeg(photo);
  const files = { 'a.jpg': original, ...(await buildFiles(photo, original)) };
  const { device } = await launchDuplicates(files);
  await renderApp(device);
  await pressControl('tab', 'Duplicates');
  await pressControl('radio', 'Near');
  const { release } = holdDecodes(device);
  await pressControl('button', 'Find duplicates');
  await findButton(/^b\.jpg, Comparing/);
  return release;
}

const buildCopies = async (photo, original) => ({
  'b.jpg': await encodeJpeg(original, { width: 240, quality: 80 }),
  'c.jpg': original,
});

test('shows a copy while it is compared, and marks it afterwards', async () => {
  const release = await searchWithHeldDecodes(buildCopies);

  release();

  expect(await findButton(/^b\.jpg, Marked/)).toBeOnTheScreen();
});

test('continues the comparisons after Stop', async () => {
  const release = await searchWithHeldDecodes(buildCopies);
  await pressControl('button', 'Stop');
  await findButton(/^b\.jpg, Waiting/);
  release();

  await pressControl('button', 'Continue');

  expect(await findButton(/^b\.jpg, Marked/)).toBeOnTheScreen();
});

test('says in the confirmation that a file which is not compared stays', async () => {
  await searchWithHeldDecodes(buildCopies);

  await pressControl('button', 'Delete marked');

  expect(await screen.findByText('1 file is not compared yet, and stays.')).toBeOnTheScreen();
});

test('adds the group that the comparisons form to the open list', async () => {
  const release = await searchWithHeldDecodes(async (photo) => {
    const edit = await encodeJpeg(await drawDigits(photo, '8', { size: 16 }), { width: 400 });
    return { 'b.jpg': edit, 'c.jpg': edit };
  });

  release();

  expect(await findButton(/^c\.jpg, Marked/)).toBeOnTheScreen();
});
