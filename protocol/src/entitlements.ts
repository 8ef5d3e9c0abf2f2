import { z } from 'zod';

export const PRO_PRODUCT_ID = 'pro_unlock';

/** `proof` is the signed transaction (JWS) for `apple`, and the purchase token for `google`. */
export const verifyRequestSchema = z.object({
  store: z.enum(['apple', 'google']),
  proof: z.string().min(1),
});
export type VerifyRequest = z.output<typeof verifyRequestSchema>;

export const entitlementSchema = z.object({ productId: z.string(), owned: z.boolean() });
export type Entitlement = z.output<typeof entitlementSchema>;

export const verifyResponseSchema = z.discriminatedUnion('owned', [
  entitlementSchema.extend({ owned: z.literal(true), accessToken: z.string() }),
  entitlementSchema.extend({
    owned: z.literal(false),
    reason: z.enum(['invalid', 'pending', 'refunded']),
  }),
]);
export type VerifyResponse = z.output<typeof verifyResponseSchema>;
