import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { APP_DISCLAIMER } from '../../domain/format/disclaimers';
import { formatCount } from '../../domain/format/formatCount';
import { formatFileSize } from '../../domain/format/formatFileSize';
import { joinDetails } from '../../domain/format/joinDetails';
import { ATTACHMENT_FAILURE_LABELS } from '../../domain/packet/exhibit';
import { useServices } from '../../services/ServicesContext';
import type { GeneratedPacket } from '../../state/packet/generatePacket';
import { TaskScreen } from '../fileTask/TaskScreen';
import type { FileTask } from '../fileTask/useFileTask';

type PacketResultViewProps = {
  packet: GeneratedPacket;
  task: FileTask;
  onPreview: () => unknown;
  onShare: () => unknown;
  onEdit: () => void;
};

export function PacketResultView({
  packet,
  task,
  onPreview,
  onShare,
  onEdit,
}: PacketResultViewProps): ReactElement {
  const { locale } = useServices();
  const { pageCount, exhibitCount, sizeBytes, failedAttachments } = packet;
  const details = joinDetails(
    formatCount(pageCount, 'page'),
    exhibitCount > 0 ? formatCount(exhibitCount, 'exhibit') : undefined,
    formatFileSize(sizeBytes, locale.decimalSeparator),
  );
  const failureLines = failedAttachments.map(
    ({ attachment, reason }) =>
      `${attachment.name} (${attachment.evidenceTitle}): ${ATTACHMENT_FAILURE_LABELS[reason].toLowerCase()}.`,
  );

  return (
    <TaskScreen task={task} footer={<Button icon={Share} label="Share" onPress={onShare} />}>
      <EmptyState icon={Check} title="Your packet is ready" message={details} />
      {failureLines.length > 0 && (
        <Notice
          isAnnounced
          tone="warning"
          icon={TriangleAlert}
          title={`${formatCount(failureLines.length, 'attachment')} could not be added`}
          message={[...failureLines, 'You can attach a screenshot instead.'].join('\n')}
        />
      )}
      <CardList>
        <ListRow
          icon={Eye}
          title="Preview"
          subtitle="Read it before you send it"
          onPress={onPreview}
        />
        <ListRow
          icon={Pencil}
          title="Edit packet"
          subtitle="Change the note or what goes in"
          onPress={onEdit}
        />
      </CardList>
      <Notice message={APP_DISCLAIMER} />
    </TaskScreen>
  );
}
