import { screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { launchServices } from '@dev/testing/launchServices';
import { buildImages } from '@dev/testing/buildImage';
import { pressControl, renderApp } from '@dev/testing/renderApp';

/** react-native-modal-datetime-picker 18 passes `modalPropsIOS` to a Modal, which is portrait by default. */
function DateTimePickerModal({ modalPropsIOS }) {
  return <View testID="date-modal" supportedOrientations={['portrait']} {...modalPropsIOS} />;
}

test('the date picker can be shown in landscape', async () => {
  const { device, addSource } = await launchServices();
  await addSource({ files: await buildImages(['a.jpg']) });
  await renderApp(device, { platformComponents: { DateTimePickerModal } });
  await pressControl('tab', 'Search');
  await pressControl('tab', 'Metadata');
  await pressControl('button', 'Add filter');

  await pressControl('button', /^Date/);

  expect((await screen.findByTestId('date-modal')).props.supportedOrientations).toContain(
    'landscape',
  );
});
