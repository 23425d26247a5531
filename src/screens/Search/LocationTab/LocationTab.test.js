import { fireEvent, screen } from '@testing-library/react-native';
import { buildImage } from '@dev/testing/buildImage';
import { launchServices } from '@dev/testing/launchServices';
import { pressControl, renderApp } from '@dev/testing/renderApp';

function buildImageAtMinute(latMinute) {
  const gpsTags = {
    GPSLatitudeRef: 'N',
    GPSLatitude: `40/1 ${latMinute}/1 0/1`,
    GPSLongitudeRef: 'E',
    GPSLongitude: '14/1 30/1 0/1',
  };
  return buildImage({ seed: latMinute, exif: { IFD3: gpsTags } });
}

async function openLocationTab(files) {
  const { device, addSource } = await launchServices();
  await addSource({ files });
  await renderApp(device);
  await pressControl('tab', 'Search');
  await pressControl('tab', 'Location');
}

test('says when no photo has a location', async () => {
  await openLocationTab({ 'a.jpg': await buildImage() });

  expect(await screen.findByText('No photos with a location')).toBeVisible();
});

test('offers only photos with a location as the reference', async () => {
  await openLocationTab({ 'a.jpg': await buildImageAtMinute(37), 'b.jpg': await buildImage() });

  await screen.findByRole('button', { name: 'a.jpg' });

  expect(screen.queryByRole('button', { name: 'b.jpg' })).toBeNull();
});

test('drops a photo from the results when the radius shrinks', async () => {
  await openLocationTab({
    'a.jpg': await buildImageAtMinute(37),
    'b.jpg': await buildImageAtMinute(38),
  });
  await pressControl('button', 'a.jpg');
  await screen.findByRole('button', { name: 'Show 2 results' });

  fireEvent(screen.getByLabelText('Radius'), 'valueChange', 0);

  expect(await screen.findByRole('button', { name: 'Show 1 result' })).toBeVisible();
});
