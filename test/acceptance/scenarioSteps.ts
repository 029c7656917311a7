import type { AppDriver, DeviceSetup } from './appDriver';

export type ClaimEntry = { condition: string; treatmentDate: string; coveredAmount: string };

const FIRST_CLAIM: ClaimEntry = {
  condition: 'Upset stomach',
  treatmentDate: '2027-01-04',
  coveredAmount: '1000.00',
};

/** Ends on the empty Home. */
export async function startAsFreeUser(app: AppDriver, setup?: DeviceSetup): Promise<void> {
  await app.launchApp(setup);
  await app.pressText('I understand');
}

/** Ends on the empty Home. */
export async function startAsProUser(app: AppDriver, setup?: DeviceSetup): Promise<void> {
  await startAsFreeUser(app, setup);
  await app.pressHeaderButton('Settings');
  await app.pressText('Upgrade to Pro');
  await app.pressText('Buy Pro for $9.99');
  await app.expectText('Pro is active');
  await app.navigateBack();
}

/** Goes from Home to the policy editor, which opens while no policy exists. */
async function savePet(app: AppDriver, name: string): Promise<void> {
  await app.pressText('Add pet');
  await app.typeText('Name', name);
  await app.pressText('Save pet');
}

/** Adds a pet without a policy. Starts and ends on Home. */
export async function addPet(app: AppDriver, name: string): Promise<void> {
  await savePet(app, name);
  await app.expectText('New policy');
  await app.pressText('Cancel');
  await app.navigateBack();
}

/** Goes from the claim editor to the Lines tab of a draft with one covered line. */
export async function saveClaimWithLine(app: AppDriver, claim: ClaimEntry): Promise<void> {
  await app.typeText('Condition', claim.condition);
  await app.pickDate('Treatment date', claim.treatmentDate);
  await app.pressText('Save claim');

  await app.pressText('Add line');
  await app.typeText('Billed', claim.coveredAmount);
  await app.typeText('Description', 'Emergency exam');
  await app.pressText('Covered');
  await app.pressText('Save line');
}

/**
 * Goes from the empty Home to a draft that expects 600.00: one covered line of 1,000.00, on a policy
 * with a deductible of 250.00 and a rate of 80%.
 */
export async function addFirstClaim(app: AppDriver): Promise<void> {
  await savePet(app, 'Biscuit');

  await app.typeText('Insurer', 'Harbor Pet');
  await app.pickDate('Start date', '2026-06-01');
  await app.typeText('Deductible (excess)', '250.00');
  await app.typeText('Reimbursement rate (%)', '80');
  await app.pressText('Save policy');

  await saveClaimWithLine(app, FIRST_CLAIM);
}

/** Adds a payment to the open draft and confirms the status Paid. Ends on the Timeline tab. */
export async function recordPayment(app: AppDriver, amount: string): Promise<void> {
  await app.pressText('Timeline');
  await app.pressText('Add event');
  await app.pressText('Payment');
  await app.typeText('Amount', amount);
  await app.pressText('Save event');

  await app.pressText('Sent today');
  await app.pressText('Mark as paid');
}

/** Goes from a claim to the evidence editor, with `title` typed. */
export async function startEvidenceItem(app: AppDriver, title: string): Promise<void> {
  await app.pressText('Evidence');
  await app.pressText('Add item');
  await app.typeText('Title', title);
}

/** Adds an evidence item with a photo to the open claim, and ends on Home. */
export async function addPhotoAndReturnHome(app: AppDriver): Promise<void> {
  await startEvidenceItem(app, 'Itemized invoice');
  await app.pressText('Camera');
  await app.expectText('Photo 1');
  await app.pressText('Save item');
  await app.expectText('Add item');
  await app.navigateBack();
  await app.navigateBack();
}

/** Goes from Home through the typed confirmation. */
export async function deleteAllData(app: AppDriver): Promise<void> {
  await app.pressHeaderButton('Settings');
  await app.pressText('Delete all data');
  await app.typeText('Type DELETE to confirm', 'DELETE');
  await app.pressText('Delete all data');
}
