import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { IconButton } from '../../src/components/IconButton';
import type { StackEntry, StackHostProps } from '../../src/services/stackHost';
import { useTheme } from '../../src/theme/useTheme';
import { DialogOverlay, ToastOverlay } from './SystemOverlays';

const SMALL_PHONE_MAX_HEIGHT = 700;

type EntryViewProps = {
  entry: StackEntry;
  isRoot: boolean;
  statusBarHeight: number;
  onBack: () => void;
};

function EntryView({ entry, isRoot, statusBarHeight, onBack }: EntryViewProps): ReactElement {
  const { colors } = useTheme();
  const background = { backgroundColor: colors.background };

  if (entry.presentation === 'push') {
    return (
      <View style={[styles.fill, background, { paddingTop: statusBarHeight }]}>
        <View style={styles.header}>
          <View style={styles.headerSide}>
            {!isRoot && <IconButton icon={ChevronLeft} label="Back" size={26} onPress={onBack} />}
          </View>
          <Text numberOfLines={1} style={[styles.title, { color: colors.text }]}>
            {entry.title}
          </Text>
          <View style={[styles.headerSide, styles.headerEnd]}>{entry.headerActions}</View>
        </View>
        {entry.content}
      </View>
    );
  }

  const isModal = entry.presentation === 'modal';
  return (
    <View style={[styles.fill, styles.backdrop]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onBack}
        style={isModal ? { height: statusBarHeight + 8 } : styles.fill}
      />
      <View style={[styles.sheet, background, isModal && styles.fill]}>{entry.content}</View>
    </View>
  );
}

/** Draws the headers, modals and safe areas that react-native-screens and iOS provide on a phone. */
export function BrowserStackHost({ entries, onDismissRequest }: StackHostProps): ReactElement {
  const window = useWindowDimensions();
  const width = document.getElementById('root')?.clientWidth ?? window.width;
  const isSmallPhone = window.height < SMALL_PHONE_MAX_HEIGHT;
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height: window.height }}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, left: 0, bottom: isSmallPhone ? 0 : 24 }}>
        {entries.map((entry, index) => {
          const isCovered = index < entries.length - 1;
          return (
            <div
              key={entry.key}
              data-top-entry={!isCovered}
              inert={isCovered}
              aria-hidden={isCovered}
              style={{ position: 'absolute', inset: 0, display: 'flex' }}
            >
              <EntryView
                entry={entry}
                isRoot={index === 0}
                statusBarHeight={isSmallPhone ? 20 : 47}
                onBack={() => onDismissRequest(entry.key)}
              />
            </div>
          );
        })}
        <DialogOverlay />
        <ToastOverlay />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', height: 44, paddingHorizontal: 6 },
  headerSide: { flex: 1, minWidth: 44, alignItems: 'flex-start' },
  headerEnd: { alignItems: 'flex-end' },
  title: { flexShrink: 1, fontSize: 17, fontWeight: '600' },
  backdrop: { backgroundColor: '#0007' },
  sheet: { borderTopLeftRadius: 28, borderTopRightRadius: 28, overflow: 'hidden' },
});
