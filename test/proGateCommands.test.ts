import { saveClaim } from '../src/state/claims/saveClaim';
import { saveEvidenceItem } from '../src/state/evidence/saveEvidenceItem';
import { savePacketOptions } from '../src/state/packet/savePacketOptions';
import { savePet } from '../src/state/pets/savePet';
import { savePolicy } from '../src/state/policies/savePolicy';
import { buyPro } from '../src/state/purchases/buyPro';
import { verifyEntitlement } from '../src/state/purchases/verifyEntitlement';
import { collectionsAtom } from '../src/state/records/recordAtoms';
import { changeClaimStatus } from '../src/state/status/changeClaimStatus';
import { createClaim, createEvidenceItem, createPet, createPolicy } from './builders';
import { createTestContext } from './createTestContext';

const PACKET_OPTIONS = {
  coverNote: '',
  sections: ['lines'],
  excludedEventIds: [],
  excludedAttachmentUris: [],
};

const GATED_ACTIONS = [
  ['a second pet', 'additionalPet', (context) => savePet(context, createPet({ id: 'pet-2' }))],
  [
    'a second policy',
    'additionalPolicy',
    (context) => savePolicy(context, createPolicy({ id: 'policy-2' })),
  ],
  [
    'a second sent claim',
    'additionalSentClaim',
    (context) => saveClaim(context, createClaim({ id: 'claim-3', status: 'submitted' })),
  ],
  [
    'sending a draft',
    'additionalSentClaim',
    (context) =>
      changeClaimStatus(context, 'claim-2', {
        nextStatus: 'submitted',
        submittedDate: '2026-10-15',
      }),
  ],
  [
    'a pet photo',
    'attachments',
    (context) => savePet(context, createPet({ photoUri: 'photo.jpg' })),
  ],
  [
    'an evidence image',
    'attachments',
    (context) => saveEvidenceItem(context, createEvidenceItem({ imageUris: ['photo.jpg'] })),
  ],
  [
    'packet options',
    'appealPacket',
    (context) => savePacketOptions(context, 'claim-1', PACKET_OPTIONS),
  ],
];

function createContextAtFreeLimits() {
  return createTestContext({
    records: {
      pets: [createPet()],
      policies: [createPolicy()],
      claims: [createClaim({ status: 'submitted' }), createClaim({ id: 'claim-2' })],
    },
  });
}

describe.each(GATED_ACTIONS)('%s', (_description, proFeature, runAction) => {
  it('needs Pro and changes nothing without it', () => {
    const context = createContextAtFreeLimits();
    const collectionsBefore = context.store.get(collectionsAtom);

    expect(runAction(context)).toEqual({ ok: false, errorCode: 'proRequired', proFeature });
    expect(context.store.get(collectionsAtom)).toEqual(collectionsBefore);
  });

  it('succeeds after a purchase', async () => {
    const context = createContextAtFreeLimits();

    await buyPro(context);

    expect(runAction(context)).toMatchObject({ ok: true });
  });
});

describe('after a refund', () => {
  const pet = createPet({ id: 'pet-2', photoUri: 'photo.jpg' });
  const policy = createPolicy({ id: 'policy-2' });
  const claim = createClaim({ id: 'claim-2', status: 'submitted' });
  const evidenceItem = createEvidenceItem({ imageUris: ['letter.jpg'] });
  let context;

  beforeEach(async () => {
    context = createTestContext({
      isPro: true,
      records: {
        pets: [createPet(), pet],
        policies: [createPolicy(), policy],
        claims: [createClaim({ status: 'submitted' }), claim],
        evidenceItems: [evidenceItem],
      },
    });
    context.services.purchaseService.ownership = 'notOwned';
    await verifyEntitlement(context);
  });

  it('refuses a further pet', () => {
    expect(savePet(context, createPet({ id: 'pet-3' }))).toMatchObject({
      errorCode: 'proRequired',
    });
  });

  it.each([
    ['pet', () => savePet(context, { ...pet, name: 'Juniper' })],
    ['policy', () => savePolicy(context, { ...policy, insurer: 'Meadow' })],
    ['claim', () => saveClaim(context, { ...claim, status: 'pending' })],
    ['evidence item', () => saveEvidenceItem(context, { ...evidenceItem, title: 'Letter' })],
  ])('keeps a %s beyond the free limits editable', (_recordName, editRecord) => {
    expect(editRecord()).toMatchObject({ ok: true });
  });
});
