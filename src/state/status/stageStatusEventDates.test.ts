import { createClaim, createPayment } from '../../../test/builders';
import { createClaimContext } from '../../../test/createClaimContext';
import { listTimelineTexts } from '../../../test/claimEvents';
import { saveClaim } from '../claims/saveClaim';
import { changeClaimStatus } from './changeClaimStatus';

const DATES = { submittedDate: '2026-10-15', decisionDate: '2026-10-26' };
const CORRECTED_DATES = { submittedDate: '2026-10-16', decisionDate: '2026-11-02' };

test('moves the status events to the corrected dates of a claim', () => {
  const context = createClaimContext();
  changeClaimStatus(context, 'claim-1', { ...DATES, nextStatus: 'denied' });

  saveClaim(context, createClaim({ ...CORRECTED_DATES, status: 'denied' }));

  expect(listTimelineTexts(context)).toEqual(['2026-10-16 Submitted', '2026-11-02 Claim denied']);
});

test('moves the payment that took its date from the decision', () => {
  const context = createClaimContext();
  changeClaimStatus(context, 'claim-1', { ...DATES, nextStatus: 'paid', paidCents: 100 });

  saveClaim(context, createClaim({ ...CORRECTED_DATES, status: 'paid' }));

  expect(listTimelineTexts(context)).toContain('2026-11-02 Payment received');
});

test('leaves a payment that the user dated', () => {
  const timelineEvents = [createPayment(100, { at: new Date(2026, 9, 26, 12).toISOString() })];
  const context = createClaimContext({}, { records: { timelineEvents } });
  changeClaimStatus(context, 'claim-1', { ...DATES, nextStatus: 'paid' });

  saveClaim(context, createClaim({ ...CORRECTED_DATES, status: 'paid' }));

  expect(listTimelineTexts(context)).toContain('2026-10-26 Payment received');
});

test('keeps the pending stage after a submission that moves to a later day', () => {
  const context = createClaimContext();
  changeClaimStatus(context, 'claim-1', { nextStatus: 'pending', submittedDate: '2026-10-15' });

  saveClaim(context, createClaim({ status: 'pending', submittedDate: '2026-10-16' }));

  expect(listTimelineTexts(context)).toEqual([
    '2026-10-16 Submitted',
    '2026-10-16 Marked as pending',
  ]);
});
