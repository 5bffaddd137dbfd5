import Constants from 'expo-constants';
import * as Store from 'expo-iap';
import type { Plan, PurchaseOutcome, Purchases, Subscription } from '@/core/api/ports';

/** Two products, because Google does not say afterwards which base plan was bought. */
export const PRODUCT_IDS: Record<Plan, string> = {
  monthly: 'premium_monthly',
  yearly: 'premium_yearly',
};
const PLANS = ['monthly', 'yearly'] as const;

const OUTCOMES: Partial<Record<`${Store.ErrorCode}`, PurchaseOutcome>> = {
  'user-cancelled': 'cancelled',
  'already-owned': 'purchased',
  'deferred-payment': 'pending',
  pending: 'pending',
  'network-error': 'offline',
  'service-error': 'offline',
  'service-timeout': 'offline',
  'service-disconnected': 'offline',
  'init-connection': 'offline',
};

function subscriptionOf(purchase: Store.Purchase): Subscription | null {
  const plan = PLANS.find((candidate) => PRODUCT_IDS[candidate] === purchase.productId);
  const { expirationDateIOS, renewalInfoIOS, revocationDateIOS } = purchase as Store.PurchaseIOS;
  const withdrawn = revocationDateIOS || (purchase as Store.PurchaseAndroid).isSuspendedAndroid;
  if (!plan || purchase.purchaseState !== 'purchased' || withdrawn) return null;
  return {
    plan,
    expiresAt:
      Math.max(expirationDateIOS ?? 0, renewalInfoIOS?.gracePeriodExpirationDate ?? 0) || null,
  };
}

function request(product: Store.ProductSubscription): Promise<unknown> {
  const sku = product.id;
  const offerToken = product.subscriptionOffers?.[0]?.offerTokenAndroid ?? '';
  return Store.requestPurchase({
    type: 'subs',
    request: { apple: { sku }, google: { skus: [sku], subscriptionOffers: [{ sku, offerToken }] } },
  });
}

export function createPhonePurchases(): Purchases {
  let connection: Promise<unknown> | undefined;
  let held: Store.Purchase[] = [];

  /** Connects first, and anew after any failure: Play drops its connection when it updates. */
  async function connected<Value>(ask: () => Promise<Value>): Promise<Value> {
    try {
      await (connection ??= Store.initConnection());
      return await ask();
    } catch (error) {
      connection = undefined;
      throw error;
    }
  }

  const onOffer = (): Promise<{ plan: Plan; product: Store.ProductSubscription }[]> =>
    connected(async () => {
      const found = (await Store.fetchProducts({
        skus: Object.values(PRODUCT_IDS),
        type: 'subs',
      })) as Store.ProductSubscription[] | null;
      if (!found?.length) throw new Error('The store offers no plan.');
      return PLANS.flatMap((plan) =>
        found.filter(({ id }) => id === PRODUCT_IDS[plan]).map((product) => ({ plan, product })),
      );
    });

  async function current(): Promise<Subscription | null> {
    held = (await connected(() => Store.getAvailablePurchases()))
      .filter(subscriptionOf)
      .sort((a, b) => b.transactionDate - a.transactionDate);
    return held[0] ? subscriptionOf(held[0]) : null;
  }

  return {
    charges: true,
    current,
    products: async () =>
      (await onOffer()).map(({ plan, product }) => ({ plan, displayPrice: product.displayPrice })),
    async purchase(plan) {
      const offer = (await onOffer().catch(() => [])).find((candidate) => candidate.plan === plan);
      if (!offer) return 'offline';
      const listeners: { remove(): void }[] = [];
      // The outcome comes by listener, by rejection, or by both.
      return new Promise<PurchaseOutcome>((settle) => {
        const fail = ({ code }: { code?: Store.ErrorCode }): void =>
          settle((code && OUTCOMES[code]) ?? 'failed');
        listeners.push(
          Store.purchaseErrorListener(fail),
          Store.purchaseUpdatedListener(({ purchaseState }) =>
            settle(purchaseState === 'purchased' ? 'purchased' : 'pending'),
          ),
        );
        request(offer.product).catch(fail);
      }).finally(() => listeners.forEach((listener) => listener.remove()));
    },
    restore: () => connected(() => Store.restorePurchases()).then(current),
    async acknowledge() {
      for (const purchase of held)
        if (!(purchase as Store.PurchaseAndroid).isAcknowledgedAndroid)
          await Store.finishTransaction({ purchase, isConsumable: false });
    },
    onChange(listener) {
      const subscription = Store.purchaseUpdatedListener(() => listener());
      return () => subscription.remove();
    },
    manage: () =>
      connected(() =>
        Store.deepLinkToSubscriptions({
          skuAndroid: held[0]?.productId ?? PRODUCT_IDS.yearly,
          packageNameAndroid: Constants.expoConfig?.android?.package,
        }),
      ),
  };
}
