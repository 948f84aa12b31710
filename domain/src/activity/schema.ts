import { z } from 'zod';
import { translated } from '../fields';

/** What an inbox item or its mail says, beside the kind. A link item's subject id is the partner company's id. */
export const activityDetails = z.object({
  partnerName: z.string(),
  productNames: translated.optional(),
  orderNumber: z.string().optional(),
  packages: z.number().optional(),
  pricePerPackage: z.number().optional(),
  currency: z.string().optional(),
  deliveryDate: z.string().optional(),
  text: z.string().optional(),
});
export type ActivityDetails = z.infer<typeof activityDetails>;
