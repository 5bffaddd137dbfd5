import { chunk } from 'es-toolkit/array/chunk';
import type { OnProgress, OtherLibrary } from '@/core/api';
import { HASHED_A_STEP } from '@/core/api/limits';
import type { PhotoLibrary } from '@/core/api/ports';
import type { Breathe } from '@/core/rules/breathe';
import { ANYWHERE, IN_ANOTHER_LIBRARY } from '@/core/rules/identity/criteria';
import { lookOf } from '@/core/rules/identity/fingerprint';
import { matchPictures, type Sought } from '@/core/rules/identity/match';
import type { OtherPicture } from '@/core/store/absorb/away-rows';
import { shelvedPictures, shownBy, type ShelvedPicture } from '@/core/store/absorb/other-library';
import type { Db } from '@/core/store/schema';
import { allKnownPictures, type KnownPicture } from '@/core/store/screenshots/fingerprints';
import { ROWS_A_STEP } from '../shared/steps';

interface Pairing {
  /** The other library's screenshots, oldest first. */
  pictures: OtherPicture[];
  shelved: ShelvedPicture[];
  /** For those of either kind that have a screenshot here. */
  pairs: Map<Sought, KnownPicture>;
}

interface Options extends Pick<OtherLibrary, 'placeHere'> {
  photos: Pick<PhotoLibrary, 'hashesOf'>;
  breathe: Breathe;
  onProgress: OnProgress;
}

/** Hashing every file would take minutes. One that is unchanged has the hash that the other library took. */
async function fillInHashes(
  here: readonly KnownPicture[],
  theirs: readonly KnownPicture[],
  { photos, onProgress }: Options,
): Promise<void> {
  const fileOf = ({ assetId, stamp }: KnownPicture): string => `${stamp} ${assetId}`;
  const known = new Map(theirs.map((picture) => [fileOf(picture), picture.hash]));
  for (const picture of here) picture.hash ??= known.get(fileOf(picture)) ?? null;

  const unhashed = here.filter(({ hash, present }) => present && !hash);
  for (const [at, some] of chunk(unhashed, HASHED_A_STEP).entries()) {
    onProgress(at * HASHED_A_STEP, unhashed.length);
    const hashes = await photos.hashesOf?.(some.map(({ assetId: id, stamp }) => ({ id, stamp })));
    some.forEach((picture, place) => (picture.hash = hashes?.[place] ?? null));
  }
}

/** Version 1 kept no fingerprints. A picture that is no longer as it left it is sought by its text. */
async function fillInLooks(
  other: Db,
  { theirs, here }: Record<'theirs' | 'here', readonly KnownPicture[]>,
  breathe: Breathe,
): Promise<void> {
  const fileOf = ({ assetId, modifiedAt }: KnownPicture): string => `${modifiedAt} ${assetId}`;
  const untouched = new Set(here.map(fileOf));
  const sought = theirs.filter((picture) => !picture.digest && !untouched.has(fileOf(picture)));
  for (const some of chunk(sought, ROWS_A_STEP)) {
    for (const picture of some) {
      const shown = await shownBy(other, picture.key);
      if (shown) Object.assign(picture, lookOf(shown));
    }
    await breathe();
  }
}

/** Finds each picture of the other library among the screenshots here. */
export async function pairLibraries(db: Db, other: Db, options: Options): Promise<Pairing> {
  const { placeHere, breathe } = options;
  const pictures = (await allKnownPictures(other, breathe)).map((picture) => {
    const { id, folder } = placeHere(picture.assetId);
    return { ...picture, assetId: id, folder };
  });
  // A removal that outlived "Delete all" has no place.
  const shelved = (await shelvedPictures(other)).map((picture) => ({
    ...picture,
    assetId: picture.assetId && placeHere(picture.assetId).id,
  }));

  const here = await allKnownPictures(db, breathe);
  if ([...pictures, ...shelved].some(({ hash }) => hash))
    await fillInHashes(here, pictures, options);
  await fillInLooks(other, { theirs: pictures, here }, breathe);

  const pairs = await matchPictures(pictures, here, IN_ANOTHER_LIBRARY, breathe);
  const paired = new Set(pairs.values());
  const free = here.filter((picture) => !paired.has(picture));
  const claims = await matchPictures(shelved, free, ANYWHERE, breathe);
  return { pictures, shelved, pairs: new Map<Sought, KnownPicture>([...pairs, ...claims]) };
}
