import path from 'node:path';
import { regionIdSchema } from '@radblatt/shared/api/catalogue.js';
import { bboxSchema } from '@radblatt/shared/api/geoSchemas.js';
import { SUBSCRIPTION_PRODUCT_IDS } from '@radblatt/shared/products.js';
import { iso1A2Code } from '@rapideditor/country-coder';
import { z } from 'zod';
import { readEditorsFile } from '../readEditorsFile.js';

// A box this large is already a download of a gigabyte, so a larger one is a slip.
const MAX_SPAN_DEG = 3;

const regionSchema = z
  .strictObject({
    id: regionIdSchema,
    name: z.string().trim().min(1, 'must not be empty').max(80),
    country: z
      .string()
      .refine(code => iso1A2Code(code) === code, 'must be a country code such as "DE"'),
    bbox: bboxSchema.refine(
      ([west, south, east, north]) => Math.max(east - west, north - south) <= MAX_SPAN_DEG,
      `must span at most ${MAX_SPAN_DEG} degrees each way`,
    ),
    freeOffer: z.boolean(),
    // The form that both stores accept.
    productId: z
      .string()
      .regex(/^[a-z0-9][a-z0-9_.]*$/, 'must be lower-case letters, digits, dots and underscores')
      .refine(id => !Object.values(SUBSCRIPTION_PRODUCT_IDS).includes(id), 'is the subscription’s')
      .nullable()
      .default(null),
  })
  .refine(region => region.freeOffer || region.productId !== null, {
    path: ['productId'],
    error: 'is needed unless freeOffer is true',
  });

function refuseRepeats(regions, context) {
  for (const field of ['id', 'productId']) {
    regions.forEach((region, index) => {
      const first = regions.findIndex(other => other[field] === region[field]);
      if (region[field] === null || first === index) return;
      context.addIssue({
        code: 'custom',
        path: [index, field],
        message: `is also used by [${first}]`,
      });
    });
  }
}

/** The regions that the editors define, checked. */
export function readRegions(contentDir) {
  const schema = z.array(regionSchema).superRefine(refuseRepeats);
  return readEditorsFile(path.join(contentDir, 'regions.json'), schema);
}
