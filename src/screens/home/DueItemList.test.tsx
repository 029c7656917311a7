import { act, screen } from '@testing-library/react-native';

import { createEvent, createEvidenceItem } from '../../../test/builders';
import { createClaimSeed } from '../../../test/createClaimContext';
import { renderApp } from '../../../test/renderApp';
import type { SeedRecords } from '../../../test/seedRecords';
import { pressControl } from '../../../test/userActions';

const FOLLOW_UP = createEvent({ type: 'followUp', summary: 'Call back', dueDate: '2027-01-10' });
const SIX_EVIDENCE_ITEMS = Array.from({ length: 6 }, (_, index) =>
  createEvidenceItem({ id: `evidence-${index}`, dueDate: '2027-01-20' }),
);

function renderHome(records: SeedRecords) {
  return renderApp(createClaimSeed({}, { records }));
}

afterEach(() => jest.useRealTimers());

test('is absent when nothing is due', async () => {
  await renderHome({});

  expect(screen.queryByText('Up next')).toBeNull();
});

test.each([
  ['Call back', 'Timeline', { timelineEvents: [FOLLOW_UP] }],
  [
    'Letter from the vet',
    'Evidence',
    { evidenceItems: [createEvidenceItem({ dueDate: '2027-01-08' })] },
  ],
])('opens "%s" on the %s tab of its claim', async (title, tabName, records) => {
  await renderHome(records);

  await pressControl(title);

  expect(screen.getByRole('tab', { name: tabName })).toBeSelected();
});

test('names the pet and the claim of an item', async () => {
  await renderHome({ timelineEvents: [FOLLOW_UP] });

  expect(screen.getByText('Today · Biscuit · Upset stomach')).toBeOnTheScreen();
});

test('shows four items at first', async () => {
  await renderHome({ evidenceItems: SIX_EVIDENCE_ITEMS });

  expect(screen.getAllByText('Letter from the vet')).toHaveLength(4);
});

test('shows the remaining items on request', async () => {
  await renderHome({ evidenceItems: SIX_EVIDENCE_ITEMS });

  await pressControl('Show 2 more');

  expect(screen.getAllByText('Letter from the vet')).toHaveLength(6);
});

test('marks an item overdue when the app stays open past midnight', async () => {
  jest.useFakeTimers();
  const { services } = await renderHome({ timelineEvents: [FOLLOW_UP] });
  services.clock.now = new Date(2027, 0, 11);

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText('Overdue by 1 day')).toBeOnTheScreen();
});
