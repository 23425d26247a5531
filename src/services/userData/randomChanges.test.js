import * as fc from 'fast-check';
import sharp from 'sharp';
import { buildImage } from '@dev/testing/buildImage';
import { launchWithUserData } from '@dev/testing/userData';

const PICTURE_COUNT = 5;
const VERSION_COUNT = 3;
const TAGGED_PICTURES = [0, 1, 2];
const PATHS = ['1.jpg', '2.jpg', 'Trip/1.jpg', 'Trip/2.jpg', 'Trip/Backup/1.jpg', '2021/1.jpg'];

// Each source also has a photo that never changes, because an empty source is not scanned.
const location = fc.record({ sourceIndex: fc.nat(1), path: fc.constantFrom(...PATHS) });
const picture = fc.nat(PICTURE_COUNT - 1);
const buildChange = (kind, fields = {}) => fc.record({ kind: fc.constant(kind), ...fields });
const change = fc.oneof(
  buildChange('move', { from: location, to: location }),
  buildChange('swap', { from: location, to: location }),
  buildChange('copy', { from: location, to: location }),
  buildChange('edit', { from: location }),
  buildChange('delete', { from: location }),
  buildChange('write', { to: location, picture }),
  buildChange('renameDirectory', { sourceIndex: fc.nat(1) }),
  buildChange('scan', { sourceIndex: fc.nat(1) }),
  buildChange('clearIndex'),
);

/** `versions[picture]` holds the bytes of the original and of its edits. */
let versions;

beforeAll(async () => {
  versions = [];
  for (let index = 0; index < PICTURE_COUNT; index += 1) {
    const original = await buildImage({ seed: 900 + index });
    const edits = [60, 40].map((quality) => sharp(original).jpeg({ quality }).toBuffer());
    versions.push([original, ...(await Promise.all(edits))]);
  }
});

/** Returns `{ picture, version }` of the bytes of a file, or null. */
function identifyBytes(bytes) {
  const index = versions.flat().findIndex((candidate) => candidate.equals(bytes));
  return index === -1
    ? null
    : { picture: Math.floor(index / VERSION_COUNT), version: index % VERSION_COUNT };
}

/** Picture N starts at PATHS[N], with the tag "N" and slot N + 1 if it is one of TAGGED_PICTURES. */
async function launchLibraries() {
  const context = await launchWithUserData(['fixed.jpg']);
  const libraries = [context.library, await context.addLibrary(['fixed.jpg'], { name: 'Archive' })];
  versions.forEach(([original], index) => context.library.writeFile(PATHS[index], original));
  await context.library.rescan();
  for (const index of TAGGED_PICTURES) {
    await context.library.addTag(PATHS[index], String(index));
    await context.library.assignSlot(index + 1, 'file', PATHS[index]);
  }
  return { ...context, libraries };
}

/** A change to a file that does not exist does nothing. */
async function applyChange({ services, libraries }, { kind, from, to, ...fields }) {
  const exists = ({ sourceIndex, path }) => libraries[sourceIndex].listFiles().includes(path);
  const read = ({ sourceIndex, path }) => libraries[sourceIndex].readFile(path);
  const write = ({ sourceIndex, path }, bytes) => libraries[sourceIndex].writeFile(path, bytes);
  const move = (origin, target) =>
    libraries[origin.sourceIndex].moveEntry(
      origin.path,
      target.path,
      libraries[target.sourceIndex],
    );
  const actions = {
    move: () => move(from, to),
    swap() {
      const temporary = { ...from, path: '.swap' };
      move(from, temporary);
      exists(to) && move(to, from);
      move(temporary, to);
    },
    copy: () => write(to, read(from)),
    edit() {
      const content = identifyBytes(read(from));
      write(from, versions[content.picture][(content.version + 1) % VERSION_COUNT]);
    },
    delete: () => libraries[from.sourceIndex].deleteEntry(from.path),
    write: () => write(to, versions[fields.picture][0]),
    renameDirectory() {
      const library = libraries[fields.sourceIndex];
      const hasFiles = (name) => library.listFiles().some((path) => path.startsWith(`${name}/`));
      hasFiles('Trip') && !hasFiles('2021') && library.moveEntry('Trip', '2021');
    },
    scan: () => libraries[fields.sourceIndex].rescan(),
    clearIndex: () => services.maintenance.clearIndex(),
  };
  if (!from || exists(from)) {
    await actions[kind]();
  }
}

/** Returns `{ label, picture }` for each visible tag and slot of `library`; equal when right. */
async function readAssignments({ services }, library) {
  const favorites = services.favorites
    .getFavorites()
    .filter(({ targetId, sourceId }) => targetId !== null && sourceId === library.id);
  const labels = [
    ...Object.entries(await library.getTags()).flatMap(([path, tags]) =>
      tags.map((tag) => ({ kind: 'tag', label: Number(tag), path })),
    ),
    ...favorites.map(({ slot, path }) => ({ kind: 'slot', label: slot - 1, path })),
  ];
  return labels.map((item) => ({
    ...item,
    picture: identifyBytes(library.readFile(item.path))?.picture,
  }));
}

function assertProperty(arbitrary, checkChanges) {
  const property = fc.asyncProperty(
    fc.array(arbitrary, { minLength: 4, maxLength: 14, size: 'max' }),
    async (changes) => {
      const context = await launchLibraries();
      await checkChanges(context, changes);
      await context.device.shutDown();
    },
  );
  return fc.assert(property, { seed: 13, numRuns: 15 });
}

const SCAN_ALL = [0, 1].map((sourceIndex) => ({ kind: 'scan', sourceIndex }));

test('random changes never leave a tag or a slot on a different picture', () =>
  assertProperty(change, async (context, changes) => {
    for (const nextChange of [...changes, ...SCAN_ALL]) {
      await applyChange(context, nextChange);
      if (nextChange.kind === 'scan') {
        const items = await readAssignments(context, context.libraries[nextChange.sourceIndex]);
        expect(items.filter((item) => item.label !== item.picture)).toEqual([]);
      }
    }
  }));

const LOSSLESS_KINDS = ['swap', 'renameDirectory', 'scan', 'clearIndex'];

test('random renames and swaps lose no tag and no slot', () =>
  assertProperty(
    change.filter(({ kind }) => LOSSLESS_KINDS.includes(kind)),
    async (context, changes) => {
      for (const nextChange of [...changes, ...SCAN_ALL]) {
        await applyChange(context, nextChange);
      }

      const items = await Promise.all(
        context.libraries.map((library) => readAssignments(context, library)),
      );
      const describeItem = (item) => `${item.kind} ${item.label} on ${item.picture}`;
      expect(items.flat().map(describeItem).sort()).toEqual(
        ['slot', 'tag'].flatMap((kind) =>
          TAGGED_PICTURES.map((index) => `${kind} ${index} on ${index}`),
        ),
      );
    },
  ));
