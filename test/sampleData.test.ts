import { loadSampleData, SAMPLE_VARIANTS } from '../dev/sampleData';
import { claimStatusSchema } from '../src/domain/records/claim';
import { isProAtom } from '../src/state/entitlement/entitlementAtom';
import { petSummariesAtom } from '../src/state/home/petSummariesAtom';
import { claimsAtom, collectionsAtom, metaAtom } from '../src/state/records/recordAtoms';
import { validateData } from '../src/storage/validation/validateData';
import { createTestContext, launchContext } from './createTestContext';

function createSampleContext(variant = SAMPLE_VARIANTS[0]) {
  const context = createTestContext();
  loadSampleData(context, variant);
  return launchContext(context.services);
}

it.each(SAMPLE_VARIANTS)('stores the %s variant as data that a restore accepts', (variant) => {
  const { store } = createSampleContext(variant);
  const data = { meta: store.get(metaAtom), collections: store.get(collectionsAtom) };

  expect(validateData(data)).toEqual(data);
});

it('includes a claim in every status', () => {
  const { store } = createSampleContext();

  const statuses = new Set(store.get(claimsAtom).map((claim) => claim.status));

  expect(statuses).toEqual(new Set(claimStatusSchema.options));
});

it('has one open difference, of 50.00', () => {
  const { store } = createSampleContext();

  expect(store.get(petSummariesAtom).flatMap((summary) => summary.openDifferences)).toEqual([
    { currency: 'USD', diffCents: -5000, claimIds: ['claim-upset-stomach'], hasUnderpayment: true },
  ]);
});

it('leaves a free user on the free tier', () => {
  expect(createSampleContext().store.get(isProAtom)).toBe(false);
});
