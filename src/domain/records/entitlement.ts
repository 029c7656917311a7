import { z } from '../zod';
import { instantSchema } from './valueSchemas';

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.string(),
  transactionId: z.string().optional(),
  verifiedAt: instantSchema.optional(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
