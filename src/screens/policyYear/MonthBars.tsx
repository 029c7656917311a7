import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useEntranceProgress } from '../../components/hooks/useEntranceProgress';
import { useTheme } from '../../theme/useTheme';

export const MONTH_BAR_GAP = 6;

const TRACK_HEIGHT = 108;
const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 6;

/** Draws one bar for each of `values`, scaled so that the largest fills its track. */
export function MonthBars({ values }: { values: readonly number[] }): ReactElement {
  const { colors } = useTheme();
  const entranceProgress = useEntranceProgress();
  const maxValue = Math.max(...values);

  return (
    <View style={styles.row}>
      {values.map((value, index) => (
        <View key={index} style={[styles.track, { backgroundColor: colors.muted }]}>
          {value > 0 && (
            <Animated.View
              style={[
                styles.bar,
                {
                  height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * TRACK_HEIGHT),
                  backgroundColor: colors.chartPaid,
                  transform: [{ scaleY: entranceProgress }],
                },
              ]}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: MONTH_BAR_GAP },
  track: {
    flex: 1,
    height: TRACK_HEIGHT,
    borderRadius: BAR_RADIUS,
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  bar: { borderRadius: BAR_RADIUS, transformOrigin: 'bottom' },
});
