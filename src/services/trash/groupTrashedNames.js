import { foldText } from '@/core/text';
import {
  createSidecarIndex,
  getCompanionKey,
  getRenamedSidecarName,
  getSharedStem,
  isSidecarName,
} from '@/formats/companions';
import { getCopySuffix } from '@/services/fileOperations/fileNames';

// A group lists the files of one directory that are restored together, as { name, ownerName }.
// Only a sidecar has an ownerName, and it comes after that owner.

const hasCaseVariant = (group, name) =>
  group.some((member) => foldText(member.name) === foldText(name));

/** A computation that groups the file names of a directory with their companions and sidecars. */
export function* groupTrashedNames(names) {
  const sidecarIndex = createSidecarIndex();
  for (const name of names) {
    sidecarIndex.addName(name);
    yield;
  }

  const groups = [];
  const groupsByKey = new Map();
  const groupsBySidecarName = new Map();
  for (const name of names.filter((other) => !isSidecarName(other))) {
    const sidecarNames = sidecarIndex.findSidecarNames(name);
    const relatedGroup =
      groupsByKey.get(getCompanionKey(name)) ?? groupsBySidecarName.get(sidecarNames[0]);
    const group = relatedGroup && !hasCaseVariant(relatedGroup, name) ? relatedGroup : [];
    if (group !== relatedGroup) {
      groups.push(group);
    }
    group.push({ name });
    groupsByKey.set(getCompanionKey(name), group);
    for (const sidecarName of sidecarNames) {
      if (!groupsBySidecarName.has(sidecarName) && !hasCaseVariant(group, sidecarName)) {
        group.push({ name: sidecarName, ownerName: name });
        groupsBySidecarName.set(sidecarName, group);
      }
    }
    yield;
  }

  const unownedNames = names.filter(
    (name) => isSidecarName(name) && !groupsBySidecarName.has(name),
  );
  return groups.concat(unownedNames.map((name) => [{ name }]));
}

function addCopySuffix(name, copyNumber) {
  const stem = getSharedStem(name);
  return stem + getCopySuffix(copyNumber) + name.slice(stem.length);
}

/** Returns the names of `group` with the suffix of `copyNumber`, which is none for 1. */
export function getNumberedNames(group, copyNumber) {
  return group.map(({ name, ownerName }) =>
    ownerName
      ? getRenamedSidecarName(name, ownerName, addCopySuffix(ownerName, copyNumber))
      : addCopySuffix(name, copyNumber),
  );
}
