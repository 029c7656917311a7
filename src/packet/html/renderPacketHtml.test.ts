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
import { reconcileClaims } from '../../domain/reconciliation/reconcileClaims';
import { getPageLayout } from '../pageLayout';
import { renderPacketHtml } from './renderPacketHtml';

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
  ...overrides
} = {}) {
  const policy = createPolicy();
  return renderPacketHtml({
    pet: createPet(),
    policy,
    claim,
    lines,
    events,
    evidenceItems: [],
    reconciliation: reconcileClaims({ policy, claims: [claim], lines, events }).get(claim.id),
    earlierDeductibleUses: [],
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

it('states an underpayment', () => {
  expect(renderText()).toContain('The amount paid is $50.00 less than');
});

it('states no difference before a decision', () => {
  const text = renderText({ claim: createClaim({ status: 'pending' }), events: [] });
  expect(text).toContain('Paid $0.00 No decision is recorded');
});

it('states the amount that the disputed lines add', () => {
  expect(renderText({ lines: [createLine(), DISPUTED_LINE] })).toContain(
    '1 invoice line (no. 2), where $72.00 was not allowed. With that amount covered, the same calculation gives $657.60, which is $57.60 more',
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
