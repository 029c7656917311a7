import { formatCount } from '../../../domain/format/formatCount';
import type { Correction } from '../../../domain/reconciliation/causes/correction';
import type { FigureFormat } from '../../../domain/reconciliation/figureFormat';
import { formatAffectedClaims } from '../../../domain/reconciliation/listAffectedClaims';
import { useServices } from '../../../services/ServicesContext';
import { applyCorrection } from '../../../state/reconciliation/applyCorrection';
import { previewCorrection } from '../../../state/reconciliation/previewCorrection';
import { useCommandContext } from '../../common/useCommandContext';
import { useCommandFeedback } from '../../common/useCommandFeedback';

/** Returns a function that saves a correction, and asks first when it changes other claims. */
export function useCorrection(
  claimId: string,
  format: FigureFormat,
): (correction: Correction) => Promise<void> {
  const context = useCommandContext();
  const { dialogs } = useServices();
  const { reportSuccess, reportFailure } = useCommandFeedback();

  return async (correction) => {
    const affectedClaims = previewCorrection(context, claimId, correction);
    if (affectedClaims.length > 0) {
      const isConfirmed = await dialogs.requestConfirmation({
        title: `This also changes ${formatCount(affectedClaims.length, 'other claim')}`,
        message: formatAffectedClaims(affectedClaims, format),
        confirmLabel: 'Correct',
        cancelLabel: 'Cancel',
      });
      if (!isConfirmed) return;
    }

    const result = applyCorrection(context, claimId, correction);
    const isPolicyChange =
      correction.calculationOrder !== undefined || correction.ratePct !== undefined;
    if (result.ok) reportSuccess(isPolicyChange ? 'Policy corrected' : 'Claim corrected');
    else reportFailure(result);
  };
}
