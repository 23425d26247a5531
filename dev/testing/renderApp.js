import { configure, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { App } from '@/App';
import { addCleanup } from './cleanup';
import { createTestDevice } from './createTestDevice';

configure({ asyncUtilTimeout: 20_000 });

const DEFAULT_COMPONENTS = {
  Pager: View,
  Video: View,
  DragDropView: View,
  DateTimePickerModal: () => null,
};

/**
 * Launches the whole app on `device` and waits for its first screen. Arrange data beforehand with
 * `launchServices(device)`; this launch is then a restart.
 */
export async function renderApp(device = createTestDevice(), { platformComponents } = {}) {
  const adapters = {
    ...device.createAdapters(),
    platformComponents: { ...DEFAULT_COMPONENTS, ...platformComponents },
  };
  const { unmount } = render(<App adapters={adapters} />);
  addCleanup(unmount);
  await screen.findAllByRole('heading');
  return { device };
}
