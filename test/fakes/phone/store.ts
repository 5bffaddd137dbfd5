import type * as Store from 'expo-iap';
import { coded, IOS, phone, subscribe } from './state';

const MONTH = 30 * 86_400_000;

function reach(): void {
  if (!phone.storeConnected) throw coded('init-connection');
  if (!phone.online) throw coded('network-error');
}

export const store: Partial<typeof Store> = {
  initConnection: async () => (phone.storeConnected = true),
  async fetchProducts({ skus }) {
    reach();
    return skus.map((id, at) => ({
      id,
      displayPrice: `€${at + 1},99`,
      subscriptionOffers: IOS ? null : [{ offerTokenAndroid: `offer for ${id}` }],
    })) as Store.ProductSubscription[];
  },
  async requestPurchase({ request }) {
    reach();
    const { apple, google } = request as Store.RequestSubscriptionPropsByPlatforms;
    const productId = (IOS ? apple?.sku : google?.skus[0]) ?? '';
    if (!IOS && google?.subscriptionOffers?.[0]?.offerToken !== `offer for ${productId}`)
      throw coded('developer-error');
    const ending = phone.checkout === 'pending' && IOS ? 'deferred-payment' : phone.checkout;
    if (ending !== 'purchased' && ending !== 'pending') {
      phone.purchaseErrors.send(coded(ending as Store.ErrorCode));
      throw coded(ending);
    }
    // Google names no expiry.
    const purchase = {
      id: productId,
      productId,
      purchaseState: ending,
      transactionDate: Date.now(),
      ...(IOS && { expirationDateIOS: Date.now() + MONTH }),
    } as Store.Purchase;
    phone.purchases.push(purchase);
    phone.purchaseUpdates.send(purchase);
    return null;
  },
  async getAvailablePurchases() {
    reach();
    return [...phone.purchases];
  },
  restorePurchases: async () => reach(),
  finishTransaction: async ({ purchase }) => void phone.finished.add(purchase.id),
  purchaseUpdatedListener: (listener) => subscribe(phone.purchaseUpdates, listener),
  purchaseErrorListener: (listener) => subscribe(phone.purchaseErrors, listener),
};
