import { getEventDate, getEventTitle } from '../src/domain/timeline/describeEvent';
import { sortEvents } from '../src/domain/timeline/sortEvents';
import type { AtomStore } from '../src/state/commandContext';
import { listChildren } from '../src/state/records/dataset';
import { datasetAtom } from '../src/state/records/datasetAtom';
import type { TestContext } from './createTestContext';

/** Returns the events of a claim, oldest first. */
export function getEvents(store: AtomStore, claimId = 'claim-1') {
  return listChildren(store.get(datasetAtom), 'timelineEvents', claimId);
}

/** Returns the date and title of each event of `claim-1`, oldest first. */
export function listTimelineTexts({ store }: TestContext) {
  return sortEvents(getEvents(store)).map(
    (event) => `${getEventDate(event)} ${getEventTitle(event)}`,
  );
}
