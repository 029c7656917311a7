import { useAtomValue } from 'jotai/react';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { PetAvatar } from '../../components/PetAvatar';
import { Text } from '../../components/Text';
import { useNavigation } from '../../navigation/useNavigation';
import { isProAtom } from '../../state/entitlement/entitlementAtom';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AttachmentSourceButtons } from '../attachments/AttachmentSourceButtons';
import { ImportProblemNotice } from '../attachments/ImportProblemNotice';
import { ATTACHMENT_MISSING_LABEL, useAttachmentFile } from '../attachments/useAttachmentFile';
import type { AttachmentImport } from '../attachments/useAttachmentImport';
import type { PetForm } from './petForm';

type PetPhotoFieldProps = { form: PetForm; attachmentImport: AttachmentImport };

const AVATAR_SIZE = 88;

function PetPhoto({ photoUri }: { photoUri: string }): ReactElement {
  const file = useAttachmentFile({ kind: 'image', uri: photoUri });
  return (
    <>
      <PetAvatar species={undefined} photoUri={photoUri} size={AVATAR_SIZE} />
      {file === undefined && (
        <Text variant="secondary" color="danger">
          {ATTACHMENT_MISSING_LABEL}
        </Text>
      )}
    </>
  );
}

export function PetPhotoField({ form, attachmentImport }: PetPhotoFieldProps): ReactElement {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isPro = useAtomValue(isProAtom);
  const { field } = useController({ control: form.control, name: 'photoUri' });
  const species = useWatch({ control: form.control, name: 'species' });
  const hasPhoto = field.value !== '';
  const avatar = hasPhoto ? (
    <PetPhoto photoUri={field.value} />
  ) : (
    <PetAvatar species={species} size={AVATAR_SIZE} />
  );

  return (
    <View style={styles.field}>
      <View style={styles.centered}>
        {attachmentImport.isImporting ? (
          <View style={[styles.spinner, { backgroundColor: colors.muted }]}>
            <ActivityIndicator aria-label="Adding the photo" color={colors.accent} />
          </View>
        ) : (
          avatar
        )}
        {isPro && <AttachmentSourceButtons attachmentImport={attachmentImport} />}
        {!isPro && !hasPhoto && (
          <Button
            variant="plain"
            isCompact
            icon={Lock}
            label="Add a photo with Pro"
            onPress={() => navigation.openRoute({ name: 'upgrade', proFeature: 'attachments' })}
          />
        )}
        {hasPhoto && (
          <Button
            variant="plainDestructive"
            isCompact
            label="Remove photo"
            onPress={() => field.onChange('')}
          />
        )}
      </View>
      {attachmentImport.problem && <ImportProblemNotice problem={attachmentImport.problem} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.md, paddingBottom: SPACING.xs },
  centered: { alignItems: 'center', gap: SPACING.sm },
  spinner: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
    justifyContent: 'center',
  },
});
