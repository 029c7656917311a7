import { createClaimContext } from '../../../test/createClaimContext';
import { launchContext } from '../../../test/createTestContext';
import { claimAtom } from '../records/recordAtoms';
import { savePacketOptions } from './savePacketOptions';

function createContext({ isPro = true } = {}) {
  return createClaimContext({}, { isPro });
}

it('keeps the cover note across a launch', () => {
  const context = createContext();
  savePacketOptions(context, 'claim-1', { coverNote: 'Please review.' });
  const claim = launchContext(context.services).store.get(claimAtom('claim-1'));
  expect(claim.packetOptions.coverNote).toBe('Please review.');
});

it('refuses a cover note above 10,000 characters', () => {
  const result = savePacketOptions(createContext(), 'claim-1', { coverNote: 'a'.repeat(10_001) });
  expect(result).toMatchObject({ errorCode: 'invalidInput', fieldName: 'coverNote' });
});

it('requires Pro', () => {
  expect(
    savePacketOptions(createContext({ isPro: false }), 'claim-1', { coverNote: 'Note' }),
  ).toMatchObject({ errorCode: 'proRequired' });
});
