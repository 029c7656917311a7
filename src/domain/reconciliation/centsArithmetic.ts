import Big from 'big.js';

export const CENTS_PER_UNIT = 100;

const BASIS_POINTS_PER_WHOLE = 10_000;

/** A rate as the reduced fraction `numerator / denominator`: 87.5% is 7 / 8. */
type Rate = {
  factor: Big;
  numerator: number;
  denominator: number;
  /** The rounded product of `factor` and each amount below `denominator` that has occurred. */
  productsByAmount: Map<number, number>;
};

const ratesByPct = new Map<number, Rate>();

function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}

function createRate(ratePct: number): Rate {
  const factor = new Big(ratePct).times('0.01');
  const basisPoints = factor.times(BASIS_POINTS_PER_WHOLE).round().toNumber();
  const divisor = getGreatestCommonDivisor(BASIS_POINTS_PER_WHOLE, basisPoints);
  const rate = {
    factor,
    numerator: basisPoints / divisor,
    denominator: BASIS_POINTS_PER_WHOLE / divisor,
    productsByAmount: new Map<number, number>(),
  };
  ratesByPct.set(ratePct, rate);
  return rate;
}

/**
 * Returns `amountCents × ratePct / 100`, rounded half-up to the cent. `ratePct` has up to two decimals.
 *
 * On Hermes one big.js product costs more than the rest of a claim. A multiple of the rate's
 * denominator gives whole cents, so only the remainder needs rounding, and its product is cached.
 */
export function applyRate(amountCents: number, ratePct: number): number {
  const rate = ratesByPct.get(ratePct) ?? createRate(ratePct);
  const remainderCents = amountCents % rate.denominator;
  let remainderProduct = rate.productsByAmount.get(remainderCents);
  if (remainderProduct === undefined) {
    remainderProduct = rate.factor.times(remainderCents).round(0, Big.roundHalfUp).toNumber();
    rate.productsByAmount.set(remainderCents, remainderProduct);
  }
  return ((amountCents - remainderCents) / rate.denominator) * rate.numerator + remainderProduct;
}

/** Returns `amountCents × numerator / denominator`, rounded half-up. No argument is negative. */
export function prorate(amountCents: number, numerator: number, denominator: number): number {
  if (amountCents === 0 || numerator === 0) return 0;
  if (numerator === denominator) return amountCents;
  // The product can exceed 2^53, and a big.js division is 20 times slower on Hermes.
  const doubledQuotient = (BigInt(amountCents * 2) * BigInt(numerator)) / BigInt(denominator);
  return Math.ceil(Number(doubledQuotient) / 2);
}
