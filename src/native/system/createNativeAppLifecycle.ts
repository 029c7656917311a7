import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { AppState } from 'react-native';

import type { AppLifecycle } from '../../services/appLifecycle';
import type { Logger } from '../../services/logger';

/** Keeps the splash screen visible until `hideSplashScreen` is called. */
export function createNativeAppLifecycle(logger: Logger): AppLifecycle {
  preventAutoHideAsync().catch((error) => logger.logError('splashScreen.holdFailed', error));

  return {
    addStateListener: (listener) => {
      const subscription = AppState.addEventListener('change', (state) => {
        // iOS also reports `inactive`, such as under a permission prompt.
        if (state === 'active' || state === 'background') listener(state);
      });
      return () => subscription.remove();
    },
    hideSplashScreen: () => hide(),
  };
}
