import {
  createClaim,
  createEvent,
  createEvidenceItem,
  createLine,
  createPayment,
  createPet,
  createPolicy,
  US_FORMATTER,
} from '../../../test/builders';
import { getPacketOptions } from '../../domain/packet/packetOptions';
import { listEarlierDeductibleUses } from '../../domain/reconciliation/deductibleScope';
import { reconcileClaims } from '../../domain/reconciliation/reconcileClaims';
import { getPageLayout } from '../pageLayout';
import { renderPacketHtml } from './renderPacketHtml';

const EARLIER_BILLED_CENTS = 9000;
const EARLIER_CLAIM = createClaim({ id: 'earlier', status: 'paid', treatmentDate: '2026-09-20' });
const DISPUTED_LINE = createLine({
  id: 'line-2',
  description: 'Exam',
  billedCents: 7200,
  decision: 'denied',
  reasonCode: 'E4',
  explanation: 'Exam fees are excluded.',
  isDisputed: true,
  disputeNote: 'It was an emergency.',
});

function renderHtml({
  claim = createClaim({ status: 'paid' }),
  lines = [createLine()],
  events = [createPayment(55_000)],
  options = {},
  policy = createPolicy(),
  earlierClaims = [],
  ...overrides
} = {}) {
  const earlierLines = earlierClaims.map(({ id }) =>
    createLine({ id, claimId: id, billedCents: EARLIER_BILLED_CENTS }),
  );
  const reconciliations = reconcileClaims({
    policy,
    claims: [...earlierClaims, claim],
    lines: [...earlierLines, ...lines],
    events,
  });
  return renderPacketHtml({
    pet: createPet(),
    policy,
    claim,
    lines,
    events,
    evidenceItems: [],
    reconciliation: reconciliations.get(claim.id),
    earlierDeductibleUses: listEarlierDeductibleUses(policy, reconciliations, claim),
    options: { ...getPacketOptions(claim), ...options },
    exhibits: [],
    failedAttachments: [],
    today: '2027-01-10',
    formatter: US_FORMATTER,
    layout: getPageLayout('US'),
    ...overrides,
  });
}

function renderText(overrides) {
  return renderHtml(overrides)
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
}

it('escapes the user’s text', () => {
  expect(renderHtml({ options: { coverNote: '<img src="x"> & co' } })).toContain(
    '&#60;img src=&#34;x&#34;&#62; &#38; co',
  );
});

it('forbids scripts and remote content', () => {
  expect(renderHtml()).toContain(`content="default-src 'none'; style-src 'unsafe-inline'"`);
});

it('sets an A4 page with margins outside the Letter regions', () => {
  expect(renderHtml({ layout: getPageLayout('GB') })).toContain(
    '@page { size: 595pt 842pt; margin: 48pt 48pt 64pt 48pt; }',
  );
});

it.each([
  ['summary', 'Amounts in question'],
  ['lines', 'Invoice lines'],
  ['math', 'Calculation'],
  ['timeline', 'Timeline'],
  ['evidence', 'Evidence list'],
])('prints only the %s section when it alone is chosen', (section, heading) => {
  const markup = renderHtml({
    options: { sections: [section] },
    evidenceItems: [createEvidenceItem()],
  });
  expect(markup.match(/<h2>.*?<\/h2>/g)).toEqual([expect.stringContaining(heading)]);
});

describe('the summary', () => {
  it('leads with an underpayment', () => {
    expect(renderText()).toContain(
      'Amounts in question Paid less than expected The recorded decisions and policy terms give $600.00, and $550.00 was paid. $50.00',
    );
  });

  it('leads with the disputed lines of a denied claim', () => {
    const claim = createClaim({ status: 'denied' });
    const lines = [{ ...DISPUTED_LINE, billedCents: 100_000 }];
    expect(renderText({ claim, lines, events: [] })).toContain(
      'Amounts in question The decision on 1 invoice line: Exam (no. 1) If covered in full, the allowed amount goes from $0.00 to $1,000.00, and the expected amount from $0.00 to $600.00. $600.00',
    );
  });

  it('adds an underpayment and the disputed lines', () => {
    expect(renderText({ lines: [createLine(), DISPUTED_LINE] })).toContain(
      '$57.60 Total in question $107.60',
    );
  });

  it('subtracts an overpayment from the disputed lines', () => {
    const events = [createPayment(61_000)];
    expect(renderText({ lines: [createLine(), DISPUTED_LINE], events })).toContain(
      'Total in question $47.60',
    );
  });

  it('states no overpayment while a line is pending', () => {
    expect(renderText({ lines: [createLine({ decision: 'pending' })] })).not.toContain('Paid more');
  });

  it('names no disputed line when the line table is left out', () => {
    expect(
      renderText({ lines: [DISPUTED_LINE], options: { sections: ['summary'] } }),
    ).not.toContain('Exam');
  });

  it('states a denial that has no disputed line', () => {
    const claim = createClaim({ status: 'denied' });
    const lines = [createLine({ decision: 'denied' })];
    expect(renderText({ claim, lines, events: [] })).toContain(
      'Paid $0.00 $1,000.00 of the bill was not allowed.',
    );
  });

  it('states no difference before a decision', () => {
    const text = renderText({ claim: createClaim({ status: 'pending' }), events: [] });
    expect(text).toContain('Paid $0.00 No decision is recorded');
  });
});

describe('the deductible before the claim', () => {
  it('is the policy’s amount less the earlier claims', () => {
    expect(renderText({ earlierClaims: [EARLIER_CLAIM] })).toContain(
      'In the policy terms $250.00 Treatment on Sep 20, 2026 −$90.00 Left before this claim $160.00',
    );
  });

  it('starts from the latest override', () => {
    const overriddenClaim = {
      ...EARLIER_CLAIM,
      id: 'overridden',
      treatmentDate: '2026-10-01',
      deductibleRemainingOverrideCents: 20_000,
    };
    expect(renderText({ earlierClaims: [EARLIER_CLAIM, overriddenClaim] })).toContain(
      'before this claim Left at an earlier claim, as entered by the owner $200.00 Treatment on Oct 1, 2026 −$90.00 Left before this claim $110.00',
    );
  });

  it('shows the effect of a term change', () => {
    const terms = { deductibleCents: 5000, ratePct: 80, calculationOrder: 'deductibleFirst' };
    const policy = createPolicy({ termChanges: [{ ...terms, effectiveDate: '2026-10-01' }] });
    expect(renderText({ policy, earlierClaims: [EARLIER_CLAIM] })).toContain(
      '$50.00 Treatment on Sep 20, 2026 −$90.00 Change of policy terms $40.00 Left before this claim $0.00',
    );
  });

  it.each([{ deductibleRemainingOverrideCents: 1000 }, { isDeductibleWaived: true }])(
    'names no earlier claim for a claim with %j',
    (overrides) => {
      const claim = createClaim({ status: 'paid', ...overrides });
      expect(renderText({ claim, earlierClaims: [EARLIER_CLAIM] })).not.toContain('Sep 20');
    },
  );

  it('omits the date of a treatment that was never claimed', () => {
    const earlierClaims = [{ ...EARLIER_CLAIM, status: 'draft' }];
    expect(renderText({ earlierClaims })).not.toContain('Sep 20');
  });
});

it('states how much of the annual limit earlier claims used', () => {
  const policy = createPolicy({ deductibleCents: 0, annualLimitCents: 100_000 });
  expect(renderText({ policy, earlierClaims: [EARLIER_CLAIM] })).toContain(
    'Annual limit $1,000.00 ($72.00 used before this claim)',
  );
});

it('shows how a discount is prorated', () => {
  const discount = createLine({ id: 'discount', billedCents: -10_720, decision: 'pending' });
  expect(renderText({ lines: [createLine(), DISPUTED_LINE, discount] })).toContain(
    '$107.20 × $1,000.00 allowed ÷ $1,072.00 charged',
  );
});

it('prints the insurer’s reason and the owner’s note under a line', () => {
  expect(renderText({ lines: [DISPUTED_LINE] })).toContain(
    'Exam Denied $72.00 $0.00 Insurer’s reason: E4 · “Exam fees are excluded.” Questioned by the owner: It was an emergency.',
  );
});

it('omits the note of a line that is no longer disputed', () => {
  expect(renderText({ lines: [{ ...DISPUTED_LINE, isDisputed: false }] })).not.toContain(
    'It was an emergency.',
  );
});

it('labels an undecided line “Not itemized” under an allowed total', () => {
  const claim = createClaim({ status: 'paid', allowedTotalOverrideCents: 90_000 });
  expect(renderText({ claim, lines: [createLine({ decision: 'pending' })] })).toContain(
    'Not itemized $1,000.00 – Total $1,000.00 $900.00',
  );
});

it('renders the same document with a left-out event as without the event', () => {
  const events = [createPayment(55_000), createEvent({ summary: 'Private' })];
  expect(renderHtml({ events, options: { excludedEventIds: ['event-1'] } })).toBe(renderHtml());
});

it('omits the date of a left-out payment', () => {
  expect(renderText({ options: { excludedEventIds: ['payment-1'] } })).not.toContain('Oct 28');
});

it('omits the notes of an evidence item', () => {
  expect(renderText({ evidenceItems: [createEvidenceItem({ notes: 'Private' })] })).not.toContain(
    'Private',
  );
});
