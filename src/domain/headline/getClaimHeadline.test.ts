import {
  createClaim,
  createLine,
  createPayment,
  createPolicy,
  US_FORMATTER,
} from '../../../test/builders';
import { reconcileLastClaim } from '../../../test/reconciliation/createPolicyRecords';
import type { ClaimStatus } from '../records/claim';
import { getClaimHeadline } from './getClaimHeadline';
import { getClaimSummary } from './getClaimSummary';
import { getNextAction } from './getNextAction';

function createInput(status: ClaimStatus, { lines = [createLine()], paidCents = 0 } = {}) {
  const claim = createClaim({ status, submittedDate: '2027-01-01' });
  const events = paidCents > 0 ? [createPayment(paidCents)] : [];
  const reconciliation = reconcileLastClaim({
    policy: createPolicy(),
    claims: [claim],
    lines,
    events,
  });
  return {
    reconciliation,
    hasOpenDifference: reconciliation.isFlagged,
    currency: 'USD',
    formatter: US_FORMATTER,
    today: '2027-01-10',
  };
}

const DISPUTED_LINE = createLine({
  id: 'line-2',
  billedCents: 7200,
  decision: 'denied',
  isDisputed: true,
});
const DENIED_LINES = [createLine({ decision: 'denied' })];
const PENDING_LINES = [createLine({ decision: 'pending' })];

describe('getClaimHeadline', () => {
  test('leads with the shortfall of an underpaid claim', () => {
    expect(getClaimHeadline(createInput('paid', { paidCents: 55_000 }))).toEqual({
      amountCents: 5000,
      label: 'less than expected',
      tone: 'danger',
      details: 'Expected $600.00 · Paid $550.00',
    });
  });

  test('shows an overpayment in the neutral tone', () => {
    expect(getClaimHeadline(createInput('paid', { paidCents: 61_000 }))).toMatchObject({
      amountCents: 1000,
      label: 'more than expected',
      tone: 'neutral',
    });
  });

  test('shows a resolved shortfall in the neutral tone', () => {
    const input = { ...createInput('paid', { paidCents: 55_000 }), hasOpenDifference: false };
    expect(getClaimHeadline(input)).toMatchObject({
      amountCents: 5000,
      label: 'less than expected, resolved',
      tone: 'neutral',
    });
  });

  test('prefers the difference to the disputed amount', () => {
    const input = createInput('paid', { lines: [createLine(), DISPUTED_LINE], paidCents: 55_000 });
    expect(getClaimHeadline(input).label).toBe('less than expected');
  });

  test('leads with the disputed amount when the payment equals the expected amount', () => {
    const input = createInput('paid', { lines: [createLine(), DISPUTED_LINE], paidCents: 60_000 });
    expect(getClaimHeadline(input)).toMatchObject({ amountCents: 5760, tone: 'appeal' });
  });

  test('leads with the billed amount of disputed lines that the deductible would absorb', () => {
    expect(getClaimHeadline(createInput('denied', { lines: [DISPUTED_LINE] }))).toMatchObject({
      amountCents: 7200,
      label: 'questioned',
    });
  });

  test('leads with the unpaid bill of a denied claim', () => {
    expect(getClaimHeadline(createInput('denied', { lines: DENIED_LINES }))).toMatchObject({
      amountCents: 100_000,
      tone: 'danger',
    });
  });

  test('leads with the estimate while lines are pending', () => {
    expect(getClaimHeadline(createInput('submitted', { lines: PENDING_LINES }))).toMatchObject({
      amountCents: 60_000,
      label: 'if the pending line is covered',
      details: 'Billed $1,000.00 · Sent 9 days ago',
    });
  });

  test('leads with the payment of a claim that has no lines to compare it with', () => {
    expect(getClaimHeadline(createInput('paid', { lines: [], paidCents: 55_000 }))).toMatchObject({
      amountCents: 55_000,
      label: 'paid',
      details: 'No invoice lines to compare it with yet',
    });
  });

  test('leads with the payment and gives the estimate while every line is pending', () => {
    const input = createInput('paid', { lines: PENDING_LINES, paidCents: 55_000 });
    expect(getClaimHeadline(input)).toMatchObject({
      amountCents: 55_000,
      label: 'paid',
      details: 'Expected $600.00 if the pending line is covered',
    });
  });

  test('adds the estimate to a difference while some lines are pending', () => {
    const lines = [createLine(), createLine({ id: 'line-2', decision: 'pending' })];
    expect(getClaimHeadline(createInput('paid', { lines, paidCents: 90_000 })).details).toBe(
      'Expected $600.00, or $1,400.00 if the pending line is covered · Paid $900.00',
    );
  });

  test('has no figure for a draft without lines', () => {
    expect(getClaimHeadline(createInput('draft', { lines: [] })).amountCents).toBeUndefined();
  });

  test('says that a payment of 0.00 went toward the deductible', () => {
    const input = createInput('paid', { lines: [createLine({ billedCents: 20_000 })] });
    expect(getClaimHeadline(input)).toMatchObject({
      amountCents: 20_000,
      label: 'went toward your deductible',
      details: 'Billed $200.00 · Paid $0.00',
    });
  });
});

describe('getClaimSummary', () => {
  test.each([
    ['Not sent yet', 'neutral', createInput('draft')],
    ['Sent 9 days ago', 'neutral', createInput('pending')],
    ['Payment matches', 'accent', createInput('paid', { paidCents: 60_000 })],
    ['$50.00 less than expected', 'danger', createInput('paid', { paidCents: 55_000 })],
    ['1 line questioned', 'appeal', createInput('denied', { lines: [DISPUTED_LINE] })],
    [
      'Went toward your deductible',
      'neutral',
      createInput('paid', { lines: [createLine({ billedCents: 20_000 })] }),
    ],
    ['Nothing paid', 'neutral', createInput('denied', { lines: DENIED_LINES })],
    ['1 line still pending', 'neutral', createInput('paid', { lines: PENDING_LINES })],
    ['No invoice lines yet', 'neutral', createInput('paid', { lines: [], paidCents: 100 })],
    ['Waiting on the appeal', 'neutral', createInput('appealed', { lines: DENIED_LINES })],
  ])('reads "%s" in the %s tone', (text, tone, input) => {
    expect(getClaimSummary(input)).toEqual({ text, tone });
  });

  test('names the disputed lines of a claim whose difference is resolved', () => {
    const input = createInput('paid', { lines: [createLine(), DISPUTED_LINE], paidCents: 55_000 });
    expect(getClaimSummary({ ...input, hasOpenDifference: false }).text).toBe('1 line questioned');
  });
});

describe('getNextAction', () => {
  test.each([
    ['markSubmitted', createInput('draft')],
    ['recordDecision', createInput('submitted')],
    ['recordAppealOutcome', createInput('appealed')],
    ['addLines', createInput('paid', { lines: [], paidCents: 100 })],
    ['decideLines', createInput('paid', { lines: PENDING_LINES, paidCents: 100 })],
    ['prepareCall', createInput('denied', { lines: DENIED_LINES })],
    ['viewPolicyYear', createInput('paid', { paidCents: 60_000 })],
  ])('returns %s', (expectedAction, input) => {
    expect(getNextAction(input.reconciliation, input.hasOpenDifference)).toBe(expectedAction);
  });
});
