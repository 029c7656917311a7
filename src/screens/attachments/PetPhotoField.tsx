import { useAtomValue } from 'jotai/react';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { PetAvatar } from '../../components/PetAvatar';
import { Text } from '../../components/Text';
import { useNavigation } from '../../navigation/useNavigation';
import { isProAtom } from '../../state/entitlement/entitlementAtom';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AttachmentSourceButtons } from './AttachmentSourceButtons';
import { ImportProblemNotice } from './ImportProblemNotice';
import { ATTACHMENT_MISSING_LABEL, useAttachmentFile } from './useAttachmentFile';
import { useAttachmentImport } from './useAttachmentImport';

type PetPhotoFieldProps = {
  photoUri: string | undefined;
  onChange: (photoUri: string | undefined) => void;
  /** Shown while there is no photo. */
  placeholder: ReactNode;
};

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

/** Imports the photo as soon as it is picked, and deletes it when the form closes without saving it. */
export function PetPhotoField({
  photoUri,
  onChange,
  placeholder,
}: PetPhotoFieldProps): ReactElement {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isPro = useAtomValue(isProAtom);
  const attachmentImport = useAttachmentImport({ maxImageCount: 1, onImageImport: onChange });
  const avatar = photoUri === undefined ? placeholder : <PetPhoto photoUri={photoUri} />;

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
        {!isPro && photoUri === undefined && (
          <Button
            variant="plain"
            isCompact
            icon={Lock}
            label="Add a photo with Pro"
            onPress={() => navigation.openRoute({ name: 'upgrade', proFeature: 'attachments' })}
          />
        )}
        {photoUri !== undefined && (
          <Button
            variant="plainDestructive"
            isCompact
            label="Remove photo"
            onPress={() => onChange(undefined)}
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
