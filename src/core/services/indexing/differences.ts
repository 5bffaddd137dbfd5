import type { Asset } from '@/core/api/model';
import type { Breathe } from '@/core/rules/breathe';
import { stampOf } from '@/core/rules/identity/fingerprint';
import { lastPlaces, lastPlacesAt, type LastPlace } from '@/core/store/listing/places';
import type { Db } from '@/core/store/schema';

/** Of the whole library, unless it names its places. */
export interface Listing {
  assets: readonly Asset[];
  places?: readonly string[];
}

const ROWS_A_COMPARISON = 10_000;

async function compareAll(
  db: Db,
  breathe: Breathe,
  compare: (row: LastPlace) => void,
): Promise<void> {
  for (let after = Number.MIN_SAFE_INTEGER; ; await breathe()) {
    const rows = await lastPlaces(db, after, ROWS_A_COMPARISON);
    for (const row of rows) {
      compare(row);
      after = row[0];
    }
    if (rows.length < ROWS_A_COMPARISON) return;
  }
}

/** Sets a listing against the rows on show in its places, and answers with those on each side that differ. */
export async function differences(
  db: Db,
  { assets, places }: Listing,
  breathe: Breathe,
): Promise<{ keys: number[]; assets: Asset[] }> {
  const unmatched = new Map<string, Asset>();
  for (const asset of assets) unmatched.set(asset.id, asset);
  const keys: number[] = [];
  function compare(row: LastPlace): void {
    const asset = unmatched.get(row[1]);
    if (asset && stampOf(asset) === row[2]) unmatched.delete(row[1]);
    else keys.push(row[0]);
  }
  if (places) (await lastPlacesAt(db, places)).forEach(compare);
  else await compareAll(db, breathe, compare);
  return { keys, assets: [...unmatched.values()] };
}
