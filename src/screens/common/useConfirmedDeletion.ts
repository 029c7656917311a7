import type { Route } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import { deleteClaim } from '../../state/claims/deleteClaim';
import { deletePet } from '../../state/pets/deletePet';
import { deletePolicy } from '../../state/policies/deletePolicy';
import { describeDeletion } from '../../state/records/describeDeletion';
import { useCommandContext } from './useCommandContext';
import { useCommandFeedback } from './useCommandFeedback';

const DELETIONS = {
  pets: { deleteRecord: deletePet, idParameter: 'petId', successTitle: 'Pet deleted' },
  policies: { deleteRecord: deletePolicy, idParameter: 'policyId', successTitle: 'Policy deleted' },
  claims: { deleteRecord: deleteClaim, idParameter: 'claimId', successTitle: 'Claim deleted' },
};

type ConfirmDeletion = (
  collectionName: keyof typeof DELETIONS,
  id: string,
  question: string,
) => Promise<void>;

function hasParameter(route: Route, name: string, value: string): boolean {
  return Object.entries(route).some((entry) => entry[0] === name && entry[1] === value);
}

/** Returns the function that asks `question`, deletes the record and closes the routes that show it. */
export function useConfirmedDeletion(): ConfirmDeletion {
  const context = useCommandContext();
  const feedback = useCommandFeedback();
  const navigation = useNavigation();

  return async (collectionName, id, question) => {
    const isConfirmed = await context.services.dialogs.requestConfirmation({
      title: question,
      message: describeDeletion(context, collectionName, id),
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const { deleteRecord, idParameter, successTitle } = DELETIONS[collectionName];
    const result = deleteRecord(context, id);
    if (!result.ok) return feedback.reportFailure(result);
    navigation.closeRoutesFrom((route) => hasParameter(route, idParameter, id));
    feedback.reportSuccess(successTitle);
  };
}
