import type { Collections } from '../records/collections';

/** What a backup, a snapshot or the device holds. */
export type RecordSummary = {
  petNames: string[];
  policyCount: number;
  claimCount: number;
};

export function summarizeRecords({ pets, policies, claims }: Collections): RecordSummary {
  return {
    petNames: Object.values(pets)
      .map(({ name }) => name)
      .sort(),
    policyCount: Object.keys(policies).length,
    claimCount: Object.keys(claims).length,
  };
}
