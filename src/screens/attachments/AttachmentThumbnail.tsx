import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import type { Attachment } from '../../domain/evidence/evidenceAttachments';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { ATTACHMENT_MISSING_LABEL, useAttachmentFile } from './useAttachmentFile';
import { useOpenAttachment } from './useOpenAttachment';

const THUMBNAIL_SIZE = 48;

/** A button that opens the attachment. */
export function AttachmentThumbnail({ attachment }: { attachment: Attachment }): ReactElement {
  const { colors } = useTheme();
  const file = useAttachmentFile(attachment);
  const openAttachment = useOpenAttachment();
  const label = file
    ? `Open ${attachment.name}`
    : `${attachment.name}, ${ATTACHMENT_MISSING_LABEL}`;
  return (
    <Touchable aria-label={label} onPress={() => void openAttachment(attachment)}>
      {file?.imageSource ? (
        <Image
          aria-hidden
          source={file.imageSource}
          resizeMethod="resize"
          style={[styles.image, { backgroundColor: colors.muted, borderColor: colors.border }]}
        />
      ) : (
        <IconTile
          icon={file ? FileText : FileX}
          tone={file ? 'info' : 'danger'}
          size={THUMBNAIL_SIZE}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  image: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADIUS.tile,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
