import { CodedError } from '@/core/errors';
import { EVENTS } from '@/core/events';
import { sortByText } from '@/core/sortKeys';
import { foldText } from '@/core/text';
import { buildScopeCondition } from '@/database/scopeCondition';
import { createTagRepository } from '@/database/tagRepository';
import { findCoverFile } from '../favorites/findCoverFile';

export const MAX_TAG_LENGTH = 60;

/** Returns `text` in NFC, trimmed and with single spaces. */
export function normalizeTag(text) {
  return text.normalize('NFC').trim().replace(/\s+/g, ' ');
}

function parseTag(text) {
  const tag = normalizeTag(text);
  if (tag.length === 0 || tag.length > MAX_TAG_LENGTH) {
    throw new CodedError(
      'INVALID_TAG',
      `tag length must be between 1 and ${MAX_TAG_LENGTH}, received ${tag.length}`,
      { details: { maxLength: MAX_TAG_LENGTH } },
    );
  }
  return tag;
}

/**
 * Tags that differ only in letter case are one tag. A change covers both files of a pair. The
 * userData service decides which file a tag belongs to.
 */
export function createTagService({ database, events, files, settings }) {
  const repository = createTagRepository(database);

  async function publishChange(write) {
    await write;
    events.emit(EVENTS.tagsChanged);
  }

  function isLastUsedTag(tag) {
    return foldText(settings.getSettings().lastUsedTag ?? '') === foldText(tag);
  }

  async function addTag(rowIds, text) {
    const enteredTag = parseTag(text);
    const tag = (await repository.findSpelling(enteredTag)) ?? enteredTag;
    await publishChange(repository.addTag(await files.expandPairs(rowIds), tag));
    await settings.updateSettings({ lastUsedTag: tag });
  }

  async function removeTag(rowIds, tag) {
    await publishChange(repository.removeTag(await files.expandPairs(rowIds), tag));
  }

  /** Renaming to another existing tag merges the two, in the spelling of that tag. */
  async function renameTag(tag, text) {
    const enteredTag = parseTag(text);
    const isRespelling = foldText(enteredTag) === foldText(tag);
    const newTag = isRespelling
      ? enteredTag
      : ((await repository.findSpelling(enteredTag)) ?? enteredTag);
    await publishChange(repository.renameTag(tag, newTag));
    if (isLastUsedTag(tag)) {
      await settings.updateSettings({ lastUsedTag: newTag });
    }
  }

  async function deleteTag(tag) {
    await publishChange(repository.deleteTag(tag));
    if (isLastUsedTag(tag)) {
      await settings.updateSettings({ lastUsedTag: null });
    }
  }

  async function countTags(scope) {
    return sortByText(await repository.countTags(buildScopeCondition(scope)), ({ tag }) => tag);
  }

  /** Returns `tagCount`, and as `tagSets` the `limit` most used tags with `scope` and `coverFile`. */
  async function getTagSets(limit) {
    const tagCounts = await countTags({ type: 'all' });
    const tagSets = [];
    tagCounts.sort((left, right) => right.photoCount - left.photoCount);
    for (const { tag, photoCount } of tagCounts.slice(0, limit)) {
      const scope = { type: 'tag', tag };
      const coverFile = await findCoverFile(files, scope, tagSets);
      tagSets.push({ tag, photoCount, scope, coverFile });
    }
    return { tagCount: tagCounts.length, tagSets };
  }

  return {
    countTags,
    getTagSets,
    addTag,
    removeTag,
    renameTag,
    deleteTag,
  };
}
