import { useAtomValue } from 'jotai/react';
import { useDeferredValue, useMemo } from 'react';

import {
  type Explanation,
  explainDifference,
  explanationInputAtom,
} from '../../state/reconciliation/explanationAtoms';

/**
 * The search for causes can rerun every claim of the policy, so it follows the render that shows a
 * save. That render still gets the previous causes, together with the figures that they explain.
 */
export function useExplanation(claimId: string): Explanation | undefined {
  const input = useDeferredValue(useAtomValue(explanationInputAtom(claimId)));
  return useMemo(() => input && explainDifference(input), [input]);
}
