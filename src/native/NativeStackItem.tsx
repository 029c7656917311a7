import { useMemo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';
import {
  ScreenStackHeaderRightView,
  ScreenStackItem,
  type ScreenProps,
} from 'react-native-screens';

import type { Presentation, StackEntry } from '../services/stackHost';
import { useTheme } from '../theme/useTheme';

type NativeStackItemProps = {
  entry: StackEntry;
  isCovered: boolean;
  onDismissed: (dismissCount: number) => void;
  onDismissRequest: () => void;
};

const PRESENTATION_PROPS: Record<Presentation, ScreenProps> = {
  push: { stackPresentation: 'push' },
  modal: {
    stackPresentation: 'modal',
    stackAnimation: Platform.OS === 'android' ? 'slide_from_bottom' : 'default',
    preventNativeDismiss: true,
  },
  sheet: {
    stackPresentation: 'formSheet',
    sheetAllowedDetents: 'fitToContents',
    // iOS matches the corner radius of the display; Android defaults to square corners.
    sheetCornerRadius: Platform.OS === 'android' ? 28 : undefined,
  },
};

/** Returns the part of `windowInsets` that the native container of `presentation` leaves to its content. */
function getContentInsets(presentation: Presentation, windowInsets: EdgeInsets): EdgeInsets {
  const isUnderStatusBar = presentation === 'modal' && Platform.OS === 'android';
  // UIKit adds the bottom inset to the height of a sheet that fits its content.
  const isAboveHomeIndicator = presentation === 'sheet' && Platform.OS === 'ios';
  return {
    ...windowInsets,
    top: isUnderStatusBar ? windowInsets.top : 0,
    bottom: isAboveHomeIndicator ? 0 : windowInsets.bottom,
  };
}

export function NativeStackItem({
  entry,
  isCovered,
  onDismissed,
  onDismissRequest,
}: NativeStackItemProps): ReactElement {
  const { colors } = useTheme();
  const windowInsets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => getContentInsets(entry.presentation, windowInsets),
    [entry.presentation, windowInsets],
  );

  return (
    <ScreenStackItem
      {...PRESENTATION_PROPS[entry.presentation]}
      screenId={entry.key}
      activityState={2}
      replaceAnimation="push"
      style={StyleSheet.absoluteFill}
      contentStyle={{ backgroundColor: colors.background }}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      headerConfig={{
        hidden: entry.presentation !== 'push',
        title: entry.title,
        titleColor: colors.text,
        color: colors.accent,
        backgroundColor: colors.background,
        backButtonDisplayMode: 'minimal',
        hideShadow: true,
        children: entry.headerActions ? (
          <ScreenStackHeaderRightView>{entry.headerActions}</ScreenStackHeaderRightView>
        ) : undefined,
      }}
      nativeBackButtonDismissalEnabled={false}
      onHeaderBackButtonClicked={onDismissRequest}
      onNativeDismissCancelled={onDismissRequest}
      onDismissed={(event) => onDismissed(event.nativeEvent.dismissCount)}
    >
      <View
        // Detox scopes its queries to this view, so it must stay the content's native ancestor.
        collapsable={false}
        testID={isCovered ? 'stack.coveredEntry' : 'stack.entry'}
        // A sheet takes its height from its content, which `flex: 1` would collapse.
        style={entry.presentation !== 'sheet' && styles.fullHeight}
      >
        <SafeAreaInsetsContext value={contentInsets}>{entry.content}</SafeAreaInsetsContext>
      </View>
    </ScreenStackItem>
  );
}

const styles = StyleSheet.create({ fullHeight: { flex: 1 } });
