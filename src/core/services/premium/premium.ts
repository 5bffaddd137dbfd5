import pLimit from 'p-limit';
import { z } from 'zod';
import type { Premium } from '@/core/api';
import type { Ports, Subscription } from '@/core/api/ports';
import { loadValue } from '../shared/stored-value';

export interface PremiumKeeper extends Premium {
  /** Asks the store. One that cannot be reached leaves the last answer in force until it expires. */
  refresh(): Promise<void>;
  close(): void;
}

const DAY = 24 * 60 * 60 * 1000;
/** How long an answer holds where the store names no expiry, as on Android. */
const GRACE = 14 * DAY;

const schema = z
  .object({
    plan: z.enum(['monthly', 'yearly']),
    expiresAt: z.number().nullable(),
    lastCheckedAt: z.number(),
  })
  .nullable()
  .catch(null);

export async function loadPremium(
  { preferences, purchases, clock }: Ports,
  onChange: () => void,
): Promise<PremiumKeeper> {
  const cache = await loadValue(preferences, 'entitlement', schema);
  const inTurn = pLimit(1);
  let cancelTimer = (): void => undefined;
  let closed = false;

  function timeLeft(): number {
    const known = cache.get();
    return known ? (known.expiresAt ?? known.lastCheckedAt + GRACE) - clock.now() : 0;
  }

  const current: Premium['current'] = () => {
    const known = timeLeft() > 0 ? cache.get() : null;
    return { isPremium: !!known, plan: known?.plan ?? null, expiresAt: known?.expiresAt ?? null };
  };
  let announced = JSON.stringify(current());

  function announce(): void {
    cancelTimer();
    if (closed) return;
    if (timeLeft() > 0) cancelTimer = clock.after(Math.min(timeLeft(), DAY), () => void refresh());
    if (announced === JSON.stringify(current())) return;
    announced = JSON.stringify(current());
    onChange();
  }

  /** False when no answer could be had and kept. */
  function ask(question: () => Promise<Subscription | null>): Promise<boolean> {
    return inTurn(async () => {
      try {
        const answer = await question();
        await cache.change(() => answer && { ...answer, lastCheckedAt: clock.now() });
        await purchases.acknowledge();
        return true;
      } catch {
        return false;
      } finally {
        announce();
      }
    });
  }

  async function refresh(): Promise<void> {
    await ask(() => purchases.current());
  }

  const unsubscribe = purchases.onChange(() => void refresh());
  return {
    current,
    refresh,
    products: () =>
      purchases.products().then(
        (value) => ({ ok: true, value }),
        () => ({ ok: false, error: 'offline' }),
      ),
    async purchase(plan) {
      const outcome = await purchases.purchase(plan);
      if (outcome !== 'purchased') return outcome;
      await refresh();
      // Paid for, but not yet confirmed: the next refresh grants it.
      return current().isPremium ? 'purchased' : 'pending';
    },
    async restore() {
      const answered = await ask(() => purchases.restore());
      if (current().isPremium) return 'restored';
      return answered ? 'nothing' : 'offline';
    },
    async manage() {
      await purchases.manage();
      await refresh();
    },
    close() {
      closed = true;
      cancelTimer();
      unsubscribe();
    },
  };
}
