import { useAtom, useAtomValue } from 'jotai/react';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useMemo } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { EmptyState } from '../../../components/EmptyState';
import { useFormatter } from '../../../components/hooks/useFormatter';
import { Notice } from '../../../components/Notice';
import { getAllowedCentsByLineId } from '../../../domain/reconciliation/getAllowedCentsByLineId';
import { useNavigation } from '../../../navigation/useNavigation';
import { claimBundleAtom } from '../../../state/records/reconciliationAtoms';
import { claimLinesAtom } from '../../../state/records/recordAtoms';
import { ClaimTabLayout, ClaimTabList } from '../ClaimTabLayout';
import { LineRow } from './LineRow';
import { lineSelectionAtom } from './lineSelectionAtom';
import { LinesToolbar } from './LinesToolbar';
import { PendingLinesNotice } from './PendingLinesNotice';
import { SelectionActions } from './SelectionActions';

export function LinesTab({ claimId }: { claimId: string }): ReactElement | null {
  const formatter = useFormatter();
  const bundle = useAtomValue(claimBundleAtom(claimId));
  const lines = useAtomValue(claimLinesAtom(claimId));
  const allowedCentsByLineId = useMemo(() => getAllowedCentsByLineId(lines), [lines]);
  const [selection, setSelection] = useAtom(lineSelectionAtom);
  useEffect(() => () => setSelection(undefined), [setSelection]);
  if (bundle === undefined) return null;

  if (lines.length === 0) {
    return (
      <ClaimTabLayout footer={<EntryActions claimId={claimId} />}>
        <EmptyState
          icon={ClipboardPaste}
          title="Add the invoice"
          message="Paste its text from a PDF, an email or a photo, or type the lines one by one."
        />
      </ClaimTabLayout>
    );
  }

  const { currency } = bundle.policy;
  const overrideCents = bundle.claim.allowedTotalOverrideCents;
  const selectedIds = selection?.claimId === claimId ? new Set(selection.lineIds) : undefined;
  const selectedLines = selectedIds && lines.filter((line) => selectedIds.has(line.id));

  return (
    <ClaimTabList
      items={lines}
      getItemKey={(line) => line.id}
      renderItem={(line) => (
        <LineRow
          line={line}
          allowedCents={allowedCentsByLineId.get(line.id) ?? 0}
          currency={currency}
          hasAllowedTotalOverride={overrideCents !== undefined}
          isSelected={selectedIds?.has(line.id)}
        />
      )}
      beforeItems={
        <>
          {overrideCents === undefined ? (
            <PendingLinesNotice claimId={claimId} lines={lines} />
          ) : (
            <Notice
              message={`The math uses the insurer’s allowed total of ${formatter.formatMoney(overrideCents, currency)}, not the decision on each line.`}
            />
          )}
          <LinesToolbar
            claimId={claimId}
            lines={lines}
            currency={currency}
            selectedLines={selectedLines}
          />
        </>
      }
      footer={
        selectedLines === undefined ? (
          <EntryActions claimId={claimId} />
        ) : (
          <SelectionActions claimId={claimId} selectedLines={selectedLines} />
        )
      }
    />
  );
}

function EntryActions({ claimId }: { claimId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={ClipboardPaste}
        label="Paste invoice"
        onPress={() => navigation.openRoute({ name: 'invoicePaste', claimId })}
      />
      <Button
        icon={Plus}
        label="Add line"
        onPress={() => navigation.openRoute({ name: 'lineEditor', claimId })}
      />
    </ButtonRow>
  );
}
