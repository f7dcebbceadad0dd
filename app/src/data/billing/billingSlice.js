import { createSlice } from '@reduxjs/toolkit';

export const billingSlice = createSlice({
  name: 'billing',
  initialState: {
    prices: {},
    havePricesFailed: false,
    pendingProductIds: [],
    buyingProductId: null,
    isRestoring: false,
  },
  reducers: {
    pricesReceived(state, { payload: products }) {
      for (const { productId, price } of products) state.prices[productId] = price;
      state.havePricesFailed = false;
    },
    pricesFailed(state) {
      state.havePricesFailed = true;
    },
    purchasesListed(state, { payload: purchases }) {
      const pending = purchases.filter(purchase => purchase.state === 'pending');
      state.pendingProductIds = pending.map(purchase => purchase.productId);
    },
    purchaseDeferred(state, { payload: productId }) {
      state.pendingProductIds.push(productId);
    },
    buyingChanged(state, { payload }) {
      state.buyingProductId = payload;
    },
    restoringChanged(state, { payload }) {
      state.isRestoring = payload;
    },
  },
});

export const {
  pricesReceived,
  pricesFailed,
  purchasesListed,
  purchaseDeferred,
  buyingChanged,
  restoringChanged,
} = billingSlice.actions;

export const selectPrice = (state, productId) => state.billing.prices[productId] ?? null;
export const selectHavePricesFailed = state => state.billing.havePricesFailed;
export const selectIsRestoring = state => state.billing.isRestoring;

export const selectIsPending = (state, productId) =>
  state.billing.pendingProductIds.includes(productId);

export const selectIsBuying = (state, productId) =>
  productId !== null && state.billing.buyingProductId === productId;

export const selectIsStoreBusy = state =>
  state.billing.buyingProductId !== null || state.billing.isRestoring;
