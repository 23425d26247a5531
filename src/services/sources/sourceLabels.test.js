import { launchServices } from '@dev/testing/launchServices';
import { selectLabel } from './sourceLabels';

const getNames = ({ sources }) => sources.getSources().map((source) => source.name);

async function addSameNamedSources() {
  const app = await launchServices();
  const { source: firstSource } = await app.addSource({ name: 'DCIM' });
  const { source: secondSource } = await app.addSource({ name: 'DCIM' });
  return { ...app, firstSource, secondSource };
}

test('gives a second source of the same name a distinct one', async () => {
  const { services } = await addSameNamedSources();

  expect(getNames(services)).toEqual(['DCIM', 'DCIM (2)']);
});

test('keeps the label of a source when the other one is removed', async () => {
  const { services, device, firstSource } = await addSameNamedSources();

  await services.maintenance.removeSource(firstSource.id);

  expect(getNames((await launchServices(device)).services)).toEqual(['DCIM (2)']);
});

test('keeps a label that the user chose through a restart and an access check', async () => {
  const { services, device, secondSource } = await addSameNamedSources();

  await services.sources.renameSource(secondSource.id, ' Studio  SSD ');

  const { services: restartedServices } = await launchServices(device);
  await restartedServices.indexing.waitUntilIdle();
  expect(getNames(restartedServices)).toEqual(['DCIM', 'Studio SSD']);
});

test.each([
  ['dcim', 'LABEL_TAKEN'],
  ['  ', 'LABEL_INVALID'],
])('refuses the label "%s" with %s', async (label, code) => {
  const { services, secondSource } = await addSameNamedSources();

  const renaming = services.sources.renameSource(secondSource.id, label);

  await expect(renaming).rejects.toMatchObject({ code });
});

test.each([
  ['storage/1234-ABCD/Old laptop/DCIM', 'DCIM (Old laptop)'],
  ['storage/1234-ABCD/DCIM', 'DCIM (2)'],
  ['storage/primary/DCIM', 'DCIM (2)'],
])('labels a second DCIM at %s as %s', (locationKey, expectedLabel) => {
  const label = selectLabel({ directoryName: 'DCIM', locationKey }, [{ name: 'dcim' }]);

  expect(label).toBe(expectedLabel);
});
