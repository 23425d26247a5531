import { toFileId } from '@/core/fileIdentity';
import { NO_RATING } from '@/core/ratings';
import { forEachBatch } from '@/core/slices';
import { buildLinkUpdate, buildValueAdoption } from '@/database/sidecarRepository';
import { DATE_SOURCE } from '@/formats/metadata/captureTime';
import { isAmongSubjects } from '@/formats/xmpWriting/keywords';
import { createSidecarFinder } from './createSidecarFinder';
import { findBaseState, getLinkKey, hasSameValues } from './savedStates';
import {
  applyOutsideEdits,
  isFromDarktable,
  parseSidecar,
  readSidecarValues,
} from './sidecarContent';

const BATCH_SIZE = 50;
// What darktable writes for a photo that was never rated there.
const DARKTABLE_INITIAL_RATINGS = [NO_RATING, 1];

/** The index keeps an embedded date that the sidecar's only repeats less precisely. */
function hasIndexedDate({ takenAt, takenAtSource }, date) {
  const isEmbedded = takenAtSource !== DATE_SOURCE.xmpSidecar;
  return takenAt === date || (isEmbedded && Boolean(takenAt?.startsWith(date)));
}

/** Returns whether the index has other values for `file` than its links say, or may have. */
function needsReading(file) {
  const links = Object.values(file.links);
  const link = file.sidecarName && file.links[getLinkKey(file, file.sidecarName)];
  if (!link) {
    return links.some((other) => other.saved && !other.isLost);
  }
  const { saved } = link;
  return (
    link.pending !== undefined ||
    link.isLost ||
    // The index reads only one of two sidecars.
    links.filter((other) => !other.isLost).length > 1 ||
    !saved.tags.every((tag) => isAmongSubjects(file.keywords, tag)) ||
    (saved.rating !== null && saved.rating !== (file.fileRating ?? NO_RATING)) ||
    (saved.date !== null && !hasIndexedDate(file, saved.date))
  );
}

/** A program that replaces the whole file drops its id. What it leaves out is no edit. */
function adoptReplacedSidecar(link, values) {
  const { saved } = link;
  const { rating, date } = applyOutsideEdits(saved, {
    ...values,
    rating: values.rating ?? saved.rating,
    date: values.date ?? saved.date,
  });
  const state = { ...saved, rating, date };
  return { base: saved, link: { ...link, saved: state, isLost: true } };
}

/** Returns the new `link`, and the `base` state that it continues, if any. */
function followSidecar(link, sidecar, fileId) {
  const base = sidecar && findBaseState(link, sidecar);
  if (base) {
    const saved = { ...applyOutsideEdits(base, readSidecarValues(sidecar)), fileId };
    return { base, link: { saved, pending: base === link.pending ? undefined : link.pending } };
  }
  return sidecar?.sidecarId === null && link.saved?.fileId === fileId
    ? adoptReplacedSidecar(link, readSidecarValues(sidecar))
    : { link: { ...link, isLost: true } };
}

/**
 * Returns whether the change from `base` to `saved` can come from a darktable library that never read
 * the save. darktable can hold a photo without having written a sidecar for it.
 */
function mayBeOverwritten(base, saved, sidecar) {
  // A state without `isInDarktable` may have been saved before or after darktable's import.
  if (base.isInDarktable ?? isFromDarktable(sidecar)) {
    return true;
  }
  const { subjects } = readSidecarValues(sidecar);
  const hasReadSave = base.addedKeywords.some((keyword) => isAmongSubjects(subjects, keyword));
  const isRatingEdit =
    hasSameValues(base, { ...saved, rating: base.rating }) &&
    !DARKTABLE_INITIAL_RATINGS.includes(saved.rating);
  return isFromDarktable(sidecar) && !hasReadSave && !isRatingEdit;
}

/** Takes over what other programs have changed in saved sidecars. The index says where to look. */
export function createSidecarReader({ fileSystem, scheduler, sources, userData, forEachPhoto }) {
  async function readLinkedSidecar(finder, file, name) {
    try {
      return name && parseSidecar(await finder.readSidecar(file, name));
    } catch (error) {
      if (error.code !== 'SIDECAR_UNREADABLE') {
        throw error;
      }
      return undefined;
    }
  }

  /** Returns the statements for one photo. An edit of one file's sidecar applies to its pair. */
  async function readPhoto(finder, files) {
    const rowIds = files.map((file) => file.rowId);
    const statements = [];
    for (const file of files) {
      const names = await finder.findSidecarNames(file);
      const links = {};
      for (const [linkKey, oldLink] of Object.entries(file.links)) {
        const name = names.find((candidate) => getLinkKey(file, candidate) === linkKey);
        const sidecar = await readLinkedSidecar(finder, file, name);
        const fileId = name && toFileId(finder.locateSidecar(file, name));
        const { base, link } = followSidecar(oldLink, sidecar, fileId);
        links[linkKey] = link;
        const isChanged = base && !hasSameValues(base, link.saved);
        if (isChanged && !mayBeOverwritten(base, link.saved, sidecar)) {
          statements.push(...buildValueAdoption(rowIds, base, link.saved));
        }
      }
      if (JSON.stringify(links) !== JSON.stringify(file.links)) {
        statements.push(...buildLinkUpdate([{ rowId: file.rowId, links }]));
      }
    }
    return statements;
  }

  return async function readBack(sourceId) {
    const photos = [];
    await forEachPhoto({ type: 'source', sourceId }, { isSavedOnly: true }, (files) => {
      if (files.some(needsReading)) {
        photos.push(files);
      }
    });
    const finder = createSidecarFinder({ fileSystem, scheduler, sources });
    await forEachBatch(photos, { batchSize: BATCH_SIZE, scheduler }, async (batch) => {
      const statements = [];
      for (const files of batch) {
        // A photo that cannot be read now is read after the next scan.
        const photoStatements = await readPhoto(finder, files).catch(async (error) => {
          if (error.code === undefined) {
            throw error;
          }
          await sources.requireReachable(sourceId);
          return [];
        });
        statements.push(...photoStatements);
      }
      if (statements.length > 0) {
        await userData.commitChange(statements);
      }
    });
  };
}
