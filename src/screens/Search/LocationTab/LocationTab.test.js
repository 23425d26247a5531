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

async function returnWithFilter() {
  await openLocationTab({ 'a.jpg': await buildImageAtMinute(37) });
  await pressControl('button', 'a.jpg');
  fireEvent(await screen.findByLabelText('Radius'), 'valueChange', 0);
  await pressControl('tab', 'Metadata');
  fireEvent.changeText(await screen.findByLabelText('Camera'), 'Zenit');
  await pressControl('tab', 'Location');
}

test('keeps the photo and the radius during a visit to the filters', async () => {
  await returnWithFilter();

  expect(await screen.findByText('100 m')).toBeVisible();
});

test('names the filters as the reason for an empty area', async () => {
  await returnWithFilter();

  expect(await screen.findByText(/^The filters under Metadata/)).toBeVisible();
});

test("removing a filter's chip brings the photos back", async () => {
  await returnWithFilter();

  await pressControl('button', 'Remove filter: Camera: Zenit');

  expect(await screen.findByRole('button', { name: 'Show 1 result' })).toBeVisible();
});
