import { chunk } from 'es-toolkit/array/chunk';
import { sql } from 'kysely';
import type { OnProgress } from '@/core/api';
import { HASHED_A_STEP } from '@/core/api/limits';
import type { Asset, Fingerprint, PictureRef } from '@/core/api/model';
import { fingerprintOf, sizeIn, stampOf } from '@/core/rules/identity/fingerprint';
import { listOf, rowsOf } from '@/core/store/bulk';
import { keysWhere } from '@/core/store/shots';
import { PRESENT } from '@/core/store/states';
import type { Core } from '../shared/core';

/** A picture in a listing. */
export interface Listed extends Fingerprint {
  asset: Asset;
}

const LISTED_A_STEP = 2_000;

export async function toListed(core: Core, assets: readonly Asset[]): Promise<Listed[]> {
  const listed: Listed[] = [];
  for (const step of chunk(assets, LISTED_A_STEP)) {
    if (listed.length > 0) await core.breathe();
    for (const asset of step) listed.push({ ...fingerprintOf(asset), asset });
  }
  return listed;
}

/** Hashes the listed files that could be taken for one of the sought pictures, and spares the rest. */
export async function hashCandidates(
  { ports: { photos } }: Core,
  listed: readonly Listed[],
  sought: readonly Fingerprint[],
): Promise<void> {
  if (!photos.hashesOf) return;
  const marks = new Set<unknown>(
    sought.flatMap(({ hash, name, origin }) => (hash ? [sizeIn(hash), name, origin ?? name] : [])),
  );
  const candidates = listed.filter(
    ({ hash, asset, name, origin }) =>
      !hash && (marks.has(asset.file?.size) || marks.has(name) || marks.has(origin)),
  );
  for (const step of chunk(candidates, HASHED_A_STEP)) {
    const hashes = await photos.hashesOf(
      step.map(({ asset }) => ({ id: asset.id, stamp: stampOf(asset) })),
    );
    step.forEach((picture, at) => (picture.hash = hashes[at] ?? null));
  }
}

/** Hashes each file that has a row and no hash yet, newest first. Answers with their number. */
export async function hashTheRest(
  { db, ports: { photos } }: Core,
  isWanted: () => boolean,
  onProgress?: OnProgress,
): Promise<number> {
  if (!photos.hashesOf) return 0;
  const unhashed = sql`+${PRESENT} and s.key in (select key from fingerprints where hash is null)`;
  const keys = (await keysWhere(db, unhashed)).sort((a, b) => b - a);
  for (const [at, step] of chunk(keys, HASHED_A_STEP).entries()) {
    if (!isWanted()) break;
    onProgress?.(at * HASHED_A_STEP, keys.length);
    const pictures = await rowsOf<PictureRef & { key: number }>(
      db,
      sql`select key, asset_id as id, stamp from screenshots where key in ${listOf(step)}`,
    );
    const hashes = await photos.hashesOf(pictures);
    const results = pictures.flatMap(({ key, stamp }, place) =>
      hashes[place] ? [[key, stamp, hashes[place]]] : [],
    );
    // A sync may have given the row another file meanwhile.
    await sql`
      update fingerprints set hash = result.value ->> 2
      from json_each(${JSON.stringify(results)}) as result cross join screenshots as s
      where s.key = result.value ->> 0 and s.stamp = result.value ->> 1 and fingerprints.key = s.key
    `.execute(db);
  }
  return keys.length;
}
