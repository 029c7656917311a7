import {
  createClaim,
  createLine,
  createPayment,
  createPet,
  createPolicy,
} from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { deleteClaim } from '../claims/deleteClaim';
import { saveClaim } from '../claims/saveClaim';
import { storeEntitlement } from '../entitlement/storeEntitlement';
import { saveLine } from '../lines/saveLine';
import { savePolicy } from '../policies/savePolicy';
import { claimBundleAtom } from '../records/reconciliationAtoms';
import { claimDiscrepanciesAtom } from '../records/recordAtoms';
import { changeClaimStatus } from '../status/changeClaimStatus';
import { saveEvent } from '../timeline/saveEvent';
import { resolveDiscrepancy } from './resolveDiscrepancy';

const PRO = { isPro: true, productId: 'pro_lifetime' };
const FREE = { ...PRO, isPro: false };

const LATER_CLAIM = createClaim({
  id: 'claim-2',
  status: 'paid',
  treatmentDate: '2026-11-20',
  decisionDate: '2026-12-01',
});

/** `claim-1` is submitted and uses the deductible. `claim-2` is paid and expects 400.00. */
function createContext({ entitlement = PRO, paidCents = 40_000 } = {}) {
  const context = createTestContext({
    records: {
      pets: [createPet()],
      policies: [createPolicy()],
      claims: [createClaim({ status: 'submitted' }), LATER_CLAIM],
      invoiceLines: [
        createLine(),
        createLine({ id: 'line-2', claimId: 'claim-2', billedCents: 50_000 }),
      ],
      timelineEvents: [createPayment(paidCents, { claimId: 'claim-2' })],
    },
  });
  storeEntitlement(context, entitlement);
  return context;
}

function setLaterPayment(context, amountCents) {
  saveEvent(context, createPayment(amountCents, { claimId: 'claim-2' }));
}

function getRows({ store }, claimId = 'claim-2') {
  return store.get(claimDiscrepanciesAtom(claimId));
}

describe('on Pro', () => {
  it('adds a row when a status change flags the claim', () => {
    const context = createContext();

    changeClaimStatus(context, 'claim-1', {
      nextStatus: 'paid',
      decisionDate: '2026-10-26',
      paidCents: 55_000,
    });

    expect(getRows(context, 'claim-1')).toMatchObject([
      { expectedCents: 60_000, paidCents: 55_000, diffCents: -5000, resolved: false },
    ]);
  });

  it('adds a row for a later claim when a line of an earlier claim changes', () => {
    const context = createContext();

    saveLine(context, createLine({ billedCents: 10_000 }));

    expect(getRows(context)).toMatchObject([
      {
        previousExpectedCents: 40_000,
        expectedCents: 28_000,
        previousPaidCents: 40_000,
        diffCents: 12_000,
      },
    ]);
  });

  it('adds a row for a later claim when an earlier claim is deleted', () => {
    const context = createContext();

    deleteClaim(context, 'claim-1');

    expect(getRows(context)).toMatchObject([{ expectedCents: 20_000 }]);
  });

  it('adds a row when the policy is corrected', () => {
    const context = createContext();

    savePolicy(context, createPolicy({ ratePct: 90 }), { kind: 'correction' });

    expect(getRows(context)).toMatchObject([{ expectedCents: 45_000, diffCents: -5000 }]);
  });

  it('adds no row for new terms that start after the claim', () => {
    const context = createContext();

    savePolicy(context, createPolicy({ ratePct: 90 }), {
      kind: 'newTerms',
      effectiveDate: '2026-12-01',
    });

    expect(getRows(context)).toEqual([]);
  });

  it.each([
    ['nothing', LATER_CLAIM],
    ['no amount', { ...LATER_CLAIM, clinic: 'Maple Vet' }],
  ])('adds no row when a save of a flagged claim changes %s', (_title, claim) => {
    const context = createContext({ paidCents: 30_000 });

    expect(saveClaim(context, claim).ok).toBe(true);
    expect(getRows(context)).toMatchObject([{ resolved: false }]);
  });

  it('supersedes the earlier row when the amounts change', () => {
    const context = createContext({ paidCents: 30_000 });

    setLaterPayment(context, 35_000);

    expect(getRows(context)).toMatchObject([
      { paidCents: 30_000, resolved: true },
      { previousPaidCents: 30_000, paidCents: 35_000, resolved: false },
    ]);
  });

  it('orders a row last when the clock was set back', () => {
    const context = createContext({ paidCents: 30_000 });
    context.services.clock.now = new Date(2026, 11, 24);

    setLaterPayment(context, 35_000);

    expect(getRows(context).map((row) => row.paidCents)).toEqual([30_000, 35_000]);
  });

  it('resolves the row when the flag clears', () => {
    const context = createContext({ paidCents: 30_000 });

    setLaterPayment(context, 40_000);

    expect(getRows(context)).toMatchObject([{ resolved: true }]);
  });

  it('adds a row when a cleared difference returns', () => {
    const context = createContext({ paidCents: 30_000 });
    setLaterPayment(context, 40_000);

    setLaterPayment(context, 30_000);

    expect(getRows(context)).toMatchObject([{ resolved: true }, { resolved: false }]);
  });
});

describe('a difference that the user resolved', () => {
  function createResolvedContext() {
    const context = createContext({ paidCents: 30_000 });
    resolveDiscrepancy(context, getRows(context)[0].id, '');
    return context;
  }

  it('stays closed while the amounts are unchanged', () => {
    const context = createResolvedContext();

    saveClaim(context, { ...LATER_CLAIM, clinic: 'Maple Vet' });

    expect(context.store.get(claimBundleAtom('claim-2'))?.hasOpenDifference).toBe(false);
  });

  it.each([PRO, FREE])('opens when the amounts change, with isPro $isPro', (entitlement) => {
    const context = createResolvedContext();
    storeEntitlement(context, entitlement);

    setLaterPayment(context, 35_000);

    expect(context.store.get(claimBundleAtom('claim-2'))?.hasOpenDifference).toBe(true);
  });
});

describe('on the free tier', () => {
  it('shows the difference without a row', () => {
    const context = createContext({ entitlement: FREE });

    setLaterPayment(context, 30_000);

    expect(context.store.get(claimBundleAtom('claim-2'))?.hasOpenDifference).toBe(true);
    expect(getRows(context)).toEqual([]);
  });

  it('resolves a row from an earlier Pro period when the flag clears', () => {
    const context = createContext({ paidCents: 30_000 });
    storeEntitlement(context, FREE);

    setLaterPayment(context, 40_000);

    expect(getRows(context)).toMatchObject([{ resolved: true }]);
  });

  it('records the current differences once when Pro is unlocked and verified again', () => {
    const context = createContext({ entitlement: FREE, paidCents: 30_000 });

    storeEntitlement(context, PRO);
    storeEntitlement(context, PRO);

    expect(getRows(context)).toMatchObject([{ diffCents: -10_000, resolved: false }]);
  });
});
