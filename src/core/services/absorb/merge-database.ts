import { chunk } from 'es-toolkit/array/chunk';
import type { OnProgress, OtherLibrary } from '@/core/api';
import type { Choices } from '@/core/api/model';
import type { Clock, PhotoLibrary } from '@/core/api/ports';
import type { Breathe } from '@/core/rules/breathe';
import { withNoteSigned } from '@/core/rules/identity/absorbed-choices';
import type { Sought } from '@/core/rules/identity/match';
import { withCollectionIds } from '@/core/rules/identity/merge-choices';
import { isDatedLate } from '@/core/rules/identity/succession';
import { insertAwayRows, releaseAwayRows, type OtherPicture } from '@/core/store/absorb/away-rows';
import { absorbChoices, requireMet, type Expectation } from '@/core/store/absorb/choices';
import { flushToDisk } from '@/core/store/absorb/flush';
import { absorbCollections, absorbRecentSearches, collectionIds } from '@/core/store/absorb/lists';
import { keysByState, type ShelvedPicture } from '@/core/store/absorb/other-library';
import { absorbFirstSight, absorbTexts, type Twins } from '@/core/store/absorb/texts';
import { loadChoices } from '@/core/store/choices/choices';
import type { Db } from '@/core/store/schema';
import { knownPicturesById, type KnownPicture } from '@/core/store/screenshots/fingerprints';
import type { Store } from '@/core/store/store';
import { ROWS_A_STEP, type Steps } from '../shared/steps';
import { pairLibraries } from './pair-libraries';

export interface MergeDeps {
  store: Store;
  steps: Steps;
  photos: Pick<PhotoLibrary, 'hashesOf'>;
  clock: Clock;
  breathe: Breathe;
}

interface Options extends Pick<OtherLibrary, 'placeHere'> {
  /** The rows here are in step with the folders, so a picture without one is not there. */
  listed: boolean;
  onProgress?: OnProgress;
}

/** The pairing takes the first of these parts of the progress bar. */
const BAR_PARTS = 10;

/** Merges in short steps, and reads the result back. Resolves when all is here, and on disk. */
export async function mergeDatabase(
  { store, steps, photos, clock, breathe }: MergeDeps,
  other: Db,
  { placeHere, listed, onProgress }: Options,
): Promise<void> {
  const { pictures, shelved, pairs } = await pairLibraries(store.db, other, {
    placeHere,
    photos,
    breathe,
    onProgress: (done, total) => onProgress?.(done, BAR_PARTS * total),
  });
  const { indexed, vanished } = await keysByState(other);
  const ownIds = new Map([...pairs].map(([theirs, own]) => [theirs, own.id]));
  const away: OtherPicture[] = [];

  const idsHere = await store.write([], async (tx) => {
    await absorbRecentSearches(tx, other);
    return absorbCollections(tx, other);
  });
  const existing = await collectionIds(store.db);

  function choicesHere(theirs: Choices): Choices {
    const choices = withCollectionIds(withNoteSigned(theirs), idsHere);
    const stillThere = choices.collectionIds.filter((id) => existing.includes(id));
    return { ...choices, collectionIds: stillThere };
  }

  /** Looked up in each step, since a sync may have moved or purged a screenshot meanwhile. */
  async function ownersOf(tx: Db, some: readonly Sought[]): Promise<(KnownPicture | undefined)[]> {
    const ids = some.flatMap((theirs) => ownIds.get(theirs) ?? []);
    const rows = await knownPicturesById(tx, ids);
    return some.map((theirs) => rows.find(({ id }) => id === ownIds.get(theirs)));
  }

  async function twinsOf(tx: Db, some: readonly OtherPicture[]): Promise<Twins[]> {
    const owners = await ownersOf(tx, some);
    return some.map((theirs, at) => ({ theirs, own: owners[at] as KnownPicture }));
  }

  async function mergeScreenshots(tx: Db, some: readonly OtherPicture[]): Promise<Expectation[]> {
    const found = await ownersOf(tx, some);
    const missing = some.filter((_, at) => !found[at]);
    for (const [theirs, id] of await insertAwayRows(tx, missing, clock.now()))
      ownIds.set(theirs, id);
    away.push(...missing);

    const choices = await loadChoices(
      other,
      some.map(({ key }) => key),
    );
    const deliveries = (await twinsOf(tx, some)).map(({ theirs, own }) => ({
      own,
      fingerprint: theirs,
      choices: choicesHere(choices.get(theirs.key) as Choices),
      expiresAt: null,
      hasText: indexed.has(theirs.key),
    }));
    const expected = await absorbChoices(tx, deliveries);
    // The choices may have brought a screenshot back, or dated it back and so changed its key.
    const twins = await twinsOf(tx, some);
    await absorbTexts(tx, other, twins);
    await absorbFirstSight(tx, twins);
    return expected;
  }

  async function mergeShelved(tx: Db, some: readonly ShelvedPicture[]): Promise<Expectation[]> {
    const owners = await ownersOf(tx, some);
    const deliveries = some.map((theirs, at) => ({
      own: owners[at],
      fingerprint: theirs,
      choices: choicesHere(theirs.choices),
      expiresAt: theirs.expiresAt,
      hasText: false,
    }));
    return absorbChoices(tx, deliveries);
  }

  /** What had vanished still waits for the user. What was on show stays so until a listing misses it. */
  async function releaseAway(tx: Db): Promise<void> {
    for (const as of ['present', 'unlisted'] as const) {
      const ids = away
        .filter(({ key }) => !vanished.has(key))
        .filter(({ present }) => as === (present && !listed ? 'present' : 'unlisted'))
        .map((theirs) => ownIds.get(theirs) as string);
      await releaseAwayRows(tx, ids, { as, now: clock.now() });
    }
  }

  const erasures = [...pairs].filter(
    ([theirs, own]) => own.digest && (theirs.removed || isDatedLate(own, theirs)),
  ).length;
  const merges = [
    ...chunk(pictures, ROWS_A_STEP).map((some) => (tx: Db) => mergeScreenshots(tx, some)),
    ...chunk(shelved, ROWS_A_STEP).map((some) => (tx: Db) => mergeShelved(tx, some)),
  ];
  await steps.run({ erasures }, async (step) => {
    const done: Expectation[][] = [];
    for (const merge of merges) {
      await step(async (tx) => {
        const expected = await merge(tx);
        // Before the commit: a choice's date without the choice would pass for a later choice next time.
        await requireMet(tx, expected);
        done.push(expected);
      });
      onProgress?.(merges.length + (BAR_PARTS - 1) * done.length, BAR_PARTS * merges.length);
    }
    for (const expected of done) await requireMet(store.db, expected).then(breathe);
    await step(releaseAway);
  });
  await flushToDisk(store.db);
}
