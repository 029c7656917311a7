import { useWatch } from 'react-hook-form';

import { useCommandContext } from '../common/useCommandContext';
import type { ClaimForm } from './claimForm';
import { type DeductibleQuestion, getDeductibleQuestion } from './deductibleQuestion';

export function useDeductibleQuestion(
  form: ClaimForm,
  claimId: string,
): DeductibleQuestion | undefined {
  const context = useCommandContext();
  const [policyId, treatmentDate, condition, isDeductibleWaived] = useWatch({
    control: form.control,
    name: ['policyId', 'treatmentDate', 'condition', 'isDeductibleWaived'],
  });
  return getDeductibleQuestion(context, {
    id: claimId,
    policyId,
    treatmentDate,
    condition,
    isDeductibleWaived,
  });
}
