import { createClaim } from '../../../test/builders';
import type { AppMeta } from '../records/appMeta';
import { getExportOffer } from './getExportOffer';

const TODAY = '2027-01-31';
const SENT_CLAIM = createClaim({ status: 'submitted', createdAt: getInstant(20) });

function getInstant(dayOfJanuary: number) {
  return new Date(2027, 0, dayOfJanuary, 12).toISOString();
}

function createMeta(overrides: Partial<AppMeta>): AppMeta {
  return { schemaVersion: 1, revision: 1, areRemindersEnabled: false, ...overrides };
}

test('offers nothing for recent drafts', () => {
  const meta = createMeta({ firstUnexportedChangeAt: getInstant(20) });

  expect(getExportOffer(meta, [createClaim()], TODAY)).toBeUndefined();
});

test('offers an export after the first sent claim', () => {
  const meta = createMeta({ firstUnexportedChangeAt: getInstant(20) });

  expect(getExportOffer(meta, [SENT_CLAIM], TODAY)).toBe('firstSentClaim');
});

test('offers an export when the last one is older than the first sent claim', () => {
  const meta = createMeta({
    lastExportedAt: getInstant(19),
    firstUnexportedChangeAt: getInstant(20),
  });

  expect(getExportOffer(meta, [SENT_CLAIM], TODAY)).toBe('firstSentClaim');
});

test('offers nothing for a recent change after a sent claim was exported', () => {
  const meta = createMeta({
    lastExportedAt: getInstant(21),
    firstUnexportedChangeAt: getInstant(22),
  });

  expect(getExportOffer(meta, [SENT_CLAIM], TODAY)).toBeUndefined();
});

test('offers nothing when an old export has every change', () => {
  const meta = createMeta({ lastExportedAt: getInstant(21) });

  expect(getExportOffer(meta, [SENT_CLAIM], '2028-01-01')).toBeUndefined();
});

test.each([
  [2, undefined],
  [1, 'unexportedChanges'],
])('offers, for a change of January %i, %s on January 31', (day, expectedOffer) => {
  const meta = createMeta({ firstUnexportedChangeAt: getInstant(day) });

  expect(getExportOffer(meta, [], TODAY)).toBe(expectedOffer);
});

test.each([
  [2, undefined],
  [1, 'unexportedChanges'],
])('offers, after a dismissal on January %i, %s on January 31', (day, expectedOffer) => {
  const meta = createMeta({
    firstUnexportedChangeAt: '2026-06-01T12:00:00.000Z',
    exportPromptDismissedAt: getInstant(day),
  });

  expect(getExportOffer(meta, [SENT_CLAIM], TODAY)).toBe(expectedOffer);
});
