export const PRO_PRODUCT_ID = 'pro_lifetime';

/** What the user attempted that needs Pro. The first three are the free record limits. */
export type ProFeature =
  | 'additionalPet'
  | 'additionalPolicy'
  | 'additionalSentClaim'
  | 'attachments'
  | 'policyYear'
  | 'discrepancyHistory'
  | 'appealPacket';
