import { throwIfCancelled } from '@/core/errors';
import { toFileId } from '@/core/fileIdentity';
import { indexInSlices, mapInSlices } from '@/core/slices';
import { foldText } from '@/core/text';
import { createListingRepository } from '@/database/listingRepository';
import {
  areCompanions,
  getCompanionKey,
  getSharedStem,
  isSidecarName,
  isSidecarOf,
} from '@/formats/companions';
import { toVersion } from '../createDiskView';
import { getChild, getParent } from '../locations';

// A group is { directory, members }: the files of one directory that get one new stem and one
// suffix. A member is { name, role, from, rowId, expected }; its role is selected, companion,
// sidecar, or sharedSidecar when a file outside the group needs it too. Sidecars come last.

const isTwin = (name, otherName) => foldText(name) === foldText(otherName);
const hasTwins = (names) => names.length > 1 && new Set(names.map(foldText)).size < names.length;

/**
 * Twins, names that differ only in letter case, need different suffixes and so different groups.
 * Each then takes only the companions and sidecars that spell the stem as it does.
 */
function separateTwins(names) {
  const nameLists = [];
  for (const name of names) {
    const nameList = nameLists.find(
      (others) =>
        getSharedStem(others[0]) === getSharedStem(name) &&
        !others.some((otherName) => isTwin(name, otherName)),
    );
    if (nameList) {
      nameList.push(name);
    } else {
      nameLists.push([name]);
    }
  }
  return nameLists;
}

/** A computation that returns, for each file name of `listing`, the names that share its stem. */
function* indexByStem(listing) {
  const namesByKey = new Map();
  for (const [name, { entry }] of listing.nodesByName) {
    if (!entry.isDirectory) {
      const key = getCompanionKey(name);
      namesByKey.set(key, [...(namesByKey.get(key) ?? []), name]);
    }
    yield;
  }
  const relatedNamesByName = new Map();
  for (const names of namesByKey.values()) {
    for (const nameList of hasTwins(names) ? separateTwins(names) : [names]) {
      nameList.forEach((name) => relatedNamesByName.set(name, nameList));
    }
    yield;
  }
  return relatedNamesByName;
}

function addCompanions(selectedNames, relatedNames) {
  const names = new Set(selectedNames);
  // The iteration also visits what it adds: a RAW file brings its JPEG, and that its video.
  for (const name of names) {
    relatedNames.filter((other) => areCompanions(name, other)).forEach((other) => names.add(other));
  }
  return [...names];
}

/** `a.xmp` is needed by a.JPG too, although that twin of a.jpg is in another group. */
function findSidecars(memberNames, relatedNames, listing) {
  const addTwins = (name) =>
    listing.findEquivalentNames(name).filter((twin) => getSharedStem(twin) === getSharedStem(name));
  return relatedNames.filter(isSidecarName).flatMap((name) => {
    const ownerNames = relatedNames.filter((other) => isSidecarOf(name, other)).flatMap(addTwins);
    const memberCount = ownerNames.filter((ownerName) => memberNames.includes(ownerName)).length;
    const role = memberCount === ownerNames.length ? 'sidecar' : 'sharedSidecar';
    return memberCount > 0 ? [{ name, role, ownerNames }] : [];
  });
}

/** Reads what the disk and the index hold for the files of `directory`. */
async function readDirectory({ database, scheduler }, directory, listing) {
  const relatedNamesByName = await scheduler.run(indexByStem(listing));
  const knownFiles = await createListingRepository(database).getKnownFiles(
    directory.sourceId,
    directory.path,
  );

  function describeMember(member) {
    const entry = listing.nodesByName.get(member.name)?.entry;
    return {
      ...member,
      from: getChild(directory, member.name),
      rowId: knownFiles.get(member.name)?.rowId ?? null,
      expected: entry && toVersion(entry),
    };
  }

  return { listing, relatedNamesByName, describeMember };
}

function* buildSelectedGroups(files, { filesByKey, contentsByDirectory, includesCompanions }) {
  const groupedKeys = new Set();
  const groups = [];
  for (const file of files) {
    yield;
    if (groupedKeys.has(toFileId(file))) {
      continue;
    }
    const directory = getParent(file);
    const toKey = (name) => toFileId(getChild(directory, name));
    const contents = contentsByDirectory.get(toFileId(directory));
    const relatedNames = contents.relatedNamesByName.get(file.name) ?? [file.name];
    const selectedNames = relatedNames.filter((name) => filesByKey.has(toKey(name)));
    const names = includesCompanions ? addCompanions(selectedNames, relatedNames) : selectedNames;
    const members = [
      ...names.map((name) => ({
        name,
        role: selectedNames.includes(name) ? 'selected' : 'companion',
      })),
      ...findSidecars(names, relatedNames, contents.listing),
    ];
    groups.push({ directory, members: members.map(contents.describeMember) });
    selectedNames.forEach((name) => groupedKeys.add(toKey(name)));
  }
  return groups;
}

/** Groups `files` with their sidecars, in the order of `files`. */
export async function groupFiles(services, files, { getListing, includesCompanions, signal }) {
  const filesByKey = await indexInSlices(services.scheduler, files, toFileId);
  const parents = await mapInSlices(services.scheduler, files, getParent);
  const contentsByDirectory = new Map();
  for (const [key, directory] of await indexInSlices(services.scheduler, parents, toFileId)) {
    throwIfCancelled(signal);
    const listing = await getListing(directory);
    contentsByDirectory.set(key, await readDirectory(services, directory, listing));
  }
  const options = { filesByKey, contentsByDirectory, includesCompanions };
  return services.scheduler.run(buildSelectedGroups(files, options), { signal });
}

function* buildBranchGroups(directory, { relatedNamesByName, describeMember }) {
  const groups = [];
  for (const [name, names] of relatedNamesByName) {
    if (name === names[0]) {
      const members = [
        ...names.filter((other) => !isSidecarName(other)),
        ...names.filter(isSidecarName),
      ].map((other) => describeMember({ name: other, role: 'selected' }));
      groups.push({ directory, members });
    }
    yield;
  }
  return groups;
}

/** Groups every file of one branch of `listTree`, whatever its type. */
export async function groupBranch(services, { directory, listing }) {
  const contents = await readDirectory(services, directory, listing);
  return services.scheduler.run(buildBranchGroups(directory, contents));
}
