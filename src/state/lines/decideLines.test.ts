import { getEvents } from '../../../test/claimEvents';
import { createLineContext, getLines } from '../../../test/lineBuilders';
import { MAX_NOTE_LENGTH } from '../../domain/inputLimits';
import { coverPendingLines } from './coverPendingLines';
import { decideLines } from './decideLines';

const FIRST_TWO_LINES = { claimId: 'claim-1', lineIds: ['line-1', 'line-2'] };

describe('decideLines', () => {
  it('gives only the selected lines the decision and its reason', () => {
    const context = createLineContext([{}, {}, {}]);

    decideLines(context, { ...FIRST_TWO_LINES, decision: 'denied', reasonCode: 'E4' });

    expect(getLines(context).map((line) => [line.decision, line.reasonCode])).toEqual([
      ['denied', 'E4'],
      ['denied', 'E4'],
      ['covered', undefined],
    ]);
  });

  it('keeps the reason of a line that is already denied when none is given', () => {
    const context = createLineContext([{ decision: 'denied', explanation: 'Exam fee' }, {}]);

    decideLines(context, { ...FIRST_TWO_LINES, decision: 'denied' });

    expect(getLines(context)[0]?.explanation).toBe('Exam fee');
  });

  it('keeps the allowed amount of a line that is already covered', () => {
    const context = createLineContext([{ decision: 'covered', allowedCents: 100 }, {}]);

    decideLines(context, { ...FIRST_TWO_LINES, decision: 'covered' });

    expect(getLines(context)[0]?.allowedCents).toBe(100);
  });

  it('drops the allowed amount, reason and dispute of a line that it covers', () => {
    const context = createLineContext([
      { decision: 'partial', allowedCents: 100, reasonCode: 'R2', isDisputed: true },
      {},
    ]);

    decideLines(context, { ...FIRST_TWO_LINES, decision: 'covered' });

    const { allowedCents, reasonCode, isDisputed } = getLines(context)[0] ?? {};
    expect([allowedCents, reasonCode, isDisputed]).toEqual([undefined, undefined, undefined]);
  });

  it('keeps the typed allowed amount of a selected discount', () => {
    const context = createLineContext([{}, { billedCents: -500, allowedCents: -200 }]);

    decideLines(context, { ...FIRST_TWO_LINES, decision: 'denied' });

    expect(getLines(context)[1]?.allowedCents).toBe(-200);
  });

  it('refuses a selection with a line that the claim lacks', () => {
    const result = decideLines(createLineContext([{}]), { ...FIRST_TWO_LINES, decision: 'denied' });

    expect(result).toEqual({ ok: false, errorCode: 'recordNotFound' });
  });

  it('logs several changes on an appealed claim as one event', () => {
    const denied = { decision: 'denied' } as const;
    const context = createLineContext([denied, denied], { status: 'appealed' });

    decideLines(context, { ...FIRST_TWO_LINES, decision: 'covered' });

    expect(getEvents(context.store)).toHaveLength(1);
  });

  it('keeps the whole of an explanation that does not fit in one event', () => {
    const explanation = '7'.repeat(MAX_NOTE_LENGTH);
    const context = createLineContext([{ decision: 'denied', explanation }, {}], {
      status: 'appealed',
    });

    decideLines(context, { ...FIRST_TWO_LINES, decision: 'covered' });

    const summaries = getEvents(context.store).map((event) => event.summary);
    expect(summaries.join('')).toContain(explanation);
  });
});

describe('coverPendingLines', () => {
  it('covers the pending charges and nothing else', () => {
    const context = createLineContext([
      { decision: 'denied' },
      { decision: 'pending' },
      { decision: 'pending', billedCents: -500 },
    ]);

    coverPendingLines(context, 'claim-1');

    expect(getLines(context).map((line) => line.decision)).toEqual([
      'denied',
      'covered',
      'pending',
    ]);
  });
});
