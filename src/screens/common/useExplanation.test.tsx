import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'jotai/react';

import { createPayment } from '../../../test/builders';
import { createClaimContext } from '../../../test/createClaimContext';
import { saveEvent } from '../../state/timeline/saveEvent';
import { useExplanation } from './useExplanation';

test('keeps the previous payment with its cause for the render of a save, then updates both', () => {
  const context = createClaimContext(
    { status: 'paid', decisionDate: '2026-10-28' },
    { records: { timelineEvents: [createPayment(55_000)] } },
  );
  const renderedValues = [];
  renderHook(
    () => {
      const { reconciliation, causes } = useExplanation('claim-1');
      renderedValues.push([reconciliation.paidCents, causes[0].kind]);
    },
    { wrapper: ({ children }) => <Provider store={context.store}>{children}</Provider> },
  );
  renderedValues.length = 0;

  act(() => {
    saveEvent(context, createPayment(52_500));
  });

  expect(renderedValues).toEqual([
    [55_000, 'calculationOrder'],
    [52_500, 'differentRate'],
  ]);
});
