import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '../../services/haptics';
import type { Logger } from '../../services/logger';

export function createNativeHaptics(logger: Logger): Haptics {
  return {
    playLightImpact: () => {
      // On Android `impactAsync` needs the VIBRATE permission and ignores the user's haptics setting.
      const playback =
        Platform.OS === 'android'
          ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
          : impactAsync(ImpactFeedbackStyle.Light);
      playback.catch((error) => logger.logError('haptics.playbackFailed', error));
    },
  };
}
