import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/useTheme';
import { useEntranceProgress } from './hooks/useEntranceProgress';

type ProgressBarProps = { label: string; /** From 0 to 1. */ fraction: number; color?: ColorName };

export function ProgressBar({ label, fraction, color = 'accent' }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const entranceProgress = useEntranceProgress();
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: colors.muted }]}
    >
      <Animated.View
        style={[
          styles.fill,
          {
            width: `${percent}%`,
            backgroundColor: colors[color],
            transform: [{ scaleX: entranceProgress }],
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, overflow: 'hidden' },
  fill: { height: 8, borderRadius: 4, transformOrigin: 'left' },
});
