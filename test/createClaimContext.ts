import type { Claim } from '../src/domain/records/claim';
import { createClaim, createLine, createPet, createPolicy } from './builders';
import { createTestContext, type TestContext } from './createTestContext';
import type { SeedOptions, SeedRecords } from './seedRecords';

/** Returns seed options with the default pet, policy and line around one claim, `claim-1`. */
export function createClaimSeed(
  claim: Partial<Claim> = {},
  options: SeedOptions = {},
): SeedOptions & { records: SeedRecords } {
  return {
    ...options,
    records: {
      pets: [createPet()],
      policies: [createPolicy()],
      claims: [createClaim(claim)],
      invoiceLines: [createLine()],
      ...options.records,
    },
  };
}

export function createClaimContext(
  claim: Partial<Claim> = {},
  options: SeedOptions = {},
): TestContext {
  return createTestContext(createClaimSeed(claim, options));
}
