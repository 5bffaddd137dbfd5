import { sql } from 'kysely';
import { FREE_LIMIT } from '@/core/api';
import { rowsOf } from '@/core/store/bulk';
import type { Db } from '@/core/store/schema';
import { fitToSlots, INDEXED } from '@/core/store/states';
import type { Core } from '../shared/core';

export const BATCH_SIZE = 20;

/** How many more may be indexed. Hidden screenshots keep their slots, since they may return. */
export async function freeSlots({ premium }: Core, db: Db): Promise<number> {
  if (premium.current().isPremium) return Infinity;
  const [row] = await rowsOf<{ used: number }>(
    db,
    sql`select count(*) as used from (
      select 1 from screenshots as s where ${INDEXED} limit ${FREE_LIMIT})`,
  );
  return FREE_LIMIT - (row?.used ?? 0);
}

export async function applyLimit(core: Core): Promise<void> {
  if (await fitToSlots(core.db, await freeSlots(core, core.db))) core.changes.send(['indexed']);
}
