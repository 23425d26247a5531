import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { App } from '@/App';
import { addCleanup } from './cleanup';
import { createTestDevice } from './createTestDevice';
import { installMigratedDatabases } from './migratedDatabases';
import { TestPager, TestVideo } from './viewerComponents';

configure({ asyncUtilTimeout: 20_000 });

const DEFAULT_COMPONENTS = {
  Pager: TestPager,
  Video: TestVideo,
  DragDropView: View,
  DateTimePickerModal: () => null,
};

/**
 * Launches the whole app on `device` and waits for its first screen. Arrange data beforehand with
 * `launchServices(device)`; this launch is then a restart.
 */
export async function renderApp(device = createTestDevice(), { platformComponents } = {}) {
  // The whole app runs on real asynchronous ports, whose results no act() scope can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await installMigratedDatabases(device);
  const adapters = {
    ...device.createAdapters(),
    platformComponents: { ...DEFAULT_COMPONENTS, ...platformComponents },
  };
  const { unmount } = render(<App adapters={adapters} />);
  addCleanup(unmount);
  await screen.findAllByRole('heading');
  await waitFor(() => expect(screen.queryByTestId('slow-launch')).toBeNull());
  return { device, adapters };
}

/** Waits for the control with `role` and `name`, then presses it. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}
