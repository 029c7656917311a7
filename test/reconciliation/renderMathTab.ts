import type { Policy } from '../../src/domain/records/policy';
import { renderApp } from '../renderApp';
import { openClaim } from '../userActions';
import { type ClaimSpec, createPolicyRecords, toSeedOptions } from './createPolicyRecords';

/** Opens the Math tab of the one claim in `claims` that keeps the default condition. */
export async function renderMathTab(claims: ClaimSpec[], policy: Partial<Policy> = {}) {
  const app = await renderApp(toSeedOptions(createPolicyRecords(policy, claims)));
  await openClaim({ tab: 'Math' });
  return app;
}
