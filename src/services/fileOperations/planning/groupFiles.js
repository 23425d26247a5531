import { foldText } from '@/core/text';
import { createListingRepository } from '@/database/listingRepository';
import { areCompanions, getCompanionKey, isSidecarName, isSidecarOf } from '@/formats/companions';
import { toVersion } from '../createDiskView';
import { getChild, getParent, toLocationKey } from '../locations';

const NAMES_PER_SLICE = 100;

// A group is { directory, members }: the files of one directory that get one new stem and one
// suffix. A member is { name, role, from, rowId, expected }; its role is selected, companion,
// sidecar, or sharedSidecar when a file outside the group needs it too. Sidecars come last.

/** A computation that returns, for each file name of `listing`, the names that share its stem. */
function* indexByStem(listing) {
  const namesByKey = new Map();
  const relatedNamesByName = new Map();
  for (const [name, { entry }] of listing.nodesByName) {
    if (!entry.isDirectory) {
      const key = getCompanionKey(name);
      const names = namesByKey.get(key) ?? [];
      namesByKey.set(key, names);
      // Names that differ only in letter case need different suffixes, so they stay apart.
      const hasTwin = names.some((otherName) => foldText(otherName) === foldText(name));
      relatedNamesByName.set(name, hasTwin ? [] : names);
      relatedNamesByName.get(name).push(name);
    }
    if (relatedNamesByName.size % NAMES_PER_SLICE === 0) {
      yield;
    }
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

function findSidecars(memberNames, relatedNames) {
  return relatedNames.filter(isSidecarName).flatMap((name) => {
    const ownerNames = relatedNames.filter((otherName) => isSidecarOf(name, otherName));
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

  return { relatedNamesByName, describeMember };
}

function* buildSelectedGroups(files, contentsByDirectory, includesCompanions) {
  const selectedKeys = new Set(files.map(toLocationKey));
  const groupedKeys = new Set();
  const groups = [];
  for (const file of files) {
    if (groupedKeys.has(toLocationKey(file))) {
      continue;
    }
    const directory = getParent(file);
    const toKey = (name) => toLocationKey(getChild(directory, name));
    const contents = contentsByDirectory.get(toLocationKey(directory));
    const relatedNames = contents.relatedNamesByName.get(file.name) ?? [file.name];
    const selectedNames = relatedNames.filter((name) => selectedKeys.has(toKey(name)));
    const names = includesCompanions ? addCompanions(selectedNames, relatedNames) : selectedNames;
    const members = [
      ...names.map((name) => ({
        name,
        role: selectedNames.includes(name) ? 'selected' : 'companion',
      })),
      ...findSidecars(names, relatedNames),
    ];
    groups.push({ directory, members: members.map(contents.describeMember) });
    selectedNames.forEach((name) => groupedKeys.add(toKey(name)));
    yield;
  }
  return groups;
}

/** Groups `files` with their sidecars, in the order of `files`. */
export async function groupFiles(services, files, { getListing, includesCompanions, signal }) {
  const contentsByDirectory = new Map();
  for (const directory of files.map(getParent)) {
    const key = toLocationKey(directory);
    if (!contentsByDirectory.has(key)) {
      const listing = await getListing(directory);
      contentsByDirectory.set(key, await readDirectory(services, directory, listing));
      await services.scheduler.yieldThread(signal);
    }
  }
  const computation = buildSelectedGroups(files, contentsByDirectory, includesCompanions);
  return services.scheduler.run(computation, { signal });
}

/** Groups every file of one branch of `listTree`, whatever its type. */
export async function groupBranch(services, { directory, listing }) {
  const { relatedNamesByName, describeMember } = await readDirectory(services, directory, listing);
  return [...new Set(relatedNamesByName.values())].map((names) => ({
    directory,
    members: [...names.filter((name) => !isSidecarName(name)), ...names.filter(isSidecarName)].map(
      (name) => describeMember({ name, role: 'selected' }),
    ),
  }));
}
