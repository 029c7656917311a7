import { useEffect, useRef, useState } from 'react';

import type { PacketProgress } from '../../domain/packet/packetProgress';
import type { CommandResult } from '../../state/commandResult';
import { shareDocument } from '../../state/documents/shareDocument';
import { viewDocument } from '../../state/documents/viewDocument';
import { type GeneratedPacket, generatePacket } from '../../state/packet/generatePacket';
import { claimBundleAtom } from '../../state/records/reconciliationAtoms';
import { claimEvidenceAtom } from '../../state/records/recordAtoms';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { useIsMountedRef } from '../common/useIsMountedRef';

type GenerationState =
  | { status: 'editing' }
  | { status: 'generating'; progress?: PacketProgress }
  | { status: 'ready'; packet: GeneratedPacket };

type PacketGeneration = {
  state: GenerationState;
  /** Why the last action failed, for the user. */
  error: string | undefined;
  startGeneration: () => Promise<void>;
  previewPacket: (packet: GeneratedPacket) => Promise<void>;
  sharePacket: (packet: GeneratedPacket) => Promise<void>;
  resumeEditing: () => void;
};

const GENERATION_FAILED_MESSAGE =
  'The PDF couldn’t be made. Check that your phone has free storage and try again.';

export function usePacketGeneration(claimId: string): PacketGeneration {
  const context = useCommandContext();
  const feedback = useCommandFeedback();
  const [state, setState] = useState<GenerationState>({ status: 'editing' });
  const [error, setError] = useState<string>();
  const isBusyRef = useRef(false);
  const isMountedRef = useIsMountedRef();

  // A reminder can open the claim above this screen. After an edit there, the PDF is out of date.
  useEffect(() => {
    if (state.status !== 'ready') return undefined;
    const unsubscribers = [claimBundleAtom(claimId), claimEvidenceAtom(claimId)].map((sourceAtom) =>
      context.store.sub(sourceAtom, () => setState({ status: 'editing' })),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [context, claimId, state.status]);

  /** Runs one `command` at a time: the viewer and the share sheet fail when they overlap. */
  async function runCommand(command: () => Promise<CommandResult<unknown>>): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setError(undefined);
    const result = await command();
    isBusyRef.current = false;
    if (result.ok) return;
    if (result.errorCode === 'invalidInput') setError(result.message);
    else if (result.errorCode === 'writeFailed') setError(GENERATION_FAILED_MESSAGE);
    else feedback.reportFailure(result);
  }

  async function generateAndPreview(): Promise<CommandResult<unknown>> {
    setState({ status: 'generating' });
    const result = await generatePacket(context, claimId, (progress) =>
      setState({ status: 'generating', progress }),
    );
    setState(result.ok ? { status: 'ready', packet: result.value } : { status: 'editing' });
    if (!result.ok || !isMountedRef.current) return result;
    feedback.reportSuccess();
    return viewDocument(context, result.value.document);
  }

  return {
    state,
    error,
    startGeneration: () => runCommand(generateAndPreview),
    previewPacket: (packet) => runCommand(() => viewDocument(context, packet.document)),
    sharePacket: (packet) => runCommand(() => shareDocument(context, packet.document)),
    resumeEditing: () => {
      setError(undefined);
      setState({ status: 'editing' });
    },
  };
}
