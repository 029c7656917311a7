import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '../../components/Button';
import { FieldMessage } from '../../components/form/FieldMessage';
import { useFormatter } from '../../components/hooks/useFormatter';
import { ListScreen } from '../../components/ListScreen';
import { ToggleRow } from '../../components/ToggleRow';
import { joinDetails } from '../../domain/format/joinDetails';
import { CLAIM_STATUS_LABELS, getClaimTitle } from '../../domain/format/labels';
import type { LineSelection } from '../../state/lines/findClaimLines';
import type { ClaimTarget } from '../../state/lines/moveTargetsAtom';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { useLineMove } from './useLineMove';

type ExistingClaimListProps = {
  header: ReactNode;
  selection: LineSelection;
  claimTargets: ClaimTarget[];
};

export function ExistingClaimList({
  header,
  selection,
  claimTargets,
}: ExistingClaimListProps): ReactElement {
  const formatter = useFormatter();
  const feedback = useCommandFeedback();
  const moveSelection = useLineMove();
  const [targetClaimId, setTargetClaimId] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();

  function selectClaim(claimId: string): void {
    setTargetClaimId(claimId);
    setErrorMessage(undefined);
  }

  function submitMove(): void {
    if (targetClaimId === undefined)
      return setErrorMessage('Choose the claim to move the lines to');
    const failure = moveSelection({ ...selection, targetClaimId });
    if (failure?.errorCode === 'invalidInput') setErrorMessage(failure.message);
    else if (failure !== undefined) feedback.reportFailure(failure);
  }

  return (
    <ListScreen
      header={header}
      items={claimTargets}
      getItemKey={({ claim }) => claim.id}
      renderItem={({ claim, pet }) => (
        <ToggleRow
          role="radio"
          label={getClaimTitle(claim)}
          description={joinDetails(
            pet.name,
            formatter.formatDate(claim.treatmentDate),
            CLAIM_STATUS_LABELS[claim.status],
          )}
          isChecked={claim.id === targetClaimId}
          onChange={() => selectClaim(claim.id)}
        />
      )}
      footer={
        <>
          <FieldMessage error={errorMessage} />
          <Button label="Move lines" onPress={submitMove} />
        </>
      }
    />
  );
}
