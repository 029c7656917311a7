import type { CommandContext } from '../commandContext';
import { updateToday } from './updateToday';

const MINUTE_MS = 60_000;

/**
 * Keeps `todayAtom` current. It reads the clock at the start of every minute, not only at midnight,
 * which also covers a change of time zone. Returns the function that stops the updates.
 */
export function startTodayUpdates(context: CommandContext): () => void {
  const { clock, appLifecycle } = context.services;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateAndReschedule(): void {
    clearTimeout(timer);
    updateToday(context);
    timer = setTimeout(updateAndReschedule, MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS));
  }

  updateAndReschedule();
  const removeListener = appLifecycle.addStateListener((state) => {
    if (state === 'active') updateAndReschedule();
  });
  return () => {
    clearTimeout(timer);
    removeListener();
  };
}
