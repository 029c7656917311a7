import Big from 'big.js';
import fc from 'fast-check';

import { USD_FORMAT } from '../../../test/reconciliation/createPolicyRecords';
import {
  policyRecordsArbitrary,
  PROPERTY_OPTIONS,
} from '../../../test/reconciliation/policyRecordsArbitrary';
import { formatPayoutFormula } from './formatPayoutFormula';
import { reconcileClaims } from './reconcileClaims';

const EQUATION_PATTERN =
  /^\(?([\d.]+)(?: − ([\d.]+)\))? × ([\d.]+)%(?: − ([\d.]+))? = ([\d.]+)(?: limited to ([\d.]+))?$/;

function parseEquation(formula: string) {
  const [, allowed, deductibleBefore = '0', rate, deductibleAfter = '0', result, limit] =
    EQUATION_PATTERN.exec(formula.replace(/[$,]/g, ''));
  return { allowed, deductibleBefore, rate, deductibleAfter, result, finalAmount: limit ?? result };
}

function checkEquations(assertEquation) {
  fc.assert(
    fc.property(policyRecordsArbitrary, (records) => {
      reconcileClaims(records).forEach((payout) => {
        assertEquation(parseEquation(formatPayoutFormula(payout, USD_FORMAT)), payout);
      });
    }),
    PROPERTY_OPTIONS,
  );
}

test('writes an equation that holds when it is recalculated from its text', () => {
  checkEquations(({ allowed, deductibleBefore, rate, deductibleAfter, result }) => {
    const product = new Big(allowed).minus(deductibleBefore).times(rate).div(100);

    expect(product.round(2, Big.roundHalfUp).minus(deductibleAfter).toFixed(2)).toBe(result);
  });
});

test('ends in the expected amount', () => {
  checkEquations(({ finalAmount }, { expectedCents }) => {
    expect(new Big(finalAmount).times(100).toNumber()).toBe(expectedCents);
  });
});
