import { createClaim, createLine, US_FORMATTER } from '../../../test/builders';
import { describeStatusUndo } from './describeStatusUndo';
import type { StatusUndoPlan } from './planStatusUndo';

const PLAN: StatusUndoPlan = {
  eventId: 'event-1',
  revertedClaim: createClaim({ status: 'pending' }),
  revertedLines: [],
  removedEvents: [],
};

test('counts the lines that are reverted', () => {
  const plan = { ...PLAN, revertedLines: [createLine()] };

  expect(describeStatusUndo(plan, createClaim({ status: 'denied' }), US_FORMATTER, 'USD')).toBe(
    'The claim goes back to Pending. The decision and reason it gave 1 invoice line are taken back.',
  );
});

test('names the appeal deadline that is removed', () => {
  const claim = createClaim({ status: 'denied', appealDueDate: '2027-02-01' });

  expect(describeStatusUndo(PLAN, claim, US_FORMATTER, 'USD')).toBe(
    'The claim goes back to Pending. The appeal deadline of Feb 1, 2027 is removed.',
  );
});
