import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

const DURATION_MS = 450;

/** Returns a value that eases from 0 to 1 after mount, or jumps to 1 with Reduce Motion. Use it in transforms. */
export function useEntranceProgress(): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    let isMounted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduceMotionEnabled) => {
      if (!isMounted) return;
      Animated.timing(progress, {
        toValue: 1,
        duration: isReduceMotionEnabled ? 0 : DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start();
    });
    return () => {
      isMounted = false;
      progress.stopAnimation();
    };
  }, [progress]);

  return progress;
}
