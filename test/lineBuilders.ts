import type { Claim } from '../src/domain/records/claim';
import type { InvoiceLine } from '../src/domain/records/invoiceLine';
import { claimLinesAtom } from '../src/state/records/recordAtoms';
import { createClaim, createLine, createPet, createPolicy } from './builders';
import { createTestContext, type TestContext } from './createTestContext';
import type { SeedOptions } from './seedRecords';

/** Returns one pet, policy and claim, whose lines are `line-1`, `line-2` and so on. */
export function createClaimRecords(
  lines: Partial<InvoiceLine>[],
  claim: Partial<Claim> = {},
): NonNullable<SeedOptions['records']> {
  return {
    pets: [createPet()],
    policies: [createPolicy()],
    claims: [createClaim(claim)],
    invoiceLines: lines.map((line, index) =>
      createLine({ id: `line-${index + 1}`, sortIndex: index, ...line }),
    ),
  };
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
