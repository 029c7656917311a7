import { createLineContext, getLines } from '../../../test/lineBuilders';
import { deleteLines, restoreLines } from './deleteLines';

describe('deleteLines', () => {
  it('removes only the selected lines', () => {
    const context = createLineContext([{}, {}, {}]);

    deleteLines(context, { claimId: 'claim-1', lineIds: ['line-1', 'line-3'] });

    expect(getLines(context).map((line) => line.id)).toEqual(['line-2']);
  });
});

describe('restoreLines', () => {
  it('restores a deleted line unchanged, at its position', () => {
    const context = createLineContext([{}, { decision: 'denied', reasonCode: 'E4' }, {}]);
    const originalLines = getLines(context);
    deleteLines(context, { claimId: 'claim-1', lineIds: ['line-2'] });

    restoreLines(context, { claimId: 'claim-1', lines: originalLines.slice(1, 2) });

    expect(getLines(context)).toEqual(originalLines);
  });

  it('refuses a claim that no longer exists', () => {
    const result = restoreLines(createLineContext([]), { claimId: 'claim-2', lines: [] });

    expect(result).toEqual({ ok: false, errorCode: 'recordNotFound' });
  });
});
