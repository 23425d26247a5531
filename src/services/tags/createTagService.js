import { CodedError } from '@/core/errors';
import { EVENTS } from '@/core/events';
import { rebasePath } from '@/core/paths';
import { foldText } from '@/core/text';
import { buildScopeCondition } from '@/database/scopeCondition';
import { createTagRepository } from '@/database/tagRepository';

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

const isRelocation = ({ from, to }) => from.sourceId !== to.sourceId || from.path !== to.path;

/**
 * Tags belong to a location, `{ sourceId, path }`, and so outlive the index. Tags that differ only
 * in letter case are one tag. Every method that follows a file operation is safe to repeat.
 */
export function createTagService({ database, events, settings }) {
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
    await publishChange(repository.addTag(rowIds, tag));
    await settings.updateSettings({ lastUsedTag: tag });
  }

  /** Renaming to an existing tag merges the two. */
  async function renameTag(tag, text) {
    const newTag = parseTag(text);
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

  /** Moves the tags of each `from` location to its `to` location, beside the tags there. */
  function moveFileTags(pairs) {
    return publishChange(repository.moveFileTags(pairs.filter(isRelocation)));
  }

  async function moveDirectoryTags(from, to) {
    const paths = await repository.getTaggedPathsBelow(from);
    await moveFileTags(
      paths.map((path) => ({
        from: { sourceId: from.sourceId, path },
        to: { sourceId: to.sourceId, path: rebasePath(path, from.path, to.path) },
      })),
    );
  }

  return {
    countTags: (scope) => repository.countTags(buildScopeCondition(scope)),
    addTag,
    removeTag: (rowIds, tag) => publishChange(repository.removeTag(rowIds, tag)),
    renameTag,
    deleteTag,
    copyFileTags: (pairs) => publishChange(repository.copyFileTags(pairs)),
    moveFileTags,
    moveDirectoryTags,
    removeFileTags: (locations) => publishChange(repository.removeFileTags(locations)),
    refreshHashes: repository.refreshHashes,
    getOrphans: repository.getOrphans,
  };
}
