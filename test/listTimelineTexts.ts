import { getEventDate, getEventTitle } from '../src/domain/timeline/describeEvent';
import { sortEvents } from '../src/domain/timeline/sortEvents';
import { claimEventsAtom } from '../src/state/records/recordAtoms';
import type { TestContext } from './createTestContext';

/** Returns the date and title of each event of `claim-1`, oldest first. */
export function listTimelineTexts({ store }: TestContext) {
  return sortEvents(store.get(claimEventsAtom('claim-1'))).map(
    (event) => `${getEventDate(event)} ${getEventTitle(event)}`,
  );
}
