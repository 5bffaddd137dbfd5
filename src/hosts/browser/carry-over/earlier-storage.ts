import { Fault } from '@/core/api/faults';
import {
  CARRIED_PREFERENCES,
  checksumOf,
  DATABASE_FILE,
  type Offer,
  type OfferedFile,
} from '@/hosts/shared/carry-over';

/*
 * Where version 1.1 and earlier kept a library:
 *
 *   localStorage  <libraryId>/<preference>
 *   OPFS          <libraryId>/pool/.opaque/<random name>   sqlite-wasm's pool of files
 *                 <libraryId>/damaged-<time>-<name>        what "Start a new index" set aside
 *
 * A file of the pool starts with a header, which starts with the path that SQLite knows it by.
 */

const LIBRARY_ID = /^[0-9a-f]{32}(?=\/|$)/;
const POOL_HEADER_BYTES = 4096;
const POOL_PATH_BYTES = 512;

const keysOf = (libraryId: string): string[] =>
  Object.keys(localStorage).filter((key) => key.startsWith(`${libraryId}/`));

async function directoryNames(): Promise<string[]> {
  const names: string[] = [];
  for await (const name of (await navigator.storage.getDirectory()).keys()) names.push(name);
  return names;
}

/** The libraries at this address, of whatever folders. */
export async function storedLibraryIds(): Promise<string[]> {
  // A private window may refuse its files. Should it hold preferences, `readOffer` says so.
  const directories = await directoryNames().catch(() => []);
  const names = [...Object.keys(localStorage), ...directories];
  return [...new Set(names.flatMap((name) => LIBRARY_ID.exec(name) ?? []))];
}

function offered(name: string, content: Blob): OfferedFile {
  return {
    name,
    size: content.size,
    async read(offset, length) {
      const bytes = new Uint8Array(await content.slice(offset, offset + length).arrayBuffer());
      return { bytes, checksum: await checksumOf(bytes) };
    },
  };
}

async function offeredFromPool(file: File): Promise<OfferedFile> {
  const [name = ''] = (await file.slice('/'.length, POOL_PATH_BYTES).text()).split('\0');
  // Content under a garbled header is kept all the same.
  const known = DATABASE_FILE.test(name) ? name : `damaged-${file.name}`;
  return offered(known, file.slice(POOL_HEADER_BYTES));
}

async function filesIn(directory: FileSystemDirectoryHandle): Promise<OfferedFile[]> {
  const files: OfferedFile[] = [];
  for await (const entry of directory.values()) {
    if (entry.kind === 'directory') files.push(...(await filesIn(entry)));
    else if (directory.name === '.opaque') files.push(await offeredFromPool(await entry.getFile()));
    else files.push(offered(entry.name, await entry.getFile()));
  }
  return files.filter(({ size }) => size > 0);
}

async function filesOf(libraryId: string): Promise<OfferedFile[]> {
  if (!(await directoryNames()).includes(libraryId)) return [];
  return filesIn(await (await navigator.storage.getDirectory()).getDirectoryHandle(libraryId));
}

/** Only reads: the database is never opened here. */
export async function readOffer(libraryId: string): Promise<Offer> {
  const preferences: Offer['preferences'] = {};
  for (const key of CARRIED_PREFERENCES) {
    const value = localStorage.getItem(`${libraryId}/${key}`);
    if (value !== null) preferences[key] = value;
  }
  const files = await filesOf(libraryId).catch((cause: unknown) => {
    throw new Fault('storage_unavailable', { cause });
  });
  return { libraryId, preferences, files };
}

export async function eraseStored(libraryId: string): Promise<void> {
  if ((await directoryNames()).includes(libraryId))
    await (await navigator.storage.getDirectory()).removeEntry(libraryId, { recursive: true });
  for (const key of keysOf(libraryId)) localStorage.removeItem(key);
}
