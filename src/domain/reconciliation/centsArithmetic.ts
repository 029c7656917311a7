import Big from 'big.js';

export const CENTS_PER_UNIT = 100;

/** Results of `multiplyByRate` for a whole rate and an amount below one unit. */
const subunitProductCache = new Map<number, number>();
const rateFactorCache = new Map<number, Big>();

function multiplyByRate(amountCents: number, ratePct: number): number {
  const rateFactor = rateFactorCache.get(ratePct) ?? new Big(ratePct).times('0.01');
  rateFactorCache.set(ratePct, rateFactor);
  return rateFactor.times(amountCents).round(0, Big.roundHalfUp).toNumber();
}

/**
 * Returns `amountCents × ratePct / 100`, rounded half-up to the cent.
 *
 * On Hermes one big.js product costs as much as the rest of a claim. At a whole rate, whole units
 * give whole cents, so only the 0 to 99 remaining cents need rounding, and those are cached.
 */
export function applyRate(amountCents: number, ratePct: number): number {
  if (!Number.isInteger(ratePct)) return multiplyByRate(amountCents, ratePct);

  const subunitCents = amountCents % CENTS_PER_UNIT;
  const cacheKey = ratePct * CENTS_PER_UNIT + subunitCents;
  let subunitProduct = subunitProductCache.get(cacheKey);
  if (subunitProduct === undefined) {
    subunitProduct = multiplyByRate(subunitCents, ratePct);
    subunitProductCache.set(cacheKey, subunitProduct);
  }
  return Math.floor(amountCents / CENTS_PER_UNIT) * ratePct + subunitProduct;
}

/** Returns `amountCents × numerator / denominator`, rounded half-up. No argument is negative. */
export function prorate(amountCents: number, numerator: number, denominator: number): number {
  if (amountCents === 0 || numerator === 0) return 0;
  if (numerator === denominator) return amountCents;
  // The product can exceed 2^53, and a big.js division is 20 times slower on Hermes.
  const doubledQuotient = (BigInt(amountCents * 2) * BigInt(numerator)) / BigInt(denominator);
  return Math.ceil(Number(doubledQuotient) / 2);
}
