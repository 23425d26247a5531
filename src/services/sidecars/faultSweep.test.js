import fs from 'node:fs';
import path from 'node:path';
import { openXmpDocument } from '@/formats/xmpWriting/openXmpDocument';
import { buildImage } from '@dev/testing/buildImage';
import { snapshotDirectory } from '@dev/testing/directorySnapshot';
import { isWriteCall, SWEEP_TIMEOUT_MS } from '@dev/testing/faultSweep';
import { buildXmp } from '@dev/testing/formats/buildMetadata';
import { launchServices } from '@dev/testing/launchServices';
import { launchSidecars, waitForSidecars } from '@dev/testing/launchSidecars';

const isStep = (call) => isWriteCall(call) || call.methodName === 'writeText';

/** A full disk stays full for all later writes. */
const getFaults = ({ methodName }) => [
  { effect: methodName === 'copyFile' ? 'killDuring' : 'killAfter' },
  { effect: 'fail', code: 'NO_SPACE', repeatCount: Infinity },
];

test(
  'a kill or a full disk at any write leaves a whole sidecar, and the next save completes it',
  async () => {
    const { device, library, scope, addTag, rescan } = await launchSidecars({
      'a.jpg': await buildImage({ seed: 1 }),
      'a.jpg.xmp': buildXmp({ keywords: ['Heron'] }),
    });
    // A snapshot rounds the fractions of an mtime.
    library.listFiles().forEach((name) => fs.utimesSync(library.getHostPath(name), 1e9, 1e9));
    await rescan();
    await addTag('a.jpg', 'Keep');
    const rowIds = await library.getRowIds('a.jpg');
    await device.shutDown();
    const appDirectory = path.join(path.dirname(device.trashDirectory), 'app');
    const restoreCallbacks = [appDirectory, library.volume.directory].map(snapshotDirectory);

    async function restartApp() {
      device.clearFaults();
      const { services } = await launchServices(device);
      await waitForSidecars(services);
      return services;
    }

    async function restoreApp() {
      await device.shutDown();
      restoreCallbacks.forEach((restoreDirectory) => restoreDirectory());
      return restartApp();
    }

    const readKeywords = () =>
      openXmpDocument(fs.readFileSync(library.getHostPath('a.jpg.xmp')))
        .getList('dc:subject')
        .join();

    const referenceServices = await restoreApp();
    const calls = device.recordCalls();
    await referenceServices.sidecars.saveSidecars(scope);
    const steps = calls.filter(isStep);
    await waitForSidecars(referenceServices);

    for (const [skipCount, call] of steps.entries()) {
      for (const fault of getFaults(call)) {
        const step = `${fault.effect} at step ${skipCount}, ${call.portName}.${call.methodName}`;
        const { sidecars } = await restoreApp();
        const faultApplied = device.injectFault({ ...fault, matches: isStep, skipCount });
        const run = Promise.allSettled([sidecars.saveSidecars(scope)]);
        await (fault.effect === 'fail' ? run : Promise.race([faultApplied, run]));
        device.killApp();

        const services = await restartApp();
        const afterRestart = { files: library.listFiles(), keywords: readKeywords() };
        await services.sidecars.saveSidecars(scope);
        const afterSave = readKeywords();
        await services.tags.removeTag(rowIds, 'Keep');
        await services.sidecars.saveSidecars(scope);
        await waitForSidecars(services);

        expect({ step, afterRestart, afterSave, afterRemoval: readKeywords() }).toEqual({
          step,
          afterRestart: {
            files: ['a.jpg', 'a.jpg.xmp'],
            keywords: expect.stringMatching(/^Heron(,Keep)?$/),
          },
          afterSave: 'Heron,Keep',
          afterRemoval: 'Heron',
        });
      }
    }
  },
  SWEEP_TIMEOUT_MS,
);
