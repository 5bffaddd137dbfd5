import { FREE_LIMIT } from '@/core/api';
import type { Db } from '@/core/store/schema';
import { countUsedSlots } from '@/core/store/states';
import type { PremiumGate } from '../premium/entitlement';

/** How many more screenshots may be indexed. */
export async function countFreeSlots(db: Db, gate: PremiumGate): Promise<number> {
  return gate.isPremium() ? Infinity : FREE_LIMIT - (await countUsedSlots(db, FREE_LIMIT));
}
