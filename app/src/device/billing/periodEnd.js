import { SUBSCRIPTION_PRODUCT_IDS } from '@radblatt/shared/products.js';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

function addPeriods(productId, time, count) {
  if (productId === SUBSCRIPTION_PRODUCT_IDS.weekly) return time + count * WEEK_MS;
  const date = new Date(time);
  return date.setUTCFullYear(date.getUTCFullYear() + count);
}

/** When the running period of a plan ends, given when the plan was first bought. */
export function periodEnd(productId, firstBoughtAt, now) {
  let count = 1;
  while (addPeriods(productId, firstBoughtAt, count) <= now) count++;
  return addPeriods(productId, firstBoughtAt, count);
}
