import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsStackedLayout } from '../../components/hooks/useIsStackedLayout';
import { Text } from '../../components/Text';
import type { Attachment } from '../../domain/evidence/evidenceAttachments';
import { formatFileSize } from '../../domain/format/formatFileSize';
import { joinDetails } from '../../domain/format/joinDetails';
import { useServices } from '../../services/ServicesContext';
import { SPACING } from '../../theme/metrics';
import { AttachmentThumbnail } from './AttachmentThumbnail';
import { ATTACHMENT_MISSING_LABEL, useAttachmentFile } from './useAttachmentFile';

type AttachmentRowProps = { attachment: Attachment; detail?: string; action: ReactNode };

export function AttachmentRow({ attachment, detail, action }: AttachmentRowProps): ReactElement {
  const { locale } = useServices();
  const isStacked = useIsStackedLayout();
  const file = useAttachmentFile(attachment);
  const texts = (
    <View style={!isStacked && styles.growing}>
      <Text variant="bodyMedium" numberOfLines={2}>
        {attachment.name}
      </Text>
      <Text variant="secondary" color={file ? 'secondaryText' : 'danger'} numberOfLines={2}>
        {file
          ? joinDetails(detail, formatFileSize(file.sizeBytes, locale.decimalSeparator))
          : ATTACHMENT_MISSING_LABEL}
      </Text>
    </View>
  );
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AttachmentThumbnail attachment={attachment} />
        {!isStacked && texts}
        <View style={styles.action}>{action}</View>
      </View>
      {isStacked && texts}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingVertical: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  growing: { flex: 1 },
  action: { marginRight: -SPACING.sm },
});
