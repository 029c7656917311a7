import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { NativeStackHost } from '../src/native/NativeStackHost';
import { createClaim, createDiscrepancy, createEvent, createLine } from './builders';
import { createClaimSeed } from './createClaimContext';
import { renderApp } from './renderApp';
import { openClaim, pressControl, pressControls, typeText } from './userActions';

const RECORDS = createClaimSeed().records;

/** Launches the app, and records each part that renders: the stack host, or an entry by position. */
async function renderProfiledApp() {
  const renderedParts = new Set();

  function ProfiledStackHost({ entries, ...props }) {
    renderedParts.add('stack host');
    const profiledEntries = entries.map((entry, index) => {
      const id = index === entries.length - 1 ? 'top entry' : `covered entry ${index}`;
      const wrapInProfiler = (children) => (
        <Profiler id={id} onRender={() => renderedParts.add(id)}>
          {children}
        </Profiler>
      );
      const headerActions = entry.headerActions && wrapInProfiler(entry.headerActions);
      return { ...entry, headerActions, content: wrapInProfiler(entry.content) };
    });
    return <NativeStackHost {...props} entries={profiledEntries} />;
  }

  await renderApp({ isPro: true, records: RECORDS, StackHost: ProfiledStackHost });
  return renderedParts;
}

describe('typing', () => {
  const PET = /^Biscuit/;
  const CLAIM = 'Upset stomach';

  test.each([
    { formName: 'pet', controlNames: [PET, 'Edit pet'], label: 'Name' },
    { formName: 'policy', controlNames: [PET, 'Add another policy'], label: 'Deductible (excess)' },
    { formName: 'claim', controlNames: [PET, 'New claim'], label: 'Condition' },
    { formName: 'line', controlNames: [PET, CLAIM, 'Lines', 'Add line'], label: 'Billed' },
    { formName: 'event', controlNames: [PET, CLAIM, 'Timeline', 'Add event'], label: 'Summary' },
    { formName: 'evidence', controlNames: [PET, CLAIM, 'Evidence', 'Add item'], label: 'Title' },
    { formName: 'search', controlNames: ['Find a claim'], label: 'Search' },
  ])('renders nothing outside the $formName form', async ({ controlNames, label }) => {
    const renderedParts = await renderProfiledApp();
    await pressControls(...controlNames);
    renderedParts.clear();

    await typeText(label, '1');
    await typeText(label, '12');

    expect([...renderedParts]).toEqual(['top entry']);
  });
});

describe('a list of 300 items', () => {
  const ROW_PATTERN = /Item \d+/;
  const createItems = (createItem) =>
    Array.from({ length: 300 }, (_, index) => createItem(`item-${index}`, `Item ${index}`, index));
  const claims = createItems((id, condition) => createClaim({ id, condition }));

  function expectWindowOfRows() {
    const rowCount = screen.getAllByText(ROW_PATTERN).length;
    expect(rowCount).toBeGreaterThanOrEqual(10);
    expect(rowCount).toBeLessThanOrEqual(20);
  }

  test('mounts a window of the claims of a pet', async () => {
    await renderApp({ records: { ...RECORDS, claims, invoiceLines: [] } });

    await pressControl(/^Biscuit/);

    expectWindowOfRows();
  });

  test('mounts a window of the search results', async () => {
    await renderApp({ records: { ...RECORDS, claims, invoiceLines: [] } });

    await pressControl('Find a claim');

    expectWindowOfRows();
  });

  test('mounts a window of the lines', async () => {
    const invoiceLines = createItems((id, description, sortIndex) =>
      createLine({ id, description, sortIndex }),
    );
    await renderApp({ records: { ...RECORDS, invoiceLines } });

    await openClaim({ tab: 'Lines' });

    expectWindowOfRows();
  });

  test('mounts a window of the events', async () => {
    const timelineEvents = createItems((id, summary) => createEvent({ id, summary }));
    await renderApp({ records: { ...RECORDS, timelineEvents } });

    await openClaim({ tab: 'Timeline' });

    expectWindowOfRows();
  });

  test('mounts a window of the discrepancy history', async () => {
    const discrepancies = createItems((id) => createDiscrepancy({ id, claimId: id }));
    const records = { ...RECORDS, claims, invoiceLines: [], discrepancies };
    await renderApp({ isPro: true, records });

    await pressControls(/^Biscuit/, 'Discrepancy history');

    expectWindowOfRows();
  });
});
