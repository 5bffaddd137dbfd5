import type { Breathe } from '@/core/rules/breathe';
import { IDENTICAL } from '@/core/rules/identity/criteria';
import { matchPictures } from '@/core/rules/identity/match';
import { isMove } from '@/core/rules/identity/succession';
import { loadChoices } from '@/core/store/choices/choices';
import {
  freeCopiesOfLost,
  isAnyLost,
  lostWithACopy,
  replaceByCopies,
} from '@/core/store/listing/copies';
import { manyKnownPictures } from '@/core/store/screenshots/fingerprints';
import type { Store } from '@/core/store/store';
import type { Steps } from '../shared/steps';
import type { HashSource } from './hashing';

interface CopiesDeps {
  store: Store;
  steps: Steps;
  photos: HashSource;
  breathe: Breathe;
}

/** A move by copying and deleting leaves a copy that has a row already. It takes over from the original. */
export async function passToCopies({ store, steps, photos, breathe }: CopiesDeps): Promise<void> {
  const { db } = store;
  if (!(await isAnyLost(db))) return;
  const content = photos.hashesOf ? 'hash' : 'digest';
  const lost = await manyKnownPictures(db, await lostWithACopy(db, content), breathe);
  if (lost.length === 0) return;

  const choices = await loadChoices(
    db,
    lost.map(({ key }) => key),
  );
  const copies = await manyKnownPictures(db, await freeCopiesOfLost(db, content), breathe);
  const pairs = await matchPictures(lost, copies, IDENTICAL, breathe);
  const moves = [...pairs].filter(([one, copy]) => isMove(one, copy, choices.get(one.key)));
  await steps.erase(moves, replaceByCopies);
}
