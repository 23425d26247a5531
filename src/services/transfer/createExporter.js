import { toFileId } from '@/core/fileIdentity';
import { forEachBatch, scaleOnProgress } from '@/core/slices';
import { createDirectorySampleRepository } from '@/database/userData/directorySampleRepository';

const BATCH_SIZE = 2000;
const HASHING_PROGRESS = 0.1;
const VALUE_NAMES = ['slot', 'rating', 'date', 'originalMtime', 'nameDate'];

const hasUserData = (photo) =>
  photo.tags.length > 0 || VALUE_NAMES.some((name) => photo[name] !== undefined);

/** Collects all user data that can be matched by content, as the argument of formatExport. */
export function createExporter({
  database,
  duplicates,
  indexing,
  repository,
  scheduler,
  sources,
  userData,
}) {
  const sampleRepository = createDirectorySampleRepository(database);

  /** A file of an absent source keeps its size and header hash, which also identify it. */
  async function hashMissingFiles(options) {
    const rowIds = (await repository.getUnhashedFiles())
      .filter(({ sourceId }) => sources.getSource(sourceId)?.errorCode === null)
      .map(({ rowId }) => rowId);
    await indexing.hashFiles(rowIds, options);
  }

  function findFavorite(targetType, { sourceId, path }) {
    return userData
      .getFavorites()
      .find(
        (other) =>
          other.targetType === targetType && other.path === path && other.sourceId === sourceId,
      );
  }

  function toPhoto({ sourceId, state, photo }) {
    const favorite = findFavorite('file', { sourceId, path: photo.path });
    // A photo that is away shares its path with the one that has replaced it.
    const isTarget = favorite && (favorite.targetId !== null) === (state === 'attached');
    return isTarget ? { ...photo, slot: favorite.slot } : photo;
  }

  async function collectPhotos({ signal, onProgress }) {
    const texts = [];
    const options = { batchSize: BATCH_SIZE, scheduler, signal, onProgress };
    await forEachBatch(await repository.getExportedRecordIds(), options, async (recordIds) => {
      const photos = (await repository.getRecords(recordIds)).map(toPhoto).filter(hasUserData);
      texts.push(...photos.map((photo) => JSON.stringify(photo)));
    });
    return texts;
  }

  async function collectDirectories() {
    const rules = (await duplicates.getDirectoryRules()).filter(({ kind }) => kind === 'protected');
    const favorites = userData.getFavorites().filter(({ targetType }) => targetType !== 'file');
    const locationsById = new Map([...rules, ...favorites].map((item) => [toFileId(item), item]));
    const storedSamples = await sampleRepository.getSamples();
    const texts = [];
    for (const [id, location] of locationsById) {
      const indexedFiles = await sampleRepository.sampleFiles(location);
      const storedFiles = storedSamples.find((sample) => toFileId(sample) === id)?.files ?? [];
      const directory = {
        sourceName: sources.getSource(location.sourceId).name,
        path: location.path,
        slot: findFavorite('directory', location)?.slot,
        isProtected: rules.some((rule) => toFileId(rule) === id),
        files: (indexedFiles.length > 0 ? indexedFiles : storedFiles).map((file) => ({
          relativePath: file.relativePath,
          hash: file.hash.toLowerCase(),
        })),
      };
      texts.push(JSON.stringify(directory));
    }
    return texts;
  }

  /** What an earlier import has not matched yet is passed on. */
  async function collectWaitingEntries(kind, signal) {
    const texts = [];
    const options = { batchSize: BATCH_SIZE, scheduler, signal };
    await forEachBatch(await repository.getEntryIdGroups(kind), options, async (groups) => {
      const entries = await repository.getEntries(groups.flat());
      texts.push(...entries.map(({ entry }) => JSON.stringify(entry)));
    });
    return texts;
  }

  return async function collectEntries({ signal, onProgress }) {
    await hashMissingFiles({
      signal,
      onProgress: scaleOnProgress(onProgress, 0, HASHING_PROGRESS),
    });
    const photoTexts = await collectPhotos({
      signal,
      onProgress: scaleOnProgress(onProgress, HASHING_PROGRESS, 1),
    });
    return {
      photoTexts: photoTexts.concat(await collectWaitingEntries('photo', signal)),
      directoryTexts: (await collectDirectories()).concat(
        await collectWaitingEntries('directory', signal),
      ),
    };
  };
}
