import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildImage } from '@dev/testing/buildImage';
import { createTestDevice } from '@dev/testing/createTestDevice';
import { launchServices } from '@dev/testing/launchServices';
import { pressControl, renderApp } from '@dev/testing/renderApp';
import { Button } from '@/components/atoms';

const CAMERA_EXIF = { IFD0: { Model: 'Zenit' }, IFD2: { DateTimeOriginal: '2021:08:28 23:30:00' } };

function DateTimePickerModal({ isVisible, onConfirm }) {
  return (
    isVisible && <Button title="Pick" onPress={() => onConfirm(new Date(2021, 7, 28, 0, 5))} />
  );
}

async function openSearch({ tab, fault, aiEnabled = false, hasEndpoint = true } = {}) {
  const { device, services, addSource } = await launchServices(createTestDevice({ hasEndpoint }));
  const files = {
    'red-dog.jpg': await buildImage({ color: '#ff0000', exif: CAMERA_EXIF }),
    'blue-dog.jpg': await buildImage({ color: '#0000ff' }),
  };
  await addSource({ name: 'Pets', files });
  await services.settings.updateSettings({ aiEnabled });
  await services.embeddings.waitUntilIdle();
  await renderApp(device, { platformComponents: { DateTimePickerModal } });
  if (fault) {
    device.injectFault(fault);
  }
  await pressControl('tab', 'Search');
  if (tab) {
    await pressControl('tab', tab);
  }
  return device;
}

async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function searchText(prompt) {
  await typeText('Search text', prompt);
  await pressControl('button', 'Search');
}

async function addFilter(name) {
  await pressControl('button', 'Add filter');
  await pressControl('button', name);
}

const findButton = (name) => screen.findByRole('button', { name });

describe('Text', () => {
  test('offers the year that a photo was given in the results', async () => {
    await openSearch();
    await pressControl('button', /^2021, /);
    fireEvent(await findButton('red-dog.jpg'), 'longPress');
    await pressControl('button', 'More');
    await pressControl('button', 'Change date');
    await typeText('Year', '1978');
    await pressControl('button', 'Set date');
    await screen.findByText('Changed the date of 1 photo.');

    await pressControl('button', 'Back');

    expect(await findButton(/^1978, /)).toBeOnTheScreen();
  });

  test('searches names while AI search is off', async () => {
    await openSearch();

    await searchText('blue');

    expect(await findButton('blue-dog.jpg')).toBeOnTheScreen();
  });

  test('counts the start screen only after the results of an earlier search are closed', async () => {
    const isQueryOf = (text) => (call) => String(call.parameters[0]).includes(text);
    let releaseYears;
    const result = new Promise((resolve) => (releaseYears = resolve));
    const fault = { matches: isQueryOf('AS year'), effect: 'delay', result };
    const calls = (await openSearch({ fault })).recordCalls();

    await searchText('blue');
    releaseYears();
    await findButton('blue-dog.jpg');

    expect(calls.filter(isQueryOf('AS panorama'))).toEqual([]);
    await pressControl('button', 'Back');
    expect(await findButton(/^2021, /)).toBeOnTheScreen();
  });

  test('searches without a term when its chip is removed', async () => {
    await openSearch();
    await searchText('blue screenshot dog');

    await pressControl('button', 'Search without Blue');

    expect(await findButton('red-dog.jpg')).toBeOnTheScreen();
  });

  test('opens the files of a suggestion', async () => {
    await openSearch();
    await typeText('Search text', 'zen');

    await pressControl('button', 'Zenit, 1 file');

    expect(await findButton('Remove filter: Camera: Zenit')).toBeOnTheScreen();
  });

  test('stays on the tab when nothing is found', async () => {
    await openSearch();

    await searchText('cat');

    expect(await screen.findByText('Nothing found')).toBeVisible();
  });

  test('forgets that nothing was found when the scope changes', async () => {
    await openSearch();
    await searchText('cat');
    await screen.findByText('Nothing found');

    await pressControl('button', 'Search in: All sources');
    await pressControl('radio', 'Pets');

    await screen.findByRole('button', { name: 'Search in: Pets' });
    await waitFor(() => expect(screen.queryByText('Nothing found')).toBeNull());
  });

  test('refuses a prompt of 201 characters', async () => {
    await openSearch();

    await typeText('Search text', 'a'.repeat(201));

    expect(await screen.findByText('Use at most 200 characters.')).toBeVisible();
    expect(await findButton('Search')).toBeDisabled();
  });

  const countRequests = (calls) =>
    calls.filter((call) => call.portName === 'embeddingService').length;

  test('sends nothing until the user has agreed to the host', async () => {
    const device = await openSearch();
    const calls = device.recordCalls();

    await pressControl('button', 'Turn on AI search');
    await screen.findByText(/224-pixel thumbnail .* to embeddings\.example/);

    expect(countRequests(calls)).toBe(0);
  });

  test('sends the thumbnails once the user has agreed', async () => {
    const calls = (await openSearch()).recordCalls();

    await pressControl('button', 'Turn on AI search');
    await pressControl('button', 'Turn on');

    await waitFor(() => expect(countRequests(calls)).toBe(2));
  });

  test('says that a build without an endpoint has no AI search', async () => {
    await openSearch({ hasEndpoint: false });

    expect(await screen.findByText('This build has no AI search')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Turn on AI search' })).toBeNull();
  });

  test('searches again after a server error when asked to', async () => {
    const device = await openSearch({ aiEnabled: true });
    device.state.embeddingMode = 'serverError';
    await searchText('dog');
    await screen.findByText('AI search needs a connection');
    device.state.embeddingMode = 'succeed';

    await pressControl('button', 'Search');

    expect(await findButton('red-dog.jpg')).toBeOnTheScreen();
  });

  test('cancels a slow search', async () => {
    const device = await openSearch();
    await typeText('Search text', 'dog');
    device.injectFault({ matches: (call) => call.methodName === 'executeBatch', effect: 'hang' });
    await pressControl('button', 'Search');

    await pressControl('button', 'Cancel');

    expect(await findButton('Search')).toBeEnabled();
  });
});

describe('Image', () => {
  test('says when the clipboard holds no image', async () => {
    await openSearch({ tab: 'Image' });

    await pressControl('button', 'Paste');

    expect(await screen.findByText(/^The clipboard holds no image/)).toBeVisible();
  });

  test('takes a dropped file as the reference', async () => {
    const device = await openSearch({ tab: 'Image' });
    const uri = `${device.ports.appStorage.cacheDirectoryUri}/dropped`;
    await device.ports.appStorage.writeFile(uri, await buildImage());

    fireEvent(await screen.findByText('Start from a picture'), 'drop', {
      assets: [{ uri, fileName: 'dropped.jpg', type: 'image/jpeg' }],
    });

    expect(await screen.findByText('dropped.jpg')).toBeVisible();
  });

  test('offers color similarity when offline', async () => {
    const device = await openSearch({ tab: 'Image', aiEnabled: true });
    device.state.embeddingMode = 'networkError';
    device.state.clipboardImage = await buildImage();
    await pressControl('button', 'Paste');
    await findButton('Remove reference image');
    await pressControl('button', 'Search');
    await screen.findByText('AI search needs a connection');

    await pressControl('button', 'Find similar colors');

    expect(await screen.findByText('Compared by color and shape, without AI.')).toBeOnTheScreen();
  });
});

describe('Metadata', () => {
  test('counts the results of a suggestion', async () => {
    await openSearch({ tab: 'Metadata' });

    await pressControl('button', 'Zenit, 1 file');

    expect(await findButton('Show 1 result')).toBeEnabled();
  });

  test('puts the rows into a sentence', async () => {
    await openSearch({ tab: 'Metadata' });
    await typeText('Camera', 'zen');
    await addFilter('Aspect range');
    await typeText('Aspect from', '1,5');
    await typeText('Aspect to', '16:9');
    await pressControl('switch', 'Camera: is not');

    await pressControl('radio', 'Or');

    expect(
      await screen.findByText(
        'Files where the camera does not contain “zen”, or where the aspect ratio is 1.5 to 16:9.',
      ),
    ).toBeVisible();
  });

  test('keeps the OR of a removed row', async () => {
    await openSearch({ tab: 'Metadata' });
    await typeText('Camera', 'zen');
    await addFilter('Lens');
    await pressControl('radio', 'Or');
    await addFilter('Name contains');
    await typeText('Name', 'blue');

    await pressControl('button', 'Remove filter: Lens');

    expect(await findButton('Show 2 results')).toBeEnabled();
  });

  test('explains an invalid value and holds the search back', async () => {
    await openSearch({ tab: 'Metadata' });
    await typeText('Camera', 'zen');
    await addFilter('ISO');

    await typeText('ISO from', 'high');

    expect(await screen.findByText('Enter a whole number, such as 400.')).toBeVisible();
    expect(await findButton('Show results')).toBeDisabled();
  });

  test('takes the day from the date picker', async () => {
    await openSearch({ tab: 'Metadata' });
    await addFilter('Date range');
    await pressControl('button', 'Date to');

    await pressControl('button', 'Pick');

    expect(await findButton('Date to: Aug 28, 2021')).toBeVisible();
    expect(await findButton('Show 1 result')).toBeEnabled();
  });

  test('clears one end of a date range', async () => {
    await openSearch({ tab: 'Metadata' });
    await addFilter('Date range');
    await pressControl('button', 'Date to');
    await pressControl('button', 'Pick');

    await pressControl('button', 'Clear: Date to');

    expect(await findButton('Date to')).toBeVisible();
  });

  test('Reset stops the rows from narrowing the other tabs', async () => {
    await openSearch({ tab: 'Metadata' });
    await typeText('Camera', 'zen');
    await screen.findByRole('tab', { name: 'Metadata, filters active' });

    await pressControl('button', 'Reset');

    expect(await screen.findByRole('tab', { name: 'Metadata' })).toBeVisible();
  });
});
