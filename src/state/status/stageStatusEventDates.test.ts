import { createClaim } from '../../../test/builders';
import { createClaimContext } from '../../../test/createClaimContext';
import { getEventDate } from '../../domain/timeline/describeEvent';
import { saveClaim } from '../claims/saveClaim';
import { claimEventsAtom } from '../records/recordAtoms';
import { changeClaimStatus } from './changeClaimStatus';

test('moves the status events to the corrected dates of a claim', () => {
  const context = createClaimContext();
  changeClaimStatus(context, 'claim-1', {
    nextStatus: 'denied',
    submittedDate: '2026-10-15',
    decisionDate: '2026-10-26',
  });

  saveClaim(
    context,
    createClaim({ status: 'denied', submittedDate: '2026-10-16', decisionDate: '2026-11-02' }),
  );

  expect(context.store.get(claimEventsAtom('claim-1')).map(getEventDate)).toEqual([
    '2026-10-16',
    '2026-11-02',
  ]);
});
