import { listPrintedTotals } from './findPrintedTotal';
import { type EntryKind, filterByKind, type InvoiceEntry, sumEntries } from './invoiceEntry';
import { listItemSubsets } from './listItemSubsets';

/** Tax, discount or fee rows that are either all lines or all contained in the other lines. */
type AdjustmentGroup = { entries: InvoiceEntry[]; isLineByDefault: boolean };
type Selection = { items: InvoiceEntry[]; groups: AdjustmentGroup[] };

const ADJUSTMENT_KINDS: EntryKind[] = ['tax', 'discount', 'fee'];
const RESTATEMENT_KINDS: EntryKind[] = ['taxSummary', 'discountSummary'];

/**
 * Returns the entries that are invoice lines. Whether tax and discounts are added or already
 * included is decided by the choice that reproduces a printed total, and otherwise by position.
 */
export function selectLines(entries: InvoiceEntry[]): Set<InvoiceEntry> {
  const footerIndex = findFooterIndex(entries);
  const bodyEntries = entries.slice(0, footerIndex);
  const footerEntries = entries.slice(footerIndex);
  const items = filterByKind(bodyEntries, 'item');
  const groups: AdjustmentGroup[] = [
    ...ADJUSTMENT_KINDS.map((kind) => createGroup(bodyEntries, kind, true)),
    ...ADJUSTMENT_KINDS.map((kind) => createGroup(footerEntries, kind, false)),
    ...RESTATEMENT_KINDS.map((kind) => createGroup(entries, kind, false)),
  ].filter((group) => group.entries.length > 0);

  const selection = findMatchingSelection(entries, { items, groups }) ?? {
    items,
    groups: groups.filter((group) => group.isLineByDefault),
  };

  // A tax or discount row of 0.00 is a blank field of the form, not a line.
  const adjustments = selection.groups.flatMap((group) => group.entries);
  return new Set(selection.items.concat(adjustments.filter((entry) => entry.amountCents !== 0)));
}

/** The footer starts at the last total, unless that total is a summary above the items. */
function findFooterIndex(entries: InvoiceEntry[]): number {
  const kinds = entries.map((entry) => entry.kind);
  const lastTotalIndex = kinds.lastIndexOf('total');
  const closingIndex = lastTotalIndex === -1 ? kinds.lastIndexOf('due') : lastTotalIndex;
  const lastItemIndex = kinds.slice(0, Math.max(closingIndex, 0)).lastIndexOf('item');
  return lastItemIndex === -1 ? entries.length : closingIndex;
}

function createGroup(
  entries: InvoiceEntry[],
  kind: EntryKind,
  isLineByDefault: boolean,
): AdjustmentGroup {
  return { entries: filterByKind(entries, kind), isLineByDefault };
}

/** Finds the items and groups among `candidates` that add up to a printed total. */
function findMatchingSelection(
  entries: InvoiceEntry[],
  candidates: Selection,
): Selection | undefined {
  const totals = listPrintedTotals(entries);
  const printedAmounts = new Set(totals.map((entry) => entry.amountCents));
  // A total above the last item is that of one pet or visit, so it cannot rule other items out.
  const firstTotalIndex = entries.findIndex((entry) => entry === totals[0]);
  const lastItemIndex = entries.findIndex((entry) => entry === candidates.items.at(-1));
  const subsets = firstTotalIndex > lastItemIndex ? listItemSubsets(candidates.items) : [];

  for (const items of [candidates.items, ...subsets]) {
    const groups = findMatchingGroups(candidates.groups, sumEntries(items), printedAmounts);
    if (groups !== undefined) return { items, groups };
  }
  return undefined;
}

/** Tries every subset of the eight `groups` at most, preferring to keep the earlier ones. */
function findMatchingGroups(
  groups: AdjustmentGroup[],
  sumCents: number,
  printedAmounts: Set<number>,
): AdjustmentGroup[] | undefined {
  const [group, ...otherGroups] = groups;
  if (group === undefined) return printedAmounts.has(sumCents) ? [] : undefined;

  const sumWithGroupCents = sumCents + sumEntries(group.entries);
  const matchingGroups = findMatchingGroups(otherGroups, sumWithGroupCents, printedAmounts);
  if (matchingGroups !== undefined) return [group, ...matchingGroups];
  return findMatchingGroups(otherGroups, sumCents, printedAmounts);
}
