import { joinDetails } from '../../domain/format/joinDetails';
import { CLAIM_STATUS_LABELS, getClaimTitle } from '../../domain/format/labels';
import type { PacketContent } from '../packetContent';
import { html, type Html } from './html';
import { type Fact, renderFacts } from './renderFacts';

function listSummaryFacts({ pet, claim, formatter }: PacketContent): Fact[] {
  return [
    ['Pet', joinDetails(pet.name, pet.species, pet.breed)],
    ['Clinic', claim.clinic],
    ['Status', CLAIM_STATUS_LABELS[claim.status]],
    ['Treatment date', formatter.formatDate(claim.treatmentDate)],
    ['Submitted', claim.submittedDate && formatter.formatDate(claim.submittedDate)],
    ['Decision date', claim.decisionDate && formatter.formatDate(claim.decisionDate)],
  ];
}

/** The identifiers are in every packet, so that its reader can find the claim. */
export function renderHeader(content: PacketContent): Html {
  const { pet, policy, claim, options, today, formatter } = content;
  const facts: Fact[] = [
    ['Insurer', policy.insurer],
    ['Policy number', policy.policyNumber],
    ['Claim number', claim.insurerClaimNo],
    ...(options.sections.includes('summary') ? listSummaryFacts(content) : []),
  ];
  return html`
    <header>
      <h1>Appeal packet</h1>
      <p class="subject">${joinDetails(pet.name, getClaimTitle(claim))}</p>
      <p class="secondary">
        Prepared on ${formatter.formatDate(today)} from the pet owner’s own records. Amounts are in
        ${policy.currency}.
      </p>
    </header>
    ${renderFacts(facts)}
  `;
}
