import { screen } from '@testing-library/react-native';
import { buildImages } from '@dev/testing/buildImage';
import { launchServices } from '@dev/testing/launchServices';
import { pressControl, renderApp } from '@dev/testing/renderApp';

test('says that a drive was left out of a search that found nothing', async () => {
  const { device, addSource } = await launchServices();
  const files = await buildImages(['a.jpg']);
  await addSource({ files });
  await addSource({ name: 'Backup', kind: 'external', files });
  await renderApp(device);
  await pressControl('tab', 'Duplicates');

  await pressControl('button', 'Find duplicates');

  expect(await screen.findByText(/Some sources were left out/)).toBeOnTheScreen();
});
