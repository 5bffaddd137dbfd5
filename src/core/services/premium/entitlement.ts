import { z } from 'zod';
import type { Entitlement } from '@/core/api';
import { Fault } from '@/core/api/faults';
import type { Clock, Preferences, Subscription } from '@/core/api/ports';
import { loadValue } from '../shared/stored-value';

/** What the other services may ask about the plan. */
export interface PremiumGate {
  isPremium(): boolean;
  /** Throws on the free plan. */
  requirePremium(): void;
}

/** The app store's last answer, which stays in force until it expires. */
export interface KeptEntitlement extends PremiumGate {
  current(): Entitlement;
  /** In milliseconds. Not above zero on the free plan. */
  timeLeft(): number;
  keep(answer: Subscription | null): Promise<void>;
}

/** How long an answer holds where the app store names no expiry, as on Android. */
const ANSWER_LIFE = 14 * 24 * 60 * 60 * 1000;

const schema = z
  .object({
    plan: z.enum(['monthly', 'yearly']),
    expiresAt: z.number().nullable(),
    lastCheckedAt: z.number(),
  })
  .nullable()
  .catch(null);

export async function loadEntitlement(
  preferences: Preferences,
  clock: Clock,
): Promise<KeptEntitlement> {
  const cache = await loadValue(preferences, 'entitlement', schema);

  function timeLeft(): number {
    const known = cache.get();
    return known ? (known.expiresAt ?? known.lastCheckedAt + ANSWER_LIFE) - clock.now() : 0;
  }
  const isPremium = (): boolean => timeLeft() > 0;

  return {
    timeLeft,
    isPremium,
    requirePremium() {
      if (!isPremium()) throw new Fault('premium_required');
    },
    current() {
      const known = isPremium() ? cache.get() : null;
      return { isPremium: !!known, plan: known?.plan ?? null, expiresAt: known?.expiresAt ?? null };
    },
    async keep(answer) {
      await cache.change(() => answer && { ...answer, lastCheckedAt: clock.now() });
    },
  };
}
