import { useAtom } from 'jotai/react';
import { type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet, Text as NativeText, View } from 'react-native';

import { Button } from '../../src/components/Button';
import { ButtonRow } from '../../src/components/ButtonRow';
import { Card } from '../../src/components/Card';
import { Text } from '../../src/components/Text';
import { useTheme } from '../../src/theme/useTheme';
import { openDialogAtom, previewStore, toastAtom } from './previewState';

const TOAST_DURATION_MS = 2000;

export function DialogOverlay(): ReactElement | null {
  const [dialog, setDialog] = useAtom(openDialogAtom, { store: previewStore });
  if (dialog === undefined) return null;
  const { title, message, confirmLabel, cancelLabel, isDestructive } = dialog.request;

  function closeDialog(isConfirmed: boolean): void {
    setDialog(undefined);
    dialog?.resolve(isConfirmed);
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Card role="alertdialog" style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.dialogText}>
          <Text variant="section">{title}</Text>
          <Text variant="secondary" color="secondaryText">
            {message}
          </Text>
        </ScrollView>
        <ButtonRow>
          <Button
            isCompact
            variant="secondary"
            label={cancelLabel}
            onPress={() => closeDialog(false)}
          />
          <Button
            isCompact
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => closeDialog(true)}
          />
        </ButtonRow>
      </Card>
    </View>
  );
}

export function ToastOverlay(): ReactElement | null {
  const { colors } = useTheme();
  const [toast, setToast] = useAtom(toastAtom, { store: previewStore });
  useEffect(() => {
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, setToast]);
  if (toast === undefined) return null;
  return (
    <View
      role="status"
      style={[styles.toast, { backgroundColor: toast.isError ? colors.danger : colors.text }]}
    >
      <NativeText style={{ color: colors.background, fontWeight: '600' }}>{toast.title}</NativeText>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'center', padding: 28, backgroundColor: '#0007' },
  dialog: { maxHeight: '100%' },
  dialogText: { gap: 8 },
  toast: {
    position: 'absolute',
    top: 10,
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: 20,
    pointerEvents: 'none',
  },
});
