import { createTestContext } from '../../../test/createTestContext';
import { startTodayUpdates } from './startTodayUpdates';
import { todayAtom } from './todayAtom';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startBeforeMidnight() {
  const context = createTestContext();
  context.services.clock.now = new Date(2027, 0, 10, 23, 59, 58);
  const stopUpdates = startTodayUpdates(context);
  context.services.clock.now = new Date(2027, 0, 11);
  return { ...context, stopUpdates };
}

it('changes the date at midnight', () => {
  const { store } = startBeforeMidnight();

  jest.advanceTimersByTime(2000);

  expect(store.get(todayAtom)).toBe('2027-01-11');
});

it('changes the date when the app returns to the foreground', () => {
  const { store, services } = startBeforeMidnight();

  services.appLifecycle.emitState('active');

  expect(store.get(todayAtom)).toBe('2027-01-11');
});

it('leaves no timer after it is stopped', () => {
  const { services, stopUpdates } = startBeforeMidnight();

  stopUpdates();
  services.appLifecycle.emitState('active');

  expect(jest.getTimerCount()).toBe(0);
});
