import { useAtomValue } from 'jotai/react';
import { type ReactElement, useState } from 'react';

import { Screen } from '../../components/Screen';
import type { RouteParameters } from '../../navigation/routes';
import { shareDocument } from '../../state/documents/shareDocument';
import { viewDocument } from '../../state/documents/viewDocument';
import { isProAtom } from '../../state/entitlement/entitlementAtom';
import { type GeneratedPacket, generatePacket } from '../../state/packet/generatePacket';
import { packetRecordsAtom } from '../../state/packet/packetRecordsAtom';
import { UnlockProButton } from '../common/ProLockedState';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { useIsMountedRef } from '../common/useIsMountedRef';
import { TaskProgressView } from '../fileTask/TaskProgressView';
import { useFileTask } from '../fileTask/useFileTask';
import { PacketForm } from './PacketForm';
import { PacketLockedState } from './PacketLockedState';
import { PacketNoLinesState } from './PacketNoLinesState';
import { PacketResultView } from './PacketResultView';

export function PacketScreen({ claimId }: RouteParameters['packet']): ReactElement | null {
  const context = useCommandContext();
  const { reportSuccess } = useCommandFeedback();
  const isPro = useAtomValue(isProAtom);
  const records = useAtomValue(packetRecordsAtom(claimId));
  const generationTask = useFileTask();
  // The viewer and the share sheet fail when they overlap, so they share one task.
  const documentTask = useFileTask();
  const [packet, setPacket] = useState<GeneratedPacket>();
  const isMountedRef = useIsMountedRef();

  function previewPacket({ document }: GeneratedPacket): Promise<unknown> {
    const titles = { failureTitle: 'No preview' };
    return documentTask.runTask(titles, () => viewDocument(context, document));
  }

  function sharePacket({ document }: GeneratedPacket): Promise<unknown> {
    const titles = { failureTitle: 'Not shared' };
    return documentTask.runTask(titles, () => shareDocument(context, document));
  }

  async function generateAndPreview(): Promise<void> {
    const titles = { progressTitle: 'Making your packet', failureTitle: 'The PDF wasn’t made' };
    const result = await generationTask.runTask(titles, (taskOptions) =>
      generatePacket(context, claimId, taskOptions),
    );
    if (!result.ok || !isMountedRef.current) return;
    setPacket(result.value);
    reportSuccess();
    await previewPacket(result.value);
  }

  if (records === undefined) return null;
  if (!isPro) {
    return (
      <Screen footer={<UnlockProButton proFeature="appealPacket" />}>
        <PacketLockedState />
      </Screen>
    );
  }
  if (records.lines.length === 0) {
    return (
      <Screen>
        <PacketNoLinesState claimId={claimId} />
      </Screen>
    );
  }
  if (generationTask.progressTitle !== undefined) return <TaskProgressView task={generationTask} />;
  // A reminder can open the claim above this screen. After an edit there, the PDF is out of date.
  if (packet?.records !== records) {
    return <PacketForm records={records} task={generationTask} onGenerate={generateAndPreview} />;
  }
  return (
    <PacketResultView
      packet={packet}
      task={documentTask}
      onPreview={() => previewPacket(packet)}
      onShare={() => sharePacket(packet)}
      onEdit={() => setPacket(undefined)}
    />
  );
}
