import type { Fingerprint, Instant } from '@/core/api/model';
import { secondOf } from '../calendar';
import { likenessOf, seemsEditOf } from './fingerprint';
import type { Criterion } from './match';

type Holds = NonNullable<Criterion['holds']>;

/** Two readings of one picture share more of their words than this, whatever the recognisers. */
const UNLIKE = 1 / 3;
const QUARTER_HOUR = 900_000;
const FURTHEST_ZONES = 26 * 4 * QUARTER_HOUR;
/** A zip file keeps its times in steps of two seconds. */
const ZIP_PRECISION = 2_000;
/** A name with so many digits holds the date and time of its capture. */
const DATED_NAME = /^(?:\D*\d){13}/;

/** A key of these fields, for a picture that has them all. */
const by =
  (...fields: (keyof Fingerprint | 'second')[]) =>
  (picture: Fingerprint): string | null => {
    let key = '';
    for (const field of fields) {
      const value = field === 'second' ? String(secondOf(picture.createdAt)) : picture[field];
      if (!value) return null;
      key += `${value}\n`;
    }
    return key;
  };

const sameSize: Holds = (known, found) =>
  !known.width || !found.width || (known.width === found.width && known.height === found.height);

/**
 * Names, places and times are only hints, and what is known of the content must not speak against
 * them. Where both hashes are known they differ, or an earlier criterion would have made the pair.
 */
const couldBe: Holds = (known, found) =>
  !(known.hash && found.hash) && (likenessOf(known, found) ?? 1) > UNLIKE && sameSize(known, found);

/** Other bytes in a removed picture's place may be a new picture. Only reading it can tell. */
const unlessRemoved: Holds = (known, found) => !(known.removed && known.hash && found.hash);

/** Archives and names hold local times, which move by whole quarters of an hour between zones. */
function sameButForZone(time: Instant, other: Instant): boolean {
  const apart = Math.abs(time - other);
  const rest = Math.abs(apart - Math.round(apart / QUARTER_HOUR) * QUARTER_HOUR);
  return apart <= FURTHEST_ZONES && rest <= ZIP_PRECISION;
}

/** Among identical files, each is paired with the one that it was, if that can be told. */
const SAME_BYTES: Criterion[] = [
  { keyOf: by('hash', 'origin') },
  { keyOf: by('hash', 'assetId') },
  { keyOf: by('hash', 'name'), inAnyOrder: true },
  { keyOf: by('hash'), inAnyOrder: true },
];

/** The same file or asset, edited or renamed or both. */
const SAME_ORIGIN: Criterion = { keyOf: by('origin'), holds: unlessRemoved };

const SAME_LOOK: Criterion[] = [
  { keyOf: by('digest', 'assetId') },
  { keyOf: by('digest', 'name') },
  { keyOf: by('digest', 'second') },
  { keyOf: by('digest') },
];

const SAME_HINTS: Criterion[] = [
  { keyOf: by('assetId', 'second'), holds: couldBe },
  { keyOf: by('name', 'second'), holds: couldBe },
];

/** Known only to version 1, which may have taken its capture time by other rules. */
const UNTOUCHED_UNHASHED: Criterion = {
  keyOf: by('assetId', 'modifiedAt'),
  holds: (known) => !known.hash && !known.origin,
};

/** Renamed before its bytes were ever hashed. Archives give all their files one whole second. */
const RENAMED_UNHASHED: Criterion = {
  keyOf: by('modifiedAt'),
  holds: (known) => !known.hash && !known.origin && known.modifiedAt % 1000 !== 0,
};

/** The path was never seen empty. */
const SAVED_OVER: Criterion = {
  keyOf: by('assetId'),
  holds: (known, found) => known.present === 1 && unlessRemoved(known, found),
};

const travelled: Holds = (known, found) =>
  couldBe(known, found) &&
  (DATED_NAME.test(known.name) ||
    sameButForZone(known.createdAt, found.createdAt) ||
    sameButForZone(known.modifiedAt, found.modifiedAt));

const SAME_FILE: Criterion[] = [...SAME_BYTES, SAME_ORIGIN, UNTOUCHED_UNHASHED, RENAMED_UNHASHED];

/** From one listing of a folder to the next. */
export const IN_A_FOLDER: readonly Criterion[] = [...SAME_FILE, SAVED_OVER, ...SAME_HINTS];

/** From one listing of a phone's library to the next. An id alone proves nothing there. */
export const ON_A_PHONE: readonly Criterion[] = [
  SAME_ORIGIN,
  { keyOf: by('assetId', 'second') },
  { keyOf: by('name', 'second'), holds: sameSize },
  // A time that was taken from the name moves with the zone.
  { keyOf: by('assetId', 'name', 'modifiedAt'), holds: sameSize },
];

/** Copies of one another. */
export const IDENTICAL: readonly Criterion[] = [...SAME_BYTES, ...SAME_LOOK];

/** After any time, and on any device. */
export const ANYWHERE: readonly Criterion[] = [
  ...SAME_BYTES,
  SAME_ORIGIN,
  ...SAME_LOOK,
  ...SAME_HINTS,
  { keyOf: by('assetId', 'name'), holds: travelled },
  { keyOf: by('name'), holds: travelled },
  {
    keyOf: by('assetId', 'name'),
    holds: (known, found) => known.isOriginal ?? seemsEditOf(known, found),
  },
];

/** A version 1 backup has nothing but the place of a picture that was removed or never read. */
export const AT_A_RESTORE: readonly Criterion[] = [
  ...ANYWHERE,
  {
    keyOf: by('assetId', 'name'),
    holds: (known, found) =>
      !known.hash && !known.origin && !known.digest && sameSize(known, found),
  },
];

/** Another library of the same folder, whose last listing may be long ago. */
export const IN_ANOTHER_LIBRARY: readonly Criterion[] = [
  ...new Set([...SAME_FILE, ...SAME_LOOK, SAVED_OVER, ...AT_A_RESTORE]),
];
