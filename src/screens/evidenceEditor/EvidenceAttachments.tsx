import { useAtomValue } from 'jotai/react';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { CardList } from '../../components/CardList';
import { FieldGroup } from '../../components/form/FieldGroup';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { type Attachment, listAttachments } from '../../domain/evidence/evidenceAttachments';
import { useNavigation } from '../../navigation/useNavigation';
import { isProAtom } from '../../state/entitlement/entitlementAtom';
import { SPACING } from '../../theme/metrics';
import { AttachmentRow } from '../attachments/AttachmentRow';
import { AttachmentSourceButtons } from '../attachments/AttachmentSourceButtons';
import { ImportProblemNotice } from '../attachments/ImportProblemNotice';
import type { AttachmentImport } from '../attachments/useAttachmentImport';
import type { EvidenceForm } from './evidenceForm';

type EvidenceAttachmentsProps = { form: EvidenceForm; attachmentImport: AttachmentImport };

export function EvidenceAttachments({
  form,
  attachmentImport,
}: EvidenceAttachmentsProps): ReactElement {
  const navigation = useNavigation();
  const isPro = useAtomValue(isProAtom);
  const { field: imagesField } = useController({ control: form.control, name: 'imageUris' });
  const { field: pdfsField } = useController({ control: form.control, name: 'pdfAttachments' });
  const attachments = listAttachments({
    imageUris: imagesField.value,
    pdfAttachments: pdfsField.value,
  });

  function removeAttachment({ kind, uri }: Attachment): void {
    if (kind === 'image')
      imagesField.onChange(imagesField.value.filter((imageUri) => imageUri !== uri));
    else pdfsField.onChange(pdfsField.value.filter((pdf) => pdf.uri !== uri));
  }

  return (
    <FieldGroup label="Attachments">
      <View style={styles.content}>
        {isPro ? (
          <AttachmentSourceButtons attachmentImport={attachmentImport} isPdfAllowed />
        ) : (
          <CardList>
            <ListRow
              icon={Lock}
              title="Attach files with Pro"
              subtitle="Keep photos and PDFs with each item, ready for an appeal."
              onPress={() => navigation.openRoute({ name: 'upgrade', proFeature: 'attachments' })}
            />
          </CardList>
        )}
        {attachmentImport.problem && <ImportProblemNotice problem={attachmentImport.problem} />}
        {attachments.length > 0 && (
          <CardList>
            {attachments.map((attachment) => (
              <AttachmentRow
                key={attachment.uri}
                attachment={attachment}
                action={
                  <IconButton
                    icon={Trash}
                    size={20}
                    color="secondaryText"
                    label={`Remove ${attachment.name}`}
                    onPress={() => removeAttachment(attachment)}
                  />
                }
              />
            ))}
          </CardList>
        )}
      </View>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
});
