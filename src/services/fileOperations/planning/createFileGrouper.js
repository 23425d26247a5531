import { forEachPage, mapConcurrently } from '@/core/concurrency';
import { toFileId } from '@/core/fileIdentity';
import { forEachInSlices, mapInSlices, scaleOptions } from '@/core/slices';
import { areCompanions, isPair, isSidecarName } from '@/formats/companions';
import { toSizeAndMtime } from '../createDiskView';
import { getChild, getParent } from '../locations';
import { indexRelations } from './indexRelations';

const CONCURRENT_LISTING_COUNT = 6;
const ENTRIES_PER_TASK = 2000;

// A group is { directory, members }: the files of one directory that get one new stem and one
// suffix. A member is { name, role, from, rowId, expected }. Its role is selected, companion,
// sidecar, or sharedSidecar when a file outside the group needs it too. Sidecars come last and also
// have `ownerNames`. A sharedSidecar has `isUnused` when all its owners are in some group. A photo
// has its best known `date`, and `isUnread` until the index has read it.

function toMember({ directory, listing }, fields) {
  const { name, role, rowId = null, date, isUnread, ownerNames, isUnused } = fields;
  const entry = listing.nodesByName.get(name)?.entry;
  return {
    name,
    role,
    date,
    isUnread,
    ownerNames,
    isUnused,
    from: getChild(directory, name),
    rowId,
    expected: entry && toSizeAndMtime(entry),
  };
}

/**
 * What groupFiles holds for one directory. The maps are by name. `shots` has the row id, the date
 * and what isPair compares, of the indexed files that are selected or share the stem of one.
 */
const createSelection = (directory) => ({
  directory,
  contents: null,
  selectedFiles: new Map(),
  shots: new Map(),
  groupedNames: new Set(),
});

function buildPhotoMember({ contents, selectedFiles, shots }, name) {
  const selectedFile = selectedFiles.get(name);
  return toMember(contents, {
    name,
    role: selectedFile ? 'selected' : 'companion',
    rowId: shots.get(name)?.rowId,
    date: shots.get(name)?.date,
    isUnread: selectedFile?.isUnread,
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
  async function readContents(directory, listing) {
    return { directory, listing, relations: await scheduler.run(indexRelations(listing)) };
  }

  function loadContents(selections, { getListing, signal, onProgress }) {
    let entryCount = 0;
    let lastYield;
    async function loadDirectory(selection) {
      const listing = await getListing(selection.directory);
      // Cached listings resolve without a new task, so many small ones would hold the thread.
      entryCount += listing.nodesByName.size;
      if (entryCount >= ENTRIES_PER_TASK) {
        entryCount = 0;
        lastYield = scheduler.yieldThread(signal);
      }
      await lastYield;
      selection.contents = await readContents(selection.directory, listing);
    }
    const options = { concurrency: CONCURRENT_LISTING_COUNT, signal, onProgress };
    return mapConcurrently(selections, loadDirectory, options);
  }

  /** Looks up the `shots` that `selections` lack. Selecting whole pairs leaves none. */
  async function loadShots(selectedFiles, selections, options) {
    const requestsById = new Map();
    function addRequests(file, index) {
      const { directory, contents, shots } = selections[index];
      for (const name of contents.relations.getRelatedNames(file.name)) {
        if (!shots.has(name) && !isSidecarName(name)) {
          const location = getChild(directory, name);
          requestsById.set(toFileId(location), { location, name, shots });
        }
      }
    }
    async function loadPage(requests) {
      const rows = await relocationRepository.getShotsAt(requests.map(({ location }) => location));
      for (const row of rows) {
        const { name, shots } = requests[row.locationIndex];
        shots.set(name, Object.assign(row, { name }));
      }
    }
    await forEachInSlices(scheduler, selectedFiles, addRequests, { signal: options.signal });
    await forEachPage([...requestsById.values()], loadPage, options);
  }

  /** Returns the selection of the directory of each of `selectedFiles`. */
  async function loadSelections(selectedFiles, options) {
    const selectionsById = new Map();
    function addFile(file) {
      const directory = getParent(file);
      const directoryId = toFileId(directory);
      const selection = selectionsById.get(directoryId) ?? createSelection(directory);
      selectionsById.set(directoryId, selection);
      selection.selectedFiles.set(file.name, file);
      if (file.rowId !== undefined) {
        selection.shots.set(file.name, file);
      }
      return selection;
    }
    const selections = await mapInSlices(scheduler, selectedFiles, addFile, {
      signal: options.signal,
    });
    await loadContents([...selectionsById.values()], scaleOptions(options, 0, 0.9));
    await loadShots(selectedFiles, selections, scaleOptions(options, 0.9, 1));
    return selections;
  }

  /** Groups `selectedFiles` in their order. Each is a file of the loader, or a location with a `name`. */
  async function groupFiles(selectedFiles, options) {
    const selections = await loadSelections(selectedFiles, scaleOptions(options, 0, 0.8));
    const nameLists = [];
    function addNameList(file, index) {
      const selection = selections[index];
      if (!selection.groupedNames.has(file.name)) {
        const names = collectNames(selection, file.name, options.includesCompanions);
        names.forEach((name) => selection.groupedNames.add(name));
        nameLists.push({ selection, names });
      }
    }
    await forEachInSlices(scheduler, selectedFiles, addNameList, scaleOptions(options, 0.8, 0.9));
    return mapInSlices(scheduler, nameLists, buildGroup, scaleOptions(options, 0.9, 1));
  }

  /** Groups every file of one branch of `listTree`, whatever its type. Each is in one group. */
  async function groupBranch({ directory, listing }) {
    const contents = await readContents(directory, listing);
    const knownFiles = await listingRepository.getKnownFiles(directory.sourceId, directory.path);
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
            : { name, role: 'selected', rowId: knownFiles.get(name)?.rowId },
        );
      members.forEach(({ name }) => groupedNames.add(name));
      groups.push({ directory, members: members.map((fields) => toMember(contents, fields)) });
    });
    return groups;
  }

  return { groupFiles, groupBranch };
}
