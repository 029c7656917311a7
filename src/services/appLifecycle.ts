export type AppLifecycleState = 'active' | 'background';

export type AppLifecycle = {
  /** Returns the function that removes `listener`. */
  addStateListener: (listener: (state: AppLifecycleState) => void) => () => void;
  hideSplashScreen: () => void;
};
