import { CodedError } from '@/core/errors';
import { EVENTS } from '@/core/events';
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

/** Tags that differ only in letter case are one tag. The userData service decides whose they are. */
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

  return {
    countTags: (scope) => repository.countTags(buildScopeCondition(scope)),
    addTag,
    removeTag: (rowIds, tag) => publishChange(repository.removeTag(rowIds, tag)),
    renameTag,
    deleteTag,
  };
}
