import { fireEvent, screen } from '@testing-library/react-native';
import { launchWithLibraries } from '@dev/testing/fileOperations';
import { renderApp } from '@dev/testing/renderApp';

const NAME = 'IMG_20190714_182241.jpg';

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

async function openSheet({ correctedDate } = {}) {
  const { device, services, addLibrary } = await launchWithLibraries();
  const library = await addLibrary([NAME]);
  if (correctedDate) {
    await services.dates.setDate(await library.getRowIds(NAME), correctedDate);
  }
  await renderApp(device);
  await pressControl('button', /^Photos, /);
  fireEvent(await screen.findByRole('button', { name: NAME }), 'longPress');
  await pressControl('button', 'More');
  await pressControl('button', 'Change date');
  await screen.findByRole('heading', { name: 'Date of 1 photo' });

  return async function readDate() {
    const [row] = await device.ports.database.query('SELECT display_date FROM files');
    return row.display_date;
  };
}

async function shiftEarlier() {
  await pressControl('radio', 'Shift');
  await pressControl('radio', 'Earlier');
  fireEvent.changeText(screen.getByLabelText('Hours'), '19');
  await pressControl('button', 'Shift date');
  await screen.findByText('Changed the date of 1 photo.');
}

test('sets a date that is known to the month', async () => {
  const readDate = await openSheet({ correctedDate: '1978' });
  fireEvent.changeText(screen.getByLabelText('Year'), '1965');
  await pressControl('button', 'Month: Unknown');
  await pressControl('radio', 'July');
  await screen.findByText('July 1965');

  await pressControl('button', 'Set date');

  await screen.findByText('Changed the date of 1 photo.');
  expect(await readDate()).toBe('1965-07');
});

test('shifts a date', async () => {
  const readDate = await openSheet();

  await shiftEarlier();

  expect(await readDate()).toBe('2019-07-13T23:22:41');
});

test('undoes a change from its toast', async () => {
  const readDate = await openSheet();
  await shiftEarlier();

  await pressControl('button', 'Undo');

  await screen.findByText('The change was undone.');
  expect(await readDate()).toBe('2019-07-14T18:22:41');
});

test('resets a corrected date', async () => {
  const readDate = await openSheet({ correctedDate: '1978' });

  await pressControl('button', 'Reset to original date');

  await screen.findByText('Changed the date of 1 photo.');
  expect(await readDate()).toBe('2019-07-14T18:22:41');
});
