import type { Plan, Preferences, Purchases, Subscription } from '@/core/api/ports';

const KEY = 'local-store';

/** A desktop has no store. This one grants premium for the asking, and charges nothing. */
export function createLocalStore(preferences: Preferences): Purchases {
  async function current(): Promise<Subscription | null> {
    const plan = await preferences.get(KEY);
    return plan ? { plan: plan as Plan, expiresAt: null } : null;
  }
  return {
    charges: false,
    products: async () => [
      { plan: 'monthly', displayPrice: '0.00' },
      { plan: 'yearly', displayPrice: '0.00' },
    ],
    async purchase(plan) {
      await preferences.set(KEY, plan);
      return 'purchased';
    },
    current,
    restore: current,
    acknowledge: async () => undefined,
    onChange: () => () => undefined,
    manage: () => preferences.set(KEY, ''),
  };
}
