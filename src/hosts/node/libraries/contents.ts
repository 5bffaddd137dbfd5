import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { Fault } from '@/core/api/faults';
import { samplePictures, type SampleRequest } from '@/core/store/screenshots/sample';
import { stampOf } from '../folders/files';
import { hashOf } from '../folders/hashes';
import { onDisk } from '../folders/raw-names';
import type { FolderRecord, LibraryRecord } from './catalog';
import { readLibrary } from './read-library';

/** One folder of one library. */
export interface Member {
  library: LibraryRecord;
  folder: FolderRecord;
}

const SAMPLE_SIZE = 15;

async function hashAt(file: string): Promise<string | null> {
  const found = await stat(onDisk(file)).catch(() => null);
  return found?.isFile() ? hashOf(file, stampOf(found)) : null;
}

/** Whether most of a folder's pictures lie under this path, with the same names and bytes. */
export async function picturesAreAt(
  path: string,
  { library, folder: { prefix } }: Member,
  among: SampleRequest['among'] = 'present',
): Promise<boolean> {
  const request = { among, ids: prefix ? `${prefix}*` : '[^/]*', size: SAMPLE_SIZE };
  const sample = await readLibrary(library.directory, (db) => samplePictures(db, request)).catch(
    (error: unknown) => {
      // A damaged library must not keep another folder from opening.
      if (error instanceof Fault) return null;
      throw error;
    },
  );
  const agreements = await Promise.all(
    (sample ?? []).map(
      async ({ id, hash }) => hash === (await hashAt(join(path, id.slice(prefix.length)))),
    ),
  );
  return agreements.filter(Boolean).length > agreements.length / 2;
}
