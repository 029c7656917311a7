import type { Claim } from '../src/domain/records/claim';
import type { InvoiceLine } from '../src/domain/records/invoiceLine';
import { claimLinesAtom } from '../src/state/records/recordAtoms';
import { createLine } from './builders';
import { createClaimSeed } from './createClaimContext';
import { createTestContext, type TestContext } from './createTestContext';
import type { SeedRecords } from './seedRecords';

/** Returns one pet, policy and claim, whose lines are `line-1`, `line-2` and so on. */
export function createClaimRecords(
  lines: Partial<InvoiceLine>[],
  claim: Partial<Claim> = {},
): SeedRecords {
  const invoiceLines = lines.map((line, index) =>
    createLine({ id: `line-${index + 1}`, sortIndex: index, ...line }),
  );
  return createClaimSeed(claim, { records: { invoiceLines } }).records;
}

export function createLineContext(
  lines: Partial<InvoiceLine>[],
  claim?: Partial<Claim>,
): TestContext {
  return createTestContext({ records: createClaimRecords(lines, claim) });
}

export function getLines(context: TestContext, claimId = 'claim-1'): InvoiceLine[] {
  return context.store.get(claimLinesAtom(claimId));
}
