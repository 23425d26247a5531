import { throwIfCancelled } from '@/core/errors';
import { toFileId } from '@/core/fileIdentity';
import { forEachInSlices, mapInSlices, splitIntoBatches } from '@/core/slices';
import { areCompanions, isPair, isSidecarName } from '@/formats/companions';
import { toSizeAndMtime } from '../createDiskView';
import { getChild, getParent } from '../locations';
import { indexRelations } from './indexRelations';

const FILE_PAGE_SIZE = 500;
const CONCURRENT_LISTING_COUNT = 6;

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

/** What groupFiles holds for one directory. The maps are by name; isPair compares the `shots`. */
const createSelection = (directory) => ({
  directory,
  contents: null,
  selectedFiles: new Map(),
  shots: new Map(),
  groupedNames: new Set(),
});

function buildPhotoMember({ contents, selectedFiles, shots }, name) {
  const selectedFile = selectedFiles.get(name);
  const { date, isUnread } = selectedFile ?? shots.get(name) ?? {};
  return toMember(contents, {
    name,
    role: selectedFile ? 'selected' : 'companion',
    date,
    isUnread,
  });
}

function buildSidecarMember({ contents, groupedNames }, name, photoNames) {
  const ownerNames = contents.relations.getOwnerNames(name);
  if (ownerNames.every((ownerName) => photoNames.includes(ownerName))) {
    return toMember(contents, { name, ownerNames, role: 'sidecar' });
  }
  const isUnused = ownerNames.every((ownerName) => groupedNames.has(ownerName));
  return toMember(contents, { name, ownerNames, role: 'sharedSidecar', isUnused });
}

/** Returns the group of the photos `names`, once all photos of `selection` are grouped. */
function buildGroup({ selection, names }) {
  const { directory, relations } = selection.contents;
  const members = names.map((name) => buildPhotoMember(selection, name));
  names.flatMap(relations.getSidecarNames).forEach((name, index, sidecarNames) => {
    if (sidecarNames.indexOf(name) === index) {
      members.push(buildSidecarMember(selection, name, names));
    }
  });
  return { directory, members };
}

/** Returns `name` with the selected files of its stem and date and, on request, their companions. */
function collectNames({ contents, groupedNames, selectedFiles, shots }, name, includesCompanions) {
  const names = [name];
  const relatedNames = contents.relations
    .getRelatedNames(name)
    .filter((other) => other !== name && !groupedNames.has(other));
  if (relatedNames.length === 0) {
    return names;
  }
  const isSelected = (other) => selectedFiles.has(other);
  const getShot = (other) => shots.get(other) ?? { name: other, date: null };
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
export function createFileGrouper({ listingRepository, relocationRepository, scheduler }) {
  /** Reads what the disk and the index hold for the files of `directory`. */
  async function readContents(directory, listing) {
    const relations = await scheduler.run(indexRelations(listing));
    const knownFiles = await listingRepository.getKnownFiles(directory.sourceId, directory.path);
    return { directory, listing, relations, knownFiles };
  }

  /** Fills the `shots` of `selections` for the selected files that share their stem. */
  async function loadShots(selectedFiles, selections) {
    const selectionsByRowId = new Map();
    await forEachInSlices(scheduler, selectedFiles, (file, index) => {
      const { relations, knownFiles } = selections[index].contents;
      const names = relations.getRelatedNames(file.name);
      if (names.some((name) => name !== file.name && !isSidecarName(name))) {
        names
          .filter((name) => knownFiles.has(name))
          .forEach((name) => selectionsByRowId.set(knownFiles.get(name).rowId, selections[index]));
      }
    });
    for (const page of splitIntoBatches([...selectionsByRowId.keys()], FILE_PAGE_SIZE)) {
      const rows = await relocationRepository.getPlanningFields(page);
      for (const { rowId, name, takenAt, takenAtSource, camera, date } of rows) {
        selectionsByRowId
          .get(rowId)
          .shots.set(name, { name, takenAt, takenAtSource, camera, date });
      }
    }
  }

  /** Returns the selection of the directory of each of `selectedFiles`. */
  async function loadSelections(selectedFiles, { getListing, signal }) {
    const selectionsById = new Map();
    const selections = await mapInSlices(scheduler, selectedFiles, (file) => {
      const directory = getParent(file);
      const directoryId = toFileId(directory);
      const selection = selectionsById.get(directoryId) ?? createSelection(directory);
      selectionsById.set(directoryId, selection);
      selection.selectedFiles.set(file.name, file);
      return selection;
    });
    async function loadContents(selection) {
      const { directory } = selection;
      selection.contents = await readContents(directory, await getListing(directory));
    }
    for (const batch of splitIntoBatches([...selectionsById.values()], CONCURRENT_LISTING_COUNT)) {
      throwIfCancelled(signal);
      await Promise.all(batch.map(loadContents));
    }
    await loadShots(selectedFiles, selections);
    return selections;
  }

  /** Groups `selectedFiles`, each a location with a `name`, in their order. */
  async function groupFiles(selectedFiles, { getListing, includesCompanions, signal }) {
    const selections = await loadSelections(selectedFiles, { getListing, signal });
    const nameLists = [];
    await forEachInSlices(scheduler, selectedFiles, (file, index) => {
      const selection = selections[index];
      if (!selection.groupedNames.has(file.name)) {
        const names = collectNames(selection, file.name, includesCompanions);
        names.forEach((name) => selection.groupedNames.add(name));
        nameLists.push({ selection, names });
      }
    });
    throwIfCancelled(signal);
    return mapInSlices(scheduler, nameLists, buildGroup);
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
