import { createEvent, createLine } from '../../../test/builders';
import { getEvents } from '../../../test/claimEvents';
import { createTestContext } from '../../../test/createTestContext';
import { createClaimRecords, createLineContext, getLines } from '../../../test/lineBuilders';
import { addLines } from './addLines';
import { saveLine } from './saveLine';

const DENIAL = { decision: 'denied', reasonCode: 'E4', explanation: 'Not in plan' } as const;

describe('saveLine', () => {
  it('appends a new line', () => {
    const context = createLineContext([{ sortIndex: 7 }]);

    saveLine(context, createLine({ id: 'line-new' }));

    expect(getLines(context).map((line) => line.id)).toEqual(['line-1', 'line-new']);
  });

  it('keeps the position of an edited line', () => {
    const context = createLineContext([{}, { description: 'Fluids' }]);

    saveLine(context, createLine({ description: ' Exam ' }));

    expect(getLines(context).map((line) => line.description)).toEqual(['Exam', 'Fluids']);
  });

  it.each([
    [{ description: ' ' }, 'description', 'Enter what the line is for'],
    [{ decision: 'partial' }, 'allowedCents', 'Enter the amount the insurer allowed'],
    [
      { decision: 'partial', allowedCents: 100_001 },
      'allowedCents',
      'Enter $1,000.00 or less, the amount billed',
    ],
    [{ decision: 'partial', allowedCents: -1 }, 'allowedCents', 'Enter an amount of 0 or more'],
    [
      { billedCents: -500, allowedCents: -501 },
      'allowedCents',
      'Enter $5.00 or less, the whole discount',
    ],
  ] as const)('refuses %j', (overrides, fieldName, message) => {
    const result = saveLine(createLineContext([]), createLine(overrides));

    expect(result).toEqual({ ok: false, errorCode: 'invalidInput', fieldName, message });
  });

  it.each([0, 100_000])('accepts a partial line with %i cents allowed', (allowedCents) => {
    const line = createLine({ decision: 'partial', allowedCents });

    expect(saveLine(createLineContext([]), line).ok).toBe(true);
  });

  it('stores no decision for a discount', () => {
    const context = createLineContext([]);

    saveLine(context, createLine({ billedCents: -500, ...DENIAL, isDisputed: true }));

    expect(getLines(context)).toEqual([createLine({ billedCents: -500, decision: 'pending' })]);
  });

  it('clears the dispute of a line that becomes covered', () => {
    const context = createLineContext([{ decision: 'denied', isDisputed: true }]);

    saveLine(context, createLine({ decision: 'covered', isDisputed: true, disputeNote: 'Why?' }));

    expect(getLines(context)).toEqual([createLine({ decision: 'covered' })]);
  });

  it('edits a line of a full claim', () => {
    const context = createLineContext(Array(500).fill({}));

    expect(saveLine(context, createLine({ description: 'Exam' })).ok).toBe(true);
  });

  it('logs the old and new decision on an appealed claim', () => {
    const context = createLineContext([DENIAL], { status: 'appealed' });

    saveLine(context, createLine({ decision: 'partial', allowedCents: 40_000 }));

    expect(getEvents(context.store)).toMatchObject([
      {
        type: 'decision',
        summary:
          'Emergency treatment ($1,000.00) changed from denied (E4 · “Not in plan”) to partial ($400.00 allowed).',
      },
    ]);
  });

  it('logs the change after the outcome of the appeal was recorded', () => {
    const appeal = createEvent({
      type: 'statusChange',
      previousStatus: 'denied',
      nextStatus: 'appealed',
    });
    const records = createClaimRecords([DENIAL], { status: 'paid' });
    const context = createTestContext({ records: { ...records, timelineEvents: [appeal] } });

    saveLine(context, createLine({ decision: 'covered' }));

    expect(getEvents(context.store)).toContainEqual(expect.objectContaining({ type: 'decision' }));
  });

  it.each([
    ['the claim was never appealed', 'denied', DENIAL, { decision: 'covered' }],
    ['the line was pending', 'appealed', { decision: 'pending' }, DENIAL],
    ['only the dispute changes', 'appealed', DENIAL, { ...DENIAL, isDisputed: true }],
  ] as const)('logs no event when %s', (_condition, status, storedLine, editedLine) => {
    const context = createLineContext([storedLine], { status });

    saveLine(context, createLine(editedLine));

    expect(getEvents(context.store)).toEqual([]);
  });
});

describe('addLines', () => {
  const exam = { description: 'Exam', billedCents: 5800 };

  it('appends pending lines in order', () => {
    const context = createLineContext([]);

    addLines(context, {
      claimId: 'claim-1',
      lines: [exam, { description: 'Tax', billedCents: 415 }],
    });

    expect(getLines(context)).toMatchObject([
      { description: 'Exam', decision: 'pending' },
      { description: 'Tax', decision: 'pending' },
    ]);
  });

  it('adds no line when one is invalid', () => {
    const context = createLineContext([]);

    addLines(context, { claimId: 'claim-1', lines: [exam, { description: '', billedCents: 1 }] });

    expect(getLines(context)).toEqual([]);
  });

  it('adds a line with an id once when it is repeated', () => {
    const context = createLineContext([]);
    const input = { claimId: 'claim-1', lines: [{ ...exam, id: 'line-exam' }] };
    addLines(context, input);

    addLines(context, input);

    expect(getLines(context)).toHaveLength(1);
  });

  it('refuses lines beyond the limit of a claim', () => {
    const context = createLineContext(Array(499).fill({}));

    expect(addLines(context, { claimId: 'claim-1', lines: [exam, exam] })).toMatchObject({
      message: 'A claim holds up to 500 lines. There is room for 1 more.',
    });
  });
});
