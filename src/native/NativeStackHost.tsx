import { useEffect, type ReactElement } from 'react';
import { BackHandler, Platform, StatusBar, StyleSheet } from 'react-native';
import { ScreenStack } from 'react-native-screens';

import type { StackHostProps } from '../services/stackHost';
import { useTheme } from '../theme/useTheme';
import { NativeStackItem } from './NativeStackItem';

export function NativeStackHost({
  entries,
  onDismiss,
  onDismissRequest,
}: StackHostProps): ReactElement {
  const { colors, isDark } = useTheme();
  const dismissibleKey = entries.length > 1 ? entries.at(-1)?.key : undefined;

  // Without a listener, which is the case on the root entry, Android's back leaves the app.
  useEffect(() => {
    if (dismissibleKey === undefined) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismissRequest(dismissibleKey);
      return true;
    });
    return () => subscription.remove();
  }, [dismissibleKey, onDismissRequest]);

  // The history menu of the iOS back button removes several entries and reports only the top one.
  function reportDismissal(topIndex: number, dismissCount: number): void {
    const lowestEntry = entries[Math.max(topIndex - dismissCount + 1, 1)];
    if (lowestEntry !== undefined) onDismiss(lowestEntry.key);
  }

  return (
    <>
      {/* The iOS status bar follows the system appearance without configuration. */}
      {Platform.OS === 'android' && (
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      )}
      <ScreenStack
        style={styles.stack}
        nativeContainerStyle={{ backgroundColor: colors.background }}
      >
        {entries.map((entry, index) => (
          <NativeStackItem
            key={entry.key}
            entry={entry}
            isCovered={index < entries.length - 1}
            onDismissed={(dismissCount) => reportDismissal(index, dismissCount)}
            onDismissRequest={() => onDismissRequest(entry.key)}
          />
        ))}
      </ScreenStack>
    </>
  );
}

const styles = StyleSheet.create({ stack: { flex: 1 } });
