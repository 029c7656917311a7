import type { RecordSummary } from '../../domain/backup/recordSummary';
import { formatCount } from '../../domain/format/formatCount';

const MAX_LISTED_NAME_COUNT = 3;

/** `2 pets, 1 policy and 5 claims` */
export function describeRecordCounts({ petNames, policyCount, claimCount }: RecordSummary): string {
  const pets = formatCount(petNames.length, 'pet');
  const policies = formatCount(policyCount, 'policy', 'policies');
  return `${pets}, ${policies} and ${formatCount(claimCount, 'claim')}`;
}

/** `Biscuit, Juniper, Milo and 2 more` */
export function describePetNames({ petNames }: RecordSummary): string {
  if (petNames.length === 0) return 'No pets';
  const listedNames = petNames.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const otherCount = petNames.length - MAX_LISTED_NAME_COUNT;
  return otherCount > 0 ? `${listedNames} and ${otherCount} more` : listedNames;
}
