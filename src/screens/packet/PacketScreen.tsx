import { useAtomValue } from 'jotai/react';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useRef } from 'react';

import { Button } from '../../components/Button';
import { FieldMessage } from '../../components/form/FieldMessage';
import { Screen } from '../../components/Screen';
import { getPacketOptions } from '../../domain/packet/packetOptions';
import type { RouteParameters } from '../../navigation/routes';
import { isProAtom } from '../../state/entitlement/entitlementAtom';
import { claimBundleAtom } from '../../state/records/reconciliationAtoms';
import { UnlockProButton } from '../common/ProLockedState';
import { CoverNoteField, type CoverNoteHandle } from './CoverNoteField';
import { PacketChoices } from './PacketChoices';
import { PacketLockedState } from './PacketLockedState';
import { PacketNoLinesState } from './PacketNoLinesState';
import { PacketProgressView } from './PacketProgressView';
import { PacketResultView } from './PacketResultView';
import { usePacketGeneration } from './usePacketGeneration';

export function PacketScreen({ claimId }: RouteParameters['packet']): ReactElement | null {
  const isPro = useAtomValue(isProAtom);
  const bundle = useAtomValue(claimBundleAtom(claimId));
  const { state, error, startGeneration, previewPacket, sharePacket, resumeEditing } =
    usePacketGeneration(claimId);
  const coverNoteRef = useRef<CoverNoteHandle>(null);

  if (bundle === undefined) return null;
  if (!isPro) {
    return (
      <Screen footer={<UnlockProButton proFeature="appealPacket" />}>
        <PacketLockedState />
      </Screen>
    );
  }
  if (bundle.lines.length === 0) {
    return (
      <Screen>
        <PacketNoLinesState claimId={claimId} />
      </Screen>
    );
  }
  if (state.status === 'generating') return <PacketProgressView progress={state.progress} />;
  if (state.status === 'ready') {
    return (
      <PacketResultView
        packet={state.packet}
        error={error}
        onPreview={() => previewPacket(state.packet)}
        onShare={() => sharePacket(state.packet)}
        onEdit={resumeEditing}
      />
    );
  }

  async function saveAndGenerate(): Promise<void> {
    if (coverNoteRef.current?.saveCoverNote()) await startGeneration();
  }

  return (
    <Screen
      footer={
        <>
          <FieldMessage error={error} />
          <Button icon={FileText} label="Generate PDF" onPress={saveAndGenerate} />
        </>
      }
    >
      <CoverNoteField
        ref={coverNoteRef}
        claimId={claimId}
        initialText={getPacketOptions(bundle.claim).coverNote}
      />
      <PacketChoices bundle={bundle} />
    </Screen>
  );
}
