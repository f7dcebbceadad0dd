import { z } from 'zod';
import { regionIdSchema } from './catalogue.js';

const params = z.object({
  regionId: regionIdSchema,
  version: z.coerce.number().pipe(z.int32().positive()),
});

/** The package itself. The app takes it a part at a time, by ranged GET. */
export const packageEndpoint = {
  method: 'get',
  path: '/packages/:regionId-:version.zip',
  params,
};

/** Where each part lies in the package. */
export const packageIndexEndpoint = {
  method: 'get',
  path: '/packages/:regionId-:version.json',
  params,
  response: z.object({
    formatVersion: z.int(),
    packageBytes: z.int(),
    parts: z.array(z.object({ offset: z.int(), length: z.int(), sha256: z.hash('sha256') })).min(1),
  }),
  timeoutMs: 15_000,
};

export const RECEIPT_HEADER = 'Purchase-Receipt';

/** The headers that prove a purchase to both endpoints. A free region needs no receipt. */
export function receiptHeaders(receipt) {
  return receipt ? { [RECEIPT_HEADER]: receipt } : {};
}

/** The receipt for a StoreKit 2 transaction, from its `jwsRepresentation`. */
export function appleReceipt(jws) {
  return `apple:${jws}`;
}

/** The receipt for a Play Billing purchase. The signature covers the exact bytes of the JSON. */
export function googleReceipt({ originalJson, signature }) {
  return `google:${signature}:${encodeURIComponent(originalJson)}`;
}
