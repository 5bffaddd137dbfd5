import type { Instant } from '@/core/api/model';
import type { PhotoLibrary } from '@/core/api/ports';
import { secondOf } from '@/core/rules/calendar';
import { GRACE } from '@/core/rules/identity/succession';
import { isEdited, type Listed } from '@/core/rules/listing/listed';
import { firstKeyAt } from '@/core/store/keys';
import type { Arrival } from '@/core/store/listing/arrivals';
import type { KnownPicture } from '@/core/store/screenshots/fingerprints';

export type TimeSource = Pick<PhotoLibrary, 'captureTimesOf'>;

/** Dates new pictures by what they say of themselves. They stay in the order of their keys. */
export async function dated(photos: TimeSource, arrivals: Arrival[]): Promise<Arrival[]> {
  if (!photos.captureTimesOf) return arrivals;
  const times = await photos.captureTimesOf(arrivals.map(({ asset }) => asset));
  return arrivals
    .map((arrival, at) => {
      const createdAt = times[at] as Instant;
      return createdAt === arrival.createdAt
        ? arrival
        : { ...arrival, createdAt, key: firstKeyAt(createdAt) };
    })
    .sort((a, b) => a.key - b.key);
}

/** A new file may have been empty or half written when it was dated. Answers with those that are older after all. */
export async function datedTooSoon(
  photos: TimeSource,
  pairs: ReadonlyMap<KnownPicture, Listed>,
  now: Instant,
): Promise<{ key: number; createdAt: Instant }[]> {
  const isUnread = ({ width }: KnownPicture): boolean => width === 0;
  const grown = [...pairs].filter(
    ([row, found]) => isUnread(row) && now - row.seenAt < GRACE && isEdited(row, found),
  );
  const times = await photos.captureTimesOf?.(grown.map(([, { asset }]) => asset));
  return grown.flatMap(([row], at) => {
    const createdAt = times?.[at] ?? row.createdAt;
    return secondOf(createdAt) < secondOf(row.createdAt) ? { key: row.key, createdAt } : [];
  });
}
