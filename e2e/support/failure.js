import { buildImages } from '@dev/testing/buildImage';
import { launchServices } from '@dev/testing/launchServices';

/** Opens the Browser on an index whose only date makes the section header throw. */
export async function crashScreen({ page, device, launchApp }) {
  const { addSource } = await launchServices(device);
  await addSource({ name: 'Travel', files: await buildImages(['a.jpg']) });
  await device.ports.database.executeBatch([["UPDATE files SET display_date = 'invalid'", []]]);
  await launchApp();
  await page.getByRole('button', { name: /^Travel, / }).click();
  await page.getByText('This screen stopped working').waitFor();
}
