import pLimit from 'p-limit';
import type { Premium } from '@/core/api';
import type { Clock, Purchases, Subscription } from '@/core/api/ports';
import type { Announce } from '@/core/store/store';
import type { FollowUps } from '../shared/follow-ups';
import type { KeptEntitlement } from './entitlement';

export interface PremiumKeeper extends Premium {
  /** Asks the app store. One that cannot be reached leaves the last answer in force until it expires. */
  refresh(): Promise<void>;
  close(): void;
}

interface PremiumDeps {
  purchases: Purchases;
  clock: Clock;
  entitlement: KeptEntitlement;
  announce: Announce;
  followUps: Pick<FollowUps, 'startReading'>;
}

const DAY = 24 * 60 * 60 * 1000;

export function createPremium(deps: PremiumDeps): PremiumKeeper {
  const { purchases, clock, entitlement, announce, followUps } = deps;
  const { current, timeLeft } = entitlement;
  const inTurn = pLimit(1);
  let cancelTimer = (): void => undefined;
  let closed = false;
  let announced = JSON.stringify(current());

  function applyEntitlement(): void {
    cancelTimer();
    if (closed) return;
    if (timeLeft() > 0) cancelTimer = clock.after(Math.min(timeLeft(), DAY), () => void refresh());
    if (announced === JSON.stringify(current())) return;
    announced = JSON.stringify(current());
    followUps.startReading();
    announce(['entitlement']);
  }

  /** False when no answer could be had and kept. */
  function ask(question: () => Promise<Subscription | null>): Promise<boolean> {
    return inTurn(async () => {
      try {
        await entitlement.keep(await question());
        await purchases.acknowledge();
        return true;
      } catch {
        return false;
      } finally {
        applyEntitlement();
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
