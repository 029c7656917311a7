import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { SPACING } from '../../theme/metrics';
import type { AttachmentImport } from './useAttachmentImport';

type AttachmentSourceButtonsProps = { attachmentImport: AttachmentImport; isPdfAllowed?: boolean };

export function AttachmentSourceButtons({
  attachmentImport,
  isPdfAllowed,
}: AttachmentSourceButtonsProps): ReactElement {
  const { addPhotos, takePhoto, addPdf, isImporting } = attachmentImport;

  function renderButton(
    label: string,
    icon: LucideIcon,
    onPress: () => Promise<void>,
  ): ReactElement {
    return (
      <View style={styles.cell}>
        <Button
          variant="secondary"
          isCompact
          label={label}
          icon={icon}
          onPress={onPress}
          isDisabled={isImporting}
        />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      {renderButton('Photos', Images, addPhotos)}
      {renderButton('Camera', Camera, takePhoto)}
      {isPdfAllowed && renderButton('PDF', FileText, addPdf)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1 },
});
