import uuid from 'react-native-uuid';
import { CodedError } from '@/core/errors';
import { toFileId } from '@/core/fileIdentity';
import {
  EMPTY_STATE,
  findBaseState,
  getLinkKey,
  getPhotoValues,
  hasSameValues,
} from './savedStates';
import { editSidecar, parseSidecar } from './sidecarContent';

/** The index has the embedded keywords of a file whose sidecar has none. */
function getFileKeywords(files) {
  return {
    subjects: files.flatMap((file) => file.keywords),
    paths: files.flatMap((file) => file.keywordPaths).map((path) => path.split('/')),
  };
}

/** Of a sidecar that is not the saved one, only the keywords that this app once added are known. */
function getBase(links, sidecar) {
  const states = links.flatMap((link) => [link?.saved, link?.pending]).filter(Boolean);
  const addedKeywords = [...new Set(states.flatMap((state) => state.addedKeywords))];
  const base = links.map((link) => findBaseState(link, sidecar)).find(Boolean);
  return { base: base ?? { ...EMPTY_STATE, addedKeywords }, isKnown: base !== undefined };
}

async function planWrite({ finder, hasher }, { name, templateName, files }, values) {
  const [owner] = files;
  const bytes = templateName === null ? null : await finder.readSidecar(owner, templateName);
  const sidecar = parseSidecar(bytes);
  const linkKey = getLinkKey(owner, name);
  // A renamed or copied photo can have its state under the other key.
  const links = files.flatMap((file) => [file.links[linkKey], ...Object.values(file.links)]);
  const { base, isKnown } = getBase(links, sidecar);
  const write = {
    rowIds: files.map((file) => file.rowId),
    linkKey,
    saved: isKnown ? base : undefined,
  };
  if (isKnown && name === templateName && hasSameValues(base, values)) {
    return { ...write, state: base, item: null };
  }

  const to = finder.locateSidecar(owner, name);
  const { content, state } = editSidecar(sidecar, {
    base,
    values,
    fileKeywords: getFileKeywords(files),
    newSidecarId: uuid.v4(),
  });
  const item = {
    action: 'write',
    from: { sourceId: owner.sourceId, path: owner.path },
    to,
    rowId: owner.rowId,
    content,
    replacedHash: name === templateName ? await hasher.hashBytes(bytes) : null,
  };
  return { ...write, state: { ...state, fileId: toFileId(to) }, item };
}

/**
 * Returns `{ rowIds, linkKey, saved, state, item }` for each sidecar of the photo with `files`.
 * `item` is the file operation item that takes it from `saved`, if known, to `state`. It is null
 * when the sidecar is in that state already.
 */
export async function planPhotoWrites({ finder, hasher }, files) {
  for (const file of files) {
    await finder.requireFile(file);
    if (!file.isRead) {
      throw new CodedError('NOT_READ_YET', `The keywords of ${toFileId(file)} are not indexed`);
    }
  }
  const values = getPhotoValues(files);
  const writes = [];
  for (const target of await finder.findTargets(files)) {
    writes.push(await planWrite({ finder, hasher }, target, values));
  }
  return writes;
}
