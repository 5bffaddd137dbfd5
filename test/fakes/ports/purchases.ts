import type { PurchaseOutcome, Purchases, Subscription } from '@/core/api/ports';
import { createSignal } from '@/core/rules/signal';

export interface FakePurchases extends Purchases {
  subscription: Subscription | null;
  online: boolean;
  /** What the next purchase comes to. */
  outcome: PurchaseOutcome;
  announce(): void;
}

export function createFakePurchases(): FakePurchases {
  const changes = createSignal();
  const reached = async <Value>(value: Value): Promise<Value> => {
    if (!store.online) throw new Error('The store cannot be reached.');
    return value;
  };
  const store: FakePurchases = {
    subscription: null,
    online: true,
    outcome: 'purchased',
    announce: () => changes.send(),
    charges: true,
    products: () =>
      reached([
        { plan: 'monthly', displayPrice: '$2.99' },
        { plan: 'yearly', displayPrice: '$19.99' },
      ]),
    async purchase(plan) {
      if (!store.online) return 'offline';
      if (store.outcome === 'purchased') store.subscription = { plan, expiresAt: null };
      return store.outcome;
    },
    current: () => reached(store.subscription),
    restore: () => reached(store.subscription),
    acknowledge: async () => undefined,
    onChange: changes.listen,
    manage: async () => undefined,
  };
  return store;
}
