import { createTextSortKey } from '@/core/sortKeys';
import { forEachIndex } from '@/core/slices';
import { findMaxRowId } from './rowIdLists';

/** The length of a section key of the date sort, by what one section spans. */
const DATE_KEY_LENGTHS = { year: 'YYYY'.length, month: 'YYYY-MM'.length, day: 'YYYY-MM-DD'.length };

/** Sets `start` of each section, and returns the number of tiles. */
export function assignStarts(sections) {
  let tileCount = 0;
  for (const section of sections) {
    section.start = tileCount;
    tileCount += section.count;
  }
  return tileCount;
}

/** A computation that returns `sections` in the natural order of their keys, with key null last. */
export function* sortByKeyText(sections, direction) {
  const sectionsBySortKey = new Map();
  const namedSections = sections.filter(({ key }) => key !== null);
  yield* forEachIndex(namedSections.length, (index) => {
    const section = namedSections[index];
    sectionsBySortKey.set(`${createTextSortKey(section.key)}\0${section.key}`, section);
  });
  const sortKeys = [...sectionsBySortKey.keys()].sort();
  return [
    ...(direction === 'ascending' ? sortKeys : sortKeys.reverse()).map((sortKey) =>
      sectionsBySortKey.get(sortKey),
    ),
    ...sections.filter(({ key }) => key === null),
  ];
}

/** A computation that joins the ranges `sections` of `rowIds`. A tile stays only in its first. */
export function* joinSections(rowIds, sections) {
  const isListed = new Uint8Array(findMaxRowId(rowIds) + 1);
  const joinedRowIds = new Int32Array(rowIds.length);
  const joinedSections = [];
  let tileCount = 0;
  for (const section of sections) {
    const start = tileCount;
    for (let index = section.start, end = index + section.count; index < end; index += 1) {
      const rowId = rowIds[index];
      if (isListed[rowId] === 0) {
        isListed[rowId] = 1;
        joinedRowIds[tileCount] = rowId;
        tileCount += 1;
      }
    }
    if (tileCount > start) {
      joinedSections.push({ ...section, start, count: tileCount - start });
    }
    yield;
  }
  return { rowIds: joinedRowIds.subarray(0, tileCount), sections: joinedSections };
}

/** Joins the days of the date sort into sections of one `dateUnit`: year, month or day. */
export function groupDays(daySections, dateUnit) {
  const sections = [];
  for (const { key: dayKey, start, count } of daySections) {
    const key = dayKey?.slice(0, DATE_KEY_LENGTHS[dateUnit]) ?? null;
    const lastSection = sections[sections.length - 1];
    if (lastSection?.key === key) {
      lastSection.count += count;
    } else {
      sections.push({ key, start, count });
    }
  }
  return sections;
}

/** Returns the `sections` of a ranking with their ranges in `rowIds`, which lacks some of its tiles. */
export function locateSections({ rowIds: rankedRowIds, sections }, rowIds) {
  let rankedIndex = 0;
  let index = 0;
  const locatedSections = sections.map((section) => {
    const start = index;
    for (const end = rankedIndex + section.count; rankedIndex < end; rankedIndex += 1) {
      index += Number(rankedRowIds[rankedIndex] === rowIds[index]);
    }
    return { ...section, start, count: index - start };
  });
  return locatedSections.filter((section) => section.count > 0);
}
