import { readdir, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import * as z from 'zod/mini';
import { readIfThere, writePrivateFile } from '../adapters/private-files';
import { tryLock, withLock, type Lock } from './lock';

// The catalog is the directory that holds every library, each in a directory of its own:
//
//   lock                   held for a moment by whoever changes any folders.json
//   <id>/folders.json      the record below
//   <id>/lock              held by the library's one writer, for as long as it runs
//   <id>/origin            where that writer can be called
//   <id>/index/            the database
//   <id>/preferences/      one file for each key

const identity = z.object({ inode: z.string(), bornAt: z.nullable(z.string()) });

const folderSchema = z.object({
  path: z.string(),
  prefix: z.string(),
  formerPaths: z.array(z.string()),
  identity,
  /** Of the directories that this folder was before. */
  formerIdentities: z.array(identity),
  /** When it got its path and identity. */
  since: z.number(),
});

const recordSchema = z.object({
  /** See `keys.ts`. It never changes. */
  seed: z.string(),
  folders: z.array(folderSchema),
  /** How many folders it has ever had, so that no prefix is given twice. */
  prefixesGiven: z.number(),
  /** Libraries whose folders have joined, and whose contents the writer has yet to merge. */
  joining: z.array(z.object({ id: z.string(), prefixes: z.record(z.string(), z.string()) })),
});

export type FolderRecord = z.infer<typeof folderSchema>;
export type LibraryRecord = z.infer<typeof recordSchema> & { directory: string };

const RECORD = 'folders.json';

export const idOf = ({ directory }: LibraryRecord): string => basename(directory);
export const catalogOf = (directory: string): string => dirname(directory);

export const tryWriterLock = (directory: string): Lock | null => tryLock(join(directory, 'lock'));

export function withCatalog<Value>(catalog: string, work: () => Promise<Value>): Promise<Value> {
  return withLock(join(catalog, 'lock'), work);
}

/** A library whose record is missing or damaged is found again by its seed, and gets a new one. */
export async function loadRecord(directory: string): Promise<LibraryRecord | null> {
  const text = await readIfThere(join(directory, RECORD));
  try {
    return { ...recordSchema.parse(JSON.parse(text ?? '')), directory };
  } catch {
    return null;
  }
}

export function saveRecord({ directory, ...record }: LibraryRecord): Promise<void> {
  return writePrivateFile(join(directory, RECORD), JSON.stringify(record, null, 2));
}

/** Every library but those that are joining another. */
export async function loadCatalog(catalog: string): Promise<LibraryRecord[]> {
  const names = await readdir(catalog).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return [];
    throw error;
  });
  const ids = names.filter((name) => /^[0-9a-f]{32}$/.test(name));
  const loaded = await Promise.all(ids.map((id) => loadRecord(join(catalog, id))));
  const libraries = loaded.filter((library) => library !== null);
  const joining = libraries.flatMap((library) => library.joining.map(({ id }) => id));
  return libraries.filter((library) => !joining.includes(idOf(library)));
}

/** The record goes first, so that what a crash leaves behind does not pass for a library. */
export async function deleteLibrary(directory: string): Promise<void> {
  await rm(join(directory, RECORD), { force: true });
  await rm(directory, { recursive: true, force: true });
}
