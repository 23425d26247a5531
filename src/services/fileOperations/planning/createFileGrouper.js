import { throwIfCancelled } from '@/core/errors';
import { toFileId } from '@/core/fileIdentity';
import { forEachInSlices, indexInSlices, mapInSlices, splitIntoBatches } from '@/core/slices';
import { areCompanions, isPair, isSidecarName } from '@/formats/companions';
import { toSizeAndMtime } from '../createDiskView';
import { getChild, getParent } from '../locations';
import { indexRelations } from './indexRelations';

const FILE_PAGE_SIZE = 250;

// A group is { directory, members }: the files of one directory that get one new stem and one
// suffix. A member is { name, role, from, rowId, expected }. Its role is selected, companion,
// sidecar, or sharedSidecar when a file outside the group needs it too. Sidecars come last and also
// have `ownerNames`. A sharedSidecar has `isUnused` when all its owners are in some group. A photo
// has its best known `date`, and `isUnread` until the index has read it.

function toMember({ directory, listing, knownFiles }, fields) {
  const { name, role, date, isUnread, ownerNames, isUnused } = fields;
  const entry = listing.nodesByName.get(name)?.entry;
  return {
    name,
    role,
    date,
    isUnread,
    ownerNames,
    isUnused,
    from: getChild(directory, name),
    rowId: knownFiles.get(name)?.rowId ?? null,
    expected: entry && toSizeAndMtime(entry),
  };
}

/** Returns the group of `names`. `isGrouped(name)` tells whether a file is in any group. */
function buildGroup(contents, names, { buildPhotoMember, isGrouped }) {
  const { directory, relations } = contents;
  const sidecars = [...new Set(names.flatMap(relations.getSidecarNames))].map((name) => {
    const ownerNames = relations.getOwnerNames(name);
    return ownerNames.every((ownerName) => names.includes(ownerName))
      ? { name, ownerNames, role: 'sidecar' }
      : { name, ownerNames, role: 'sharedSidecar', isUnused: ownerNames.every(isGrouped) };
  });
  const members = names.map(buildPhotoMember).concat(sidecars);
  return { directory, members: members.map((fields) => toMember(contents, fields)) };
}

/** Returns `name` with the selected files of its stem and date and, on request, their companions. */
function collectNames(name, { relatedNames, isSelected, getShot, includesCompanions }) {
  const names = [name];
  const isOtherShot = (first, second) =>
    areCompanions(first, second) && !isPair(getShot(first), getShot(second));

  function belongsToGroup(candidate) {
    if (names.some((member) => isOtherShot(member, candidate))) {
      return false;
    }
    return names.some((member) => areCompanions(member, candidate))
      ? includesCompanions || isSelected(candidate)
      : isSelected(candidate) && getShot(candidate).date === getShot(name).date;
  }

  // Each added name can add another: a RAW file brings its JPEG, and the JPEG its video.
  let nextName;
  while (
    (nextName = relatedNames.find((other) => !names.includes(other) && belongsToGroup(other)))
  ) {
    names.push(nextName);
  }
  return names;
}

/** Divides files into the groups that are renamed, moved, copied or deleted together. */
export function createFileGrouper({ files, listingRepository, scheduler }) {
  /** Reads what the disk and the index hold for the files of `directory`. */
  async function readContents(directory, listing) {
    const relations = await scheduler.run(indexRelations(listing));
    const knownFiles = await listingRepository.getKnownFiles(directory.sourceId, directory.path);
    return { directory, listing, relations, knownFiles };
  }

  /** Returns, by file id, the date, and what isPair compares, for `selectedFiles` that share their stem. */
  async function loadShots(selectedFiles, getContents) {
    const rowIds = new Set();
    await forEachInSlices(scheduler, selectedFiles, (file) => {
      const { relations, knownFiles } = getContents(file);
      const names = relations.getRelatedNames(file.name);
      if (names.some((name) => name !== file.name && !isSidecarName(name))) {
        names.forEach((name) => knownFiles.has(name) && rowIds.add(knownFiles.get(name).rowId));
      }
    });
    const shotsByFileId = new Map();
    for (const page of splitIntoBatches([...rowIds], FILE_PAGE_SIZE)) {
      for (const file of await files.getFiles(page)) {
        const { id, name, takenAt, takenAtSource, camera, correctedDate } = file;
        shotsByFileId.set(id, {
          name,
          takenAt,
          takenAtSource,
          camera,
          date: correctedDate ?? takenAt,
        });
      }
    }
    return shotsByFileId;
  }

  /** Groups `selectedFiles`, each a location with a `name`, in their order. */
  async function groupFiles(selectedFiles, { getListing, includesCompanions, signal }) {
    const filesById = await indexInSlices(scheduler, selectedFiles, toFileId);
    const parents = await mapInSlices(scheduler, selectedFiles, getParent);
    const contentsById = new Map();
    for (const [directoryId, directory] of await indexInSlices(scheduler, parents, toFileId)) {
      throwIfCancelled(signal);
      contentsById.set(directoryId, await readContents(directory, await getListing(directory)));
    }
    const getContents = (file) => contentsById.get(toFileId(getParent(file)));
    const shotsByFileId = await loadShots(selectedFiles, getContents);

    function buildPhotoMember(name, fileId) {
      const selectedFile = filesById.get(fileId);
      const { date, isUnread } = selectedFile ?? shotsByFileId.get(fileId) ?? {};
      return { name, role: selectedFile ? 'selected' : 'companion', date, isUnread };
    }

    const groupedIds = new Set();
    const nameLists = [];
    await forEachInSlices(scheduler, selectedFiles, (file) => {
      if (groupedIds.has(toFileId(file))) {
        return;
      }
      const contents = getContents(file);
      const toId = (name) => toFileId(getChild(contents.directory, name));
      const names = collectNames(file.name, {
        relatedNames: contents.relations
          .getRelatedNames(file.name)
          .filter((name) => !groupedIds.has(toId(name))),
        isSelected: (name) => filesById.has(toId(name)),
        getShot: (name) => shotsByFileId.get(toId(name)) ?? { name, date: null },
        includesCompanions,
      });
      names.forEach((name) => groupedIds.add(toId(name)));
      nameLists.push({ contents, names, toId });
    });
    throwIfCancelled(signal);
    return mapInSlices(scheduler, nameLists, ({ contents, names, toId }) =>
      buildGroup(contents, names, {
        buildPhotoMember: (name) => buildPhotoMember(name, toId(name)),
        isGrouped: (name) => groupedIds.has(toId(name)),
      }),
    );
  }

  /** Groups every file of one branch of `listTree`, whatever its type. Each is in one group. */
  async function groupBranch({ directory, listing }) {
    const contents = await readContents(directory, listing);
    const { fileNames, getOwnerNames, getRelatedNames, getSidecarNames } = contents.relations;
    const hasOwner = (name) => getOwnerNames(name).length > 0;
    const groupedNames = new Set();
    const groups = [];
    await forEachInSlices(scheduler, fileNames, (fileName) => {
      if (groupedNames.has(fileName) || hasOwner(fileName)) {
        return;
      }
      const names = getRelatedNames(fileName).filter((name) => !hasOwner(name));
      const members = [...new Set([...names, ...names.flatMap(getSidecarNames)])]
        .filter((name) => !groupedNames.has(name))
        .map((name) =>
          hasOwner(name)
            ? { name, role: 'sidecar', ownerNames: getOwnerNames(name) }
            : { name, role: 'selected' },
        );
      members.forEach(({ name }) => groupedNames.add(name));
      groups.push({ directory, members: members.map((fields) => toMember(contents, fields)) });
    });
    return groups;
  }

  return { groupFiles, groupBranch };
}
