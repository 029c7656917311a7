import Big from 'big.js';

// A separate constructor with no decimal places: its division rounds once, to the cent, and
// computes none of the 20 decimals of the default.
const WholeCents = Big();
WholeCents.DP = 0;
WholeCents.RM = Big.roundHalfUp;

const rateFactorByPct = new Map<number, Big>();

/** Returns `amountCents × ratePct / 100`, rounded half-up to the cent. */
export function applyRate(amountCents: number, ratePct: number): number {
  if (amountCents === 0) return 0;
  let rateFactor = rateFactorByPct.get(ratePct);
  if (rateFactor === undefined) {
    rateFactor = new Big(ratePct).times('0.01');
    rateFactorByPct.set(ratePct, rateFactor);
  }
  return rateFactor.times(amountCents).round(0, Big.roundHalfUp).toNumber();
}

/** Returns `amountCents × numerator / denominator`, rounded half-up. No argument is negative. */
export function prorate(amountCents: number, numerator: number, denominator: number): number {
  if (amountCents === 0 || numerator === 0) return 0;
  if (numerator === denominator) return amountCents;
  return new WholeCents(amountCents).times(numerator).div(denominator).toNumber();
}
