import type { AppLifecycle, AppLifecycleState } from '../../src/services/appLifecycle';
import type { Clock } from '../../src/services/clock';
import type { IdGenerator } from '../../src/services/idGenerator';
import type { Logger } from '../../src/services/logger';
import { createListenerSet } from './createListenerSet';

export type FakeClock = Clock & { now: Date };

/** Always returns `now`, which defaults to noon local time on 2027-01-10. */
export function createFakeClock(now = new Date(2027, 0, 10, 12)): FakeClock {
  const clock: FakeClock = { now, getNow: () => new Date(clock.now) };
  return clock;
}

export function createFakeIdGenerator(): IdGenerator {
  let idCount = 0;
  return {
    createId: () => {
      idCount += 1;
      return `id-${String(idCount).padStart(6, '0')}`;
    },
  };
}

export type FakeLogger = Logger & { entries: { eventName: string; error: unknown }[] };

export function createFakeLogger(): FakeLogger {
  const logger: FakeLogger = {
    entries: [],
    logError: (eventName, error) => logger.entries.push({ eventName, error }),
    clearLog: () => {
      logger.entries = [];
    },
  };
  return logger;
}

export type FakeAppLifecycle = AppLifecycle & {
  isSplashScreenVisible: boolean;
  emitState: (state: AppLifecycleState) => void;
};

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const stateListeners = createListenerSet<AppLifecycleState>();
  const lifecycle: FakeAppLifecycle = {
    isSplashScreenVisible: true,
    addStateListener: stateListeners.addListener,
    emitState: stateListeners.emit,
    hideSplashScreen: () => {
      lifecycle.isSplashScreenVisible = false;
    },
  };
  return lifecycle;
}
