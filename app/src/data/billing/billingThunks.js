import { SUBSCRIPTION_PRODUCT_IDS } from '@radblatt/shared/products.js';
import { selectPublishedRegions } from '../catalogue/catalogueSlice.js';
import { withPurchases, withRestoredPurchases } from '../entitlements/entitlementRules.js';
import { changeEntitlements } from '../entitlements/entitlementThunks.js';
import { toastShown } from '../toasts/toastSlice.js';
import {
  buyingChanged,
  pricesFailed,
  pricesReceived,
  purchaseDeferred,
  purchasesListed,
  restoringChanged,
  selectIsStoreBusy,
} from './billingSlice.js';

const addPurchases = purchases =>
  changeEntitlements((held, now) => withPurchases(held, purchases, now));

export const loadPrices =
  () =>
  async (dispatch, getState, { device }) => {
    const paidRegions = selectPublishedRegions(getState()).filter(region => !region.freeOffer);
    const productIds = [
      ...Object.values(SUBSCRIPTION_PRODUCT_IDS),
      ...paidRegions.map(region => region.productId),
    ];
    try {
      dispatch(pricesReceived(await device.billing.getProducts(productIds)));
    } catch {
      dispatch(pricesFailed());
    }
  };

export const buyProduct =
  productId =>
  async (dispatch, getState, { device }) => {
    if (selectIsStoreBusy(getState())) return;
    dispatch(buyingChanged(productId));
    try {
      const purchase = await device.billing.purchase(productId);
      if (purchase.state === 'pending') dispatch(purchaseDeferred(productId));
      await dispatch(addPurchases([purchase]));
    } catch (failure) {
      if (failure.reason === 'cancelled') return;
      dispatch(toastShown({ textKey: 'store.toasts.purchaseFailed', tone: 'danger' }));
    } finally {
      dispatch(buyingChanged(null));
    }
  };

export const restorePurchases =
  () =>
  async (dispatch, getState, { device }) => {
    if (selectIsStoreBusy(getState())) return;
    dispatch(restoringChanged(true));
    try {
      const purchases = await device.billing.restore();
      dispatch(purchasesListed(purchases));
      const count = purchases.filter(purchase => purchase.state === 'purchased').length;
      dispatch(
        count > 0
          ? toastShown({ textKey: 'store.toasts.restored', values: { count }, tone: 'success' })
          : toastShown({ textKey: 'store.toasts.nothingToRestore' }),
      );
      await dispatch(
        changeEntitlements((held, now) => withRestoredPurchases(held, purchases, now)),
      );
    } catch (failure) {
      if (failure.reason === 'cancelled') return;
      dispatch(toastShown({ textKey: 'store.toasts.restoreFailed', tone: 'danger' }));
    } finally {
      dispatch(restoringChanged(false));
    }
  };

/** Asks the store in the background. Out of reach is normal on a tour, and changes nothing. */
export const checkPurchases =
  () =>
  async (dispatch, getState, { device }) => {
    const purchases = await device.billing.getActive().catch(() => null);
    if (!purchases) return;
    dispatch(purchasesListed(purchases));
    await dispatch(addPurchases(purchases));
  };
