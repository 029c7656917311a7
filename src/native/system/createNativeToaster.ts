import { toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';

import type { Toaster } from '../../services/toaster';

const SUCCESS_DURATION_SECONDS = 2;
const ERROR_DURATION_SECONDS = 4;

// TalkBack reads an Android toast, but VoiceOver does not read burnt's iOS view.
function announceTitle(title: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(title, { queue: true });
  }
}

export function createNativeToaster(): Toaster {
  return {
    showSuccess: (title) => {
      toast({ title, preset: 'done', haptic: 'none', duration: SUCCESS_DURATION_SECONDS });
      announceTitle(title);
    },
    showError: (title) => {
      toast({ title, preset: 'error', haptic: 'error', duration: ERROR_DURATION_SECONDS });
      announceTitle(title);
    },
  };
}
