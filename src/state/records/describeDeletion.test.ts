import {
  createClaim,
  createEvent,
  createEvidenceItem,
  createLine,
  createPet,
  createPolicy,
} from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { describeDeletion } from './describeDeletion';

const records = {
  pets: [createPet({ photoUri: 'photo.jpg' })],
  policies: [createPolicy()],
  claims: [createClaim(), createClaim({ id: 'claim-2' }), createClaim({ id: 'claim-3' })],
  invoiceLines: [createLine(), createLine({ id: 'line-2', claimId: 'claim-2' })],
  timelineEvents: [createEvent()],
  evidenceItems: [createEvidenceItem({ imageUris: ['invoice.jpg'] })],
};

it.each([
  [
    'pets',
    'pet-1',
    'This also deletes 1 policy, 3 claims, 2 invoice lines, 1 timeline entry, 1 evidence item and 2 attachments. It can’t be undone.',
  ],
  ['claims', 'claim-2', 'This also deletes 1 invoice line. It can’t be undone.'],
  ['claims', 'claim-3', 'This can’t be undone.'],
])('says what goes with the record in %s with id %s', (name, id, message) => {
  expect(describeDeletion(createTestContext({ records }), name, id)).toBe(message);
});
