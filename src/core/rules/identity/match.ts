import type { Fingerprint } from '@/core/api/model';
import type { Breathe } from '../breathe';

/** A picture that was known, and is looked for. */
export interface Sought extends Fingerprint {
  removed: boolean | number;
  /** The listing before this one still held it. */
  present?: number;
  /** Set where both texts are at hand: whether the found one is an edit of this one. */
  isOriginal?: boolean;
}

/** One way to tell that a picture which was known is one that is here now. */
export interface Criterion {
  /** Only pictures with the same key are compared. Without a key, the criterion does not apply. */
  keyOf(picture: Fingerprint): string | null;
  holds?(known: Sought, found: Fingerprint): boolean;
  /** The pictures with one key are identical, so that any pairing of them is right. */
  inAnyOrder?: boolean;
}

/** A key that so many pairs share tells nothing, and trying them all would take long. */
const MOST_PAIRS = 2_500;
const PICTURES_A_BREATH = 5_000;

async function grouped<Picture extends Fingerprint>(
  pictures: Iterable<Picture>,
  { keyOf }: Criterion,
  breathe?: Breathe,
): Promise<Map<string, Picture[]>> {
  const groups = new Map<string, Picture[]>();
  let done = 0;
  for (const picture of pictures) {
    if (++done % PICTURES_A_BREATH === 0) await breathe?.();
    const key = keyOf(picture);
    if (key !== null && !groups.get(key)?.push(picture)) groups.set(key, [picture]);
  }
  return groups;
}

function pairsAmong<Known extends Sought, Found extends Fingerprint>(
  known: readonly Known[],
  found: readonly Found[],
  { holds, inAnyOrder }: Criterion,
): [Known, Found][] {
  if (inAnyOrder) return found.slice(0, known.length).map((one, at) => [known[at] as Known, one]);
  if (known.length * found.length > MOST_PAIRS) return [];
  const fitting: [Known, Found][] = [];
  for (const one of known)
    for (const other of found) if (holds?.(one, other) ?? true) fitting.push([one, other]);
  // A picture that fits two is paired with neither.
  const areRivals = (a: [Known, Found], b: [Known, Found]): boolean =>
    a !== b && (a[0] === b[0] || a[1] === b[1]);
  return fitting.filter((pair) => !fitting.some((other) => areRivals(pair, other)));
}

/** Pairs known pictures with found ones. Each criterion sees only what the surer ones before it left. */
export async function matchPictures<Known extends Sought, Found extends Fingerprint>(
  known: readonly Known[],
  found: readonly Found[],
  criteria: readonly Criterion[],
  breathe?: Breathe,
): Promise<Map<Known, Found>> {
  const pairs = new Map<Known, Found>();
  const [unpaired, free] = [new Set(known), new Set(found)];
  for (const criterion of criteria) {
    const groups = await grouped(unpaired, criterion, breathe);
    if (groups.size === 0) continue;
    const candidates = await grouped(free, criterion, breathe);
    let done = 0;
    for (const [key, group] of groups) {
      if (++done % PICTURES_A_BREATH === 0) await breathe?.();
      for (const [one, other] of pairsAmong(group, candidates.get(key) ?? [], criterion)) {
        pairs.set(one, other);
        unpaired.delete(one);
        free.delete(other);
      }
    }
    if (free.size === 0) break;
  }
  return pairs;
}
