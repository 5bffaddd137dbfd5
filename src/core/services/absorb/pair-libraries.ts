import type { OtherLibrary } from '@/core/api';
import type { Breathe } from '@/core/rules/breathe';
import { ANYWHERE, IN_ANOTHER_LIBRARY } from '@/core/rules/identity/criteria';
import { matchPictures, type Sought } from '@/core/rules/identity/match';
import type { OtherPicture } from '@/core/store/absorb/away-rows';
import { shelvedPictures, type ShelvedPicture } from '@/core/store/absorb/other-library';
import type { Db } from '@/core/store/schema';
import { allKnownPictures, type KnownPicture } from '@/core/store/screenshots/fingerprints';

interface Pairing {
  /** The other library's screenshots, oldest first. */
  pictures: OtherPicture[];
  shelved: ShelvedPicture[];
  /** For those of either kind that have a screenshot here. */
  pairs: Map<Sought, KnownPicture>;
}

/** Finds each picture of the other library among the screenshots here. */
export async function pairLibraries(
  db: Db,
  other: Db,
  { placeHere, breathe }: Pick<OtherLibrary, 'placeHere'> & { breathe: Breathe },
): Promise<Pairing> {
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
  const pairs = await matchPictures(pictures, here, IN_ANOTHER_LIBRARY, breathe);
  const paired = new Set(pairs.values());
  const free = here.filter((picture) => !paired.has(picture));
  const claims = await matchPictures(shelved, free, ANYWHERE, breathe);
  return { pictures, shelved, pairs: new Map<Sought, KnownPicture>([...pairs, ...claims]) };
}
