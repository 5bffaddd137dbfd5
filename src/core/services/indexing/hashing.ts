import { chunk } from 'es-toolkit/array/chunk';
import type { OnProgress } from '@/core/api';
import { HASHED_A_STEP } from '@/core/api/limits';
import type { Fingerprint } from '@/core/api/model';
import type { PhotoLibrary } from '@/core/api/ports';
import { stampOf } from '@/core/rules/identity/fingerprint';
import { worthHashing, type Listed } from '@/core/rules/listing/listed';
import { picturesToHash, saveHashes, unhashedKeys } from '@/core/store/listing/hashes';
import type { Db } from '@/core/store/schema';

export type HashSource = Pick<PhotoLibrary, 'hashesOf'>;

export async function hashListed(photos: HashSource, listed: readonly Listed[]): Promise<void> {
  if (!photos.hashesOf) return;
  for (const step of chunk(listed, HASHED_A_STEP)) {
    const hashes = await photos.hashesOf(
      step.map(({ asset }) => ({ id: asset.id, stamp: stampOf(asset) })),
    );
    step.forEach((picture, at) => (picture.hash = hashes[at] ?? null));
  }
}

/** Hashes the listed files that could be taken for one of the sought pictures, and spares the rest. */
export function hashCandidates(
  photos: HashSource,
  listed: readonly Listed[],
  sought: readonly Fingerprint[],
): Promise<void> {
  return hashListed(photos, worthHashing(listed, sought));
}

/** Hashes each file that has a row and no hash yet, newest first. Answers with their number. */
export async function hashTheRest(
  { db, photos }: { db: Db; photos: HashSource },
  isWanted: () => boolean,
  onProgress?: OnProgress,
): Promise<number> {
  if (!photos.hashesOf) return 0;
  const keys = await unhashedKeys(db);
  for (const [at, step] of chunk(keys, HASHED_A_STEP).entries()) {
    if (!isWanted()) break;
    onProgress?.(at * HASHED_A_STEP, keys.length);
    const pictures = await picturesToHash(db, step);
    await saveHashes(db, pictures, await photos.hashesOf(pictures));
  }
  return keys.length;
}
