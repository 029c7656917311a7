import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { useIsStackedLayout } from './hooks/useIsStackedLayout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type Option<Value extends string> = { value: Value; label: string; description?: string };

type SegmentedControlProps<Value extends string> = {
  label: string;
  options: readonly Option<Value>[];
  value: string;
  onChange: (value: Value) => void;
  /** When the options do not fit, tabs scroll and radio buttons wrap. */
  role?: 'tab' | 'radio';
};

const SCROLL_MARGIN = 48;
const MIN_REGULAR_SEGMENT_WIDTH = 70;
const TEXT_VARIANTS = {
  regular: { selected: 'secondaryStrong', unselected: 'secondary' },
  dense: { selected: 'captionStrong', unselected: 'caption' },
  // A bolder, wider label would move wrapped segments to other rows when one is selected.
  stacked: { selected: 'secondary', unselected: 'secondary' },
} as const;

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const isStacked = useIsStackedLayout();
  const widthPerSegment = useSafeAreaFrame().width / options.length;
  const unstackedDensity = widthPerSegment < MIN_REGULAR_SEGMENT_WIDTH ? 'dense' : 'regular';
  const textVariants = TEXT_VARIANTS[isStacked ? 'stacked' : unstackedDensity];
  const paddingHorizontal = isStacked ? SPACING.md : SPACING.xs;
  const scrollViewRef = useRef<ScrollView>(null);

  const selectedLeftRef = useRef(0);

  function scrollToSelection(): void {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedLeftRef.current - SCROLL_MARGIN),
      animated: false,
    });
  }

  function recordSelectedLayout(event: LayoutChangeEvent): void {
    selectedLeftRef.current = event.nativeEvent.layout.x;
    scrollToSelection();
  }

  const segments = options.map((option) => {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={option.value}
        role={role}
        aria-label={option.label}
        {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
        // iOS has no trait for a tab, so VoiceOver needs the hint to present it as a control.
        accessibilityHint={role === 'tab' ? 'Shows this section' : undefined}
        onPress={() => onChange(option.value)}
        onLayout={isSelected ? recordSelectedLayout : undefined}
        style={styles.segment}
      >
        <View
          style={[
            styles.thumb,
            { paddingHorizontal },
            isSelected && { backgroundColor: colors.raisedSurface },
          ]}
        >
          <Text
            variant={isSelected ? textVariants.selected : textVariants.unselected}
            color={isSelected ? 'text' : 'secondaryText'}
            align="center"
          >
            {option.label}
          </Text>
        </View>
      </Touchable>
    );
  });

  const trackStyle = [styles.track, { backgroundColor: colors.muted }];
  if (role === 'radio') {
    return (
      <View role="radiogroup" aria-label={label} style={[trackStyle, styles.wrappingContent]}>
        {segments}
      </View>
    );
  }
  return (
    <View role="tablist" aria-label={label} style={trackStyle}>
      <ScrollView
        ref={scrollViewRef}
        onLayout={scrollToSelection}
        onContentSizeChange={scrollToSelection}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.scrollContent}
      >
        {segments}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.tile + 2, paddingHorizontal: 3, overflow: 'hidden' },
  wrappingContent: { flexDirection: 'row', flexWrap: 'wrap' },
  scrollContent: { flexGrow: 1 },
  segment: { flexGrow: 1, maxWidth: '100%', paddingVertical: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tile - 1,
  },
});
