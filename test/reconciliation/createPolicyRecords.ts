import { reconcileClaims } from '../../src/domain/reconciliation/reconcileClaims';
import { createFigureFormat } from '../../src/domain/reconciliation/figureFormat';
import type { Reconciliation } from '../../src/domain/reconciliation/reconciliation';
import type { Claim } from '../../src/domain/records/claim';
import type { InvoiceLine } from '../../src/domain/records/invoiceLine';
import type { Policy } from '../../src/domain/records/policy';
import type { PolicyRecords } from '../../src/domain/records/policyRecords';
import {
  createClaim,
  createLine,
  createPayment,
  createPet,
  createPolicy,
  US_FORMATTER,
} from '../builders';
import type { SeedOptions } from '../seedRecords';

export const USD_FORMAT = createFigureFormat(US_FORMATTER, 'USD');

export type ClaimSpec = Partial<Claim> & {
  /** A number is a covered line of that many cents. Defaults to one line of 1,000.00. */
  lines?: (number | Partial<InvoiceLine>)[];
  /** Adds a payment, and makes `paid` the default status instead of `submitted`. */
  paidCents?: number;
};

/** Builds claims `claim-1`, `claim-2`, …, which run in that order unless their dates differ. */
export function createPolicyRecords(
  policyOverrides: Partial<Policy>,
  claimSpecs: ClaimSpec[],
): PolicyRecords {
  const policy = createPolicy(policyOverrides);
  const records: PolicyRecords = { policy, claims: [], lines: [], events: [] };
  claimSpecs.forEach(({ lines = [100_000], paidCents, ...overrides }, index) => {
    const status = paidCents === undefined ? 'submitted' : 'paid';
    const claim = createClaim({ id: `claim-${index + 1}`, status, ...overrides });
    const claimId = claim.id;
    records.claims.push(claim);
    lines.forEach((line, sortIndex) => {
      const values = typeof line === 'number' ? { billedCents: line } : line;
      const id = `${claimId}-line-${sortIndex + 1}`;
      const description = `Line ${sortIndex + 1}`;
      records.lines.push(createLine({ id, claimId, sortIndex, description, ...values }));
    });
    if (paidCents !== undefined) {
      records.events.push(createPayment(paidCents, { id: `${claimId}-payment`, claimId }));
    }
  });
  return records;
}

export function getLastClaim(records: PolicyRecords): Claim {
  const claim = records.claims.at(-1);
  if (claim === undefined) throw new Error('records.claims is empty');
  return claim;
}

export function reconcileLastClaim(records: PolicyRecords): Reconciliation {
  const { id } = getLastClaim(records);
  const reconciliation = reconcileClaims(records).get(id);
  if (reconciliation === undefined) throw new Error(`claim ${id} was not reconciled`);
  return reconciliation;
}

export function toSeedOptions({ policy, claims, lines, events }: PolicyRecords): SeedOptions {
  return {
    records: {
      pets: [createPet()],
      policies: [policy],
      claims,
      invoiceLines: lines,
      timelineEvents: events,
    },
  };
}
