import {
  createDiscrepancy,
  createEvent,
  createEvidenceItem,
  createLine,
  createPayment,
  createPolicy,
} from '../../../test/builders';
import { createClaimContext } from '../../../test/createClaimContext';
import type { SeedRecords } from '../../../test/seedRecords';
import type { Claim } from '../../domain/records/claim';
import { dueItemsAtom } from './deadlineAtoms';

const POLICY = createPolicy({ filingWindowDays: 90, appealWindowDays: 30 });
const PAID = { status: 'paid', decisionDate: '2026-12-23' } as const;
const DENIED = { status: 'denied', decisionDate: '2026-12-23' } as const;
const APPEAL_DEADLINE = ['2027-01-22 Last day to appeal'];
const APPEAL_EVENT = createEvent({ type: 'statusChange', nextStatus: 'appealed' });

function listDueItemTexts(claim: Partial<Claim>, records: SeedRecords = {}) {
  const { store } = createClaimContext(claim, { records: { policies: [POLICY], ...records } });
  return store.get(dueItemsAtom).map((item) => `${item.dueDate} ${item.title}`);
}

describe('the filing deadline', () => {
  test('is the treatment date plus the window of the policy', () => {
    expect(listDueItemTexts({})).toEqual(['2027-01-12 Last day to file']);
  });

  test('is the stored date when the claim has one', () => {
    expect(listDueItemTexts({ filingDueDate: '2027-02-01' })).toEqual([
      '2027-02-01 Last day to file',
    ]);
  });

  test('is absent without a window or a stored date', () => {
    expect(listDueItemTexts({}, { policies: [createPolicy()] })).toEqual([]);
  });

  test('is absent once the claim is sent', () => {
    expect(listDueItemTexts({ status: 'submitted', filingDueDate: '2027-02-01' })).toEqual([]);
  });

  test.each([
    ['2026-09-12', 1],
    ['2026-09-11', 0],
  ])(
    'stays for 30 days after it is missed: a treatment on %s lists %i',
    (treatmentDate, itemCount) => {
      expect(listDueItemTexts({ treatmentDate })).toHaveLength(itemCount);
    },
  );
});

describe('the appeal deadline', () => {
  test('applies to a denied claim', () => {
    expect(listDueItemTexts(DENIED)).toEqual(APPEAL_DEADLINE);
  });

  test('applies to an underpaid claim', () => {
    expect(listDueItemTexts(PAID, { timelineEvents: [createPayment(55_000)] })).toEqual(
      APPEAL_DEADLINE,
    );
  });

  test('applies to a claim with a disputed line', () => {
    const invoiceLines = [createLine({ decision: 'denied', isDisputed: true })];
    expect(listDueItemTexts(PAID, { invoiceLines })).toEqual(APPEAL_DEADLINE);
  });

  test.each([60_000, 61_000])('is absent when %i cents were paid of 60000', (paidCents) => {
    expect(listDueItemTexts(PAID, { timelineEvents: [createPayment(paidCents)] })).toEqual([]);
  });

  test('is absent when the user resolved the difference', () => {
    const discrepancies = [createDiscrepancy({ resolved: true, note: '' })];
    expect(
      listDueItemTexts(PAID, { timelineEvents: [createPayment(55_000)], discrepancies }),
    ).toEqual([]);
  });

  test('is absent during an appeal', () => {
    expect(listDueItemTexts({ ...DENIED, status: 'appealed' })).toEqual([]);
  });

  test('is absent after an appeal was denied', () => {
    expect(listDueItemTexts(DENIED, { timelineEvents: [APPEAL_EVENT] })).toEqual([]);
  });

  test('applies after an appeal when the user entered a new date', () => {
    const claim = { ...DENIED, appealDueDate: '2027-01-22' };
    expect(listDueItemTexts(claim, { timelineEvents: [APPEAL_EVENT] })).toEqual(APPEAL_DEADLINE);
  });
});

test('lists deadlines, follow-ups and evidence by due date', () => {
  const timelineEvents = [createEvent({ type: 'call', dueDate: '2027-01-15' })];
  const evidenceItems = [createEvidenceItem({ dueDate: '2026-10-20' })];

  expect(listDueItemTexts({}, { timelineEvents, evidenceItems })).toEqual([
    '2026-10-20 Letter from the vet',
    '2027-01-12 Last day to file',
    '2027-01-15 Follow up: call',
  ]);
});

test('omits follow-ups and evidence that are done', () => {
  const timelineEvents = [createEvent({ type: 'followUp', dueDate: '2027-01-15', done: true })];
  const evidenceItems = [createEvidenceItem({ dueDate: '2027-01-08', done: true })];

  expect(listDueItemTexts({ status: 'pending' }, { timelineEvents, evidenceItems })).toEqual([]);
});
