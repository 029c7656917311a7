import { Provider as AtomProvider } from 'jotai/react';
import { createStore } from 'jotai/vanilla';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { startReminderNavigation } from './navigation/startReminderNavigation';
import { RestartContext } from './screens/dataDeletion/RestartContext';
import type { Services } from './services/services';
import { ServicesContext } from './services/ServicesContext';
import type { CommandContext } from './state/commandContext';
import { loadStoredData } from './state/load/loadStoredData';
import { startBackgroundTasks } from './state/startBackgroundTasks';
import { ThemeProvider } from './theme/ThemeProvider';

function createLoadedContext(services: Services): CommandContext {
  const context = { store: createStore(), services };
  loadStoredData(context);
  return context;
}

/** Loads the stored data before the first render, and runs the background tasks while mounted. */
export function AppProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactElement {
  const [context, setContext] = useState(() => createLoadedContext(services));
  const restartApp = (): void => setContext(createLoadedContext(services));

  useEffect(() => context.services.appLifecycle.hideSplashScreen(), [context]);
  useEffect(() => startBackgroundTasks(context), [context]);
  useEffect(() => startReminderNavigation(context), [context]);

  return (
    <ServicesContext value={services}>
      <AtomProvider store={context.store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <RestartContext value={restartApp}>{children}</RestartContext>
          </ThemeProvider>
        </SafeAreaProvider>
      </AtomProvider>
    </ServicesContext>
  );
}
