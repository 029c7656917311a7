import {
  type ClaimSpec,
  createPolicyRecords,
  getLastClaim,
  USD_FORMAT,
} from '../../../../test/reconciliation/createPolicyRecords';
import type { Policy } from '../../records/policy';
import { findDifferenceCauses } from '../findDifferenceCauses';
import { getCorrectionOffer } from './getCorrectionOffer';

const DRAFT: ClaimSpec = { status: 'draft', lines: [20_000] };

function getFirstOffer(policy: Partial<Policy>, ...claims: ClaimSpec[]) {
  const records = createPolicyRecords(policy, claims);
  const [cause] = findDifferenceCauses(records, getLastClaim(records).id);
  return { kind: cause?.kind, offer: cause && getCorrectionOffer(cause, USD_FORMAT) };
}

test('offers to waive a draft when the sent claim met the deductible', () => {
  expect(getFirstOffer({}, DRAFT, { paidCents: 60_000 }).offer?.correction).toEqual({
    waivedClaimIds: ['claim-1'],
  });
});

test('offers no waiver while some of the deductible is still to be taken', () => {
  expect(getFirstOffer({}, DRAFT, { lines: [20_000], paidCents: 0 })).toEqual({
    kind: 'draftClaim',
    offer: undefined,
  });
});

test('offers nothing when several lines could be the excluded one', () => {
  expect(getFirstOffer({}, { lines: [82_694, 8653, 8653], paidCents: 53_078 })).toEqual({
    kind: 'linesExcluded',
    offer: undefined,
  });
});

test('offers the rate that gives the payment', () => {
  expect(getFirstOffer({}, { paidCents: 52_500 }).offer?.correction).toEqual({ ratePct: 70 });
});

test('offers no rate that would leave a difference through the earlier claims', () => {
  const claims = [{ lines: [32_000] }, { paidCents: 70_000 }];

  expect(getFirstOffer({ calculationOrder: 'rateFirst' }, ...claims)).toEqual({
    kind: 'differentRate',
    offer: undefined,
  });
});
