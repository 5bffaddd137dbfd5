import { chmodSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createFolderLibrary } from '@/hosts/node/adapters/folder-library';
import { createGallery } from '@/hosts/node/pictures/gallery';
import { renderHere } from '@/hosts/node/pictures/renderings';
import { temporaryHome } from './desktop';

const NOBODY = 65_534;

const open = [];
afterEach(() => Promise.all(open.splice(0).map((photos) => photos.close())));

/** The desktop's photo library on these folders of a new home, which holds these files. */
export function openRealFolders(files, watched = ['shots']) {
  const home = temporaryHome(files);
  chmodSync(home, 0o755);
  const at = (path) => join(home, path);
  const photos = createFolderLibrary(
    watched.map((path, n) => ({ path: at(path), prefix: n === 0 ? '' : `/${n + 1}/` })),
    { get: async () => 'all' },
    createGallery(renderHere),
  );
  open.push(photos);
  return {
    photos,
    at,
    ids: async () => (await photos.list([])).map(({ id }) => id).sort(),
    write(path, content = path) {
      mkdirSync(dirname(at(path)), { recursive: true });
      writeFileSync(at(path), content);
    },
  };
}

/** Files whose content is their own path. */
export const named = (...paths) => Object.fromEntries(paths.map((path) => [path, path]));

/** Does the work while these paths have these modes. Modes do not bind root, who is nobody meanwhile. */
export async function withModes(modes, work) {
  const isRoot = process.geteuid() === 0;
  for (const [path, mode] of Object.entries(modes)) chmodSync(path, mode);
  if (isRoot) process.seteuid(NOBODY);
  try {
    return await work();
  } finally {
    if (isRoot) process.seteuid(0);
    for (const path of Object.keys(modes)) chmodSync(path, 0o755);
  }
}

/** Tries the expectations again and again, until they hold or half a minute is over. */
export async function eventually(check) {
  for (let tries = 0; tries < 600; tries++) {
    try {
      return await check();
    } catch {
      await sleep(50);
    }
  }
  return check();
}
