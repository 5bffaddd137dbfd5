import type { Asset, Fingerprint } from '@/core/api/model';
import { sizeIn, stampOf } from '../identity/fingerprint';

/** A picture in a listing. */
export interface Listed extends Fingerprint {
  asset: Asset;
}

/** The files in a renamed folder keep their names and stamps, and need not be hashed again. */
export function reuseHashes(
  rows: readonly (Fingerprint & { stamp: string })[],
  listed: readonly Listed[],
): void {
  const hashes = new Map<string, string | null>();
  for (const { hash, stamp, origin, name } of rows)
    if (hash) hashes.set(`${stamp} ${origin} ${name}`, hash);
  if (hashes.size === 0) return;
  for (const picture of listed)
    picture.hash ??=
      hashes.get(`${stampOf(picture.asset)} ${picture.origin} ${picture.name}`) ?? null;
}

/** The listed files without a hash that could be taken for one of the sought pictures. */
export function worthHashing(listed: readonly Listed[], sought: readonly Fingerprint[]): Listed[] {
  const marks = new Set<unknown>(
    sought.flatMap(({ hash, name, origin }) => (hash ? [sizeIn(hash), name, origin ?? name] : [])),
  );
  return listed.filter(
    ({ hash, asset, name, origin }) =>
      !hash && (marks.has(asset.file?.size) || marks.has(name) || marks.has(origin)),
  );
}

export function isEdited(known: Fingerprint, found: Fingerprint): boolean {
  return known.hash && found.hash
    ? known.hash !== found.hash
    : known.modifiedAt !== found.modifiedAt;
}
