import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { EVENTS } from '@/core/events';
import { toFileId } from '@/core/fileIdentity';
import { createServices, startServices } from '@/services/createServices';
import { createDevice } from '../standIns/createDevice';
import { LAYOUT_SORTS } from './parseOptions';
import { buildSourceRecord, loadFileRecords } from './report';
import { shareFiles } from './shareFiles';

/** Adds a directory, or scans it again when an earlier run added it. Returns the source's id. */
async function startScan({ sources, indexing }, accessToken) {
  const knownSource = sources.getSources().find((source) => source.accessToken === accessToken);
  if (!knownSource) {
    return (await sources.addSource(accessToken)).id;
  }
  indexing.scanSource(knownSource.id);
  return knownSource.id;
}

async function waitUntilScanned({ indexing, search, sidecars }) {
  await indexing.waitUntilIdle();
  await search.waitUntilIdle();
  await sidecars.waitUntilIdle();
}

/** Returns `{ savedCount, failures }`, once the index has read the new sidecars. */
async function writeSidecars(services, sourceIds) {
  const report = { savedCount: 0, failures: [] };
  for (const sourceId of sourceIds) {
    const result = await services.sidecars.saveSidecars({ type: 'source', sourceId });
    report.savedCount += result.savedCount;
    for (const { from, errorCode } of result.failures) {
      report.failures.push({ fileId: toFileId(from), errorCode });
    }
  }
  await waitUntilScanned(services);
  return report;
}

async function findGroups({ duplicates }, sourceIds, { level, csvPath }) {
  await duplicates.findDuplicates({ sourceIds, level });
  if (csvPath !== undefined) {
    fs.writeFileSync(csvPath, await duplicates.buildReport());
  }
  return duplicates.getAllGroups();
}

/** A field sort or a strip is one column. Dates run newest first, the other fields ascending. */
async function computeLayout({ browsing, layouts }, filesByRowId, sortKey) {
  const scope = { type: 'rows', rowIds: [...filesByRowId.keys()], showsEachFile: true };
  const direction = sortKey === 'date' ? 'descending' : 'ascending';
  const { rowIds, columnCount } = LAYOUT_SORTS.includes(sortKey)
    ? await layouts.getLayout({ scope, sortKey })
    : { rowIds: await browsing.getSortedRowIds(scope, { key: sortKey, direction }) };
  return {
    columnCount: columnCount ?? 1,
    fileIds: Array.from(rowIds, (rowId) => filesByRowId.get(rowId)?.id ?? null),
  };
}

/** A file that could not be compared is never reported as backed up, so it is in both lists. */
async function compareSources({ backups }, sourceIds, filesByRowId) {
  const [directory, backup] = sourceIds.map((sourceId) => ({ sourceId, path: '' }));
  const { missing, unchecked } = await backups.checkBackup(
    { directory, backup },
    { rescans: false },
  );
  const toFileIds = (rowIds) => rowIds.map((rowId) => filesByRowId.get(rowId).id).sort();
  return {
    missingFileIds: toFileIds(missing.rowIds.concat(unchecked.rowIds)),
    uncheckedFileIds: toFileIds(unchecked.rowIds),
  };
}

async function findResultFileIds({ search }, filesByRowId, prompt) {
  const scope = { type: 'rows', rowIds: [...filesByRowId.keys()] };
  const { rowIds } = await search.runQuery({ type: 'text', scope, payload: { prompt } });
  return rowIds.map((rowId) => filesByRowId.get(rowId).id);
}

async function scanOnDevice(device, options) {
  const accessTokens = options.directories.map((directory) =>
    device.grantAccess(device.addVolume({ directory })),
  );
  const services = createServices(device.createAdapters());
  const backgroundErrors = [];
  services.events.on(EVENTS.backgroundError, (error) => backgroundErrors.push(error));
  await startServices(services);

  const sourceIds = await Promise.all(accessTokens.map((token) => startScan(services, token)));
  await waitUntilScanned(services);
  const sidecars = options.writesSidecars && (await writeSidecars(services, sourceIds));
  if (backgroundErrors.length > 0) {
    throw backgroundErrors[0];
  }

  const filesByRowId = await loadFileRecords(services, sourceIds);
  return {
    sources: sourceIds.map(services.sources.getSource).map(buildSourceRecord),
    files: [...filesByRowId.values()],
    groups: options.level ? await findGroups(services, sourceIds, options) : [],
    layout: options.sortKey ? await computeLayout(services, filesByRowId, options.sortKey) : null,
    ...(sidecars && { sidecars }),
    ...(options.comparesDirectories && (await compareSources(services, sourceIds, filesByRowId))),
    ...(options.shareDirectory && {
      sharedFiles: await shareFiles(services, filesByRowId.keys(), options),
    }),
    resultFileIds:
      options.prompt && (await findResultFileIds(services, filesByRowId, options.prompt)),
  };
}

/** Indexes `options.directories` on a simulated phone and returns what the command prints. */
export async function scanDirectories(options) {
  const dataDirectory =
    options.dataDirectory ?? fs.mkdtempSync(path.join(os.tmpdir(), 'proofsheet-scan-'));
  const device = createDevice({ dataDirectory, canDecodeTiff: true, hasEndpoint: false });
  try {
    return await scanOnDevice(device, options);
  } finally {
    await device.shutDown();
    if (options.dataDirectory === undefined) {
      fs.rmSync(dataDirectory, { recursive: true });
    }
  }
}
