import { expect, test } from '@jest/globals';

import type { AppDriver } from './appDriver';
import { expectEmptyHome, expectMathStep, expectPacketSection } from './scenarioAssertions';
import {
  addFirstClaim,
  addPet,
  addPhotoAndReturnHome,
  deleteAllData,
  recordPayment,
  saveClaimWithLine,
  startAsFreeUser,
  startAsProUser,
  startEvidenceItem,
} from './scenarioSteps';

/** Declares the acceptance checks as Jest tests that run on `app`. */
export function defineScenarios(app: AppDriver): void {
  test('acceptance 1: a fresh install shows an empty Home after the disclaimer', async () => {
    await app.launchApp();

    await app.pressText('I understand');

    await expectEmptyHome(app);
  });

  test('acceptance 2: a second pet on the free tier opens Upgrade and is not created', async () => {
    await startAsFreeUser(app);
    await addPet(app, 'Biscuit');

    await app.pressText('Add pet');

    await app.expectText('Upgrade');
    await app.expectText('The free version holds one pet.');
    await app.pressText('Close');
    await app.expectText('Biscuit');
    // A second pet's card would repeat this text, which fails the match.
    await app.expectText('No policy yet');
  });

  test('acceptance 3: the Math tab shows each step from 1,000.00 to 600.00', async () => {
    await startAsFreeUser(app);
    await addFirstClaim(app);

    await app.pressText('Math');

    await expectMathStep(app, 'billed', ['Billed', '$1,000.00', '1 invoice line']);
    await expectMathStep(app, 'allowed', ['Allowed', '$1,000.00', 'All of the $1,000.00 billed']);
    await expectMathStep(app, 'deductible', ['Deductible applied', '−$250.00', '$250.00 was left']);
    await expectMathStep(app, 'rate', [
      'At the 80% rate',
      '$600.00',
      '($1,000.00 − $250.00) × 80%',
    ]);
    await expectMathStep(app, 'annualLimit', ['Annual limit', 'This policy has no annual limit']);
    await expectMathStep(app, 'expected', ['Expected', '$600.00']);
    await expectMathStep(app, 'paid', ['Paid', '$0.00']);
    await expectMathStep(app, 'difference', ['Difference', 'Known once the claim is decided']);
  });

  test('acceptance 4: a second claim in the policy year takes no deductible', async () => {
    await startAsFreeUser(app);
    await addFirstClaim(app);
    await app.navigateBack();
    await app.pressText('New claim');
    await saveClaimWithLine(app, {
      condition: 'Ear infection',
      treatmentDate: '2027-01-07',
      coveredAmount: '500.00',
    });

    await app.pressText('Math');

    await expectMathStep(app, 'deductible', ['$0.00', 'None of the $250.00 was left']);
    await expectMathStep(app, 'expected', ['$400.00']);
  });

  test('acceptance 5: a payment of 550.00 is flagged, recorded, explained and corrected', async () => {
    await startAsProUser(app);
    await addFirstClaim(app);

    await recordPayment(app, '550.00');

    await app.expectText('less than expected');
    await app.pressText('History');
    for (const text of ['Open', '$600.00', '$550.00', '−$50.00']) await app.expectText(text);
    await app.navigateBack();

    await app.pressText('Math');
    await expectMathStep(app, 'difference', ['−$50.00', '$550.00 − $600.00']);
    await app.expectText('The payment matches the rate applied before the deductible');

    await app.pressText('My plan does this');

    await app.expectText('The payment matches your figures');
    await expectMathStep(app, 'expected', ['$550.00']);
    await expectMathStep(app, 'difference', ['$0.00']);
    await app.expectNoText('less than expected');
    await app.pressText('History');
    await app.expectText('Cleared');
  });

  test('acceptance 6: submitting a draft asks for the submitted date', async () => {
    await startAsFreeUser(app);
    await addFirstClaim(app);

    await app.pressText('Draft');
    await app.pressText('Submitted');
    await app.pressText('Mark as submitted');

    await app.expectText('Enter the date you sent the claim');
    await app.pressText('Cancel');
    await app.expectText('Mark as sent');
    await app.expectText('Draft');
  });

  test('acceptance 7: an open evidence item due yesterday is marked overdue', async () => {
    await startAsFreeUser(app);
    await addFirstClaim(app);
    await startEvidenceItem(app, 'Letter from the vet');
    await app.pickDate('Due date', '2027-01-09');

    await app.pressText('Save item');

    await app.expectText('Overdue by 1 day');
    await app.expectText('Letter from the vet');
  });

  test('acceptance 8: denied image access is explained and the item still saves', async () => {
    // Android's photo picker needs no permission, so the camera is denied there.
    const [sourceLabel, explanation] =
      app.getPlatform() === 'ios'
        ? ['Photos', 'Photo access is off']
        : ['Camera', 'Camera access is off'];
    await startAsProUser(app, 'imageAccessDenied');
    await addFirstClaim(app);
    await startEvidenceItem(app, 'Letter from the vet');

    await app.pressText(sourceLabel);

    await app.expectText(explanation);
    await app.expectText('Open Settings');
    await app.pressText('Save item');
    await app.expectText('Add item');
    await app.expectText('Letter from the vet');
    expect((await app.readDeviceState()).attachmentFileNames).toEqual([]);
  });

  test('acceptance 9: the packet is previewed and shared with its sections and footer', async () => {
    await startAsProUser(app);
    await addFirstClaim(app);
    await recordPayment(app, '550.00');
    await app.pressText('Packet');
    await app.pressText('Prepare packet');

    await app.pressText('Generate PDF');
    await app.expectText('Your packet is ready');
    await app.pressText('Share');

    const { printedHtmlDocuments, viewedDocuments, sharedPdfs } = await app.readDeviceState();
    const html = printedHtmlDocuments.join('');
    const linesHeading = 'Invoice lines and the insurer’s decisions';
    expectPacketSection(html, linesHeading, ['Emergency exam', 'Covered', '$1,000.00']);
    expectPacketSection(html, 'Calculation', ['−$250.00', '$600.00', '$550.00', '−$50.00']);
    expectPacketSection(html, 'Timeline', ['Jan 10, 2027', 'Payment', '$550.00']);
    expect(viewedDocuments).toMatchObject([{ mimeType: 'application/pdf' }]);
    expect(sharedPdfs).toMatchObject(viewedDocuments);
    const pages = sharedPdfs.flatMap(({ stampedTextsByPage }) => stampedTextsByPage);
    expect(pages).not.toHaveLength(0);
    for (const texts of pages)
      expect(texts).toContain('Organized by the owner; verify all figures.');
  });

  test('acceptance 10: Restore purchase activates Pro and lifts the limits', async () => {
    await startAsFreeUser(app, 'earlierPurchase');
    await addPet(app, 'Biscuit');
    await app.pressHeaderButton('Settings');
    await app.expectText('Upgrade to Pro');

    await app.pressText('Restore purchase');

    await app.expectText('Pro is active');
    await app.navigateBack();
    await addPet(app, 'Juniper');
    await app.expectText('Biscuit');
    await app.expectText('Juniper');
  });

  test('acceptance 11: Delete all data returns to first launch and removes the images', async () => {
    await startAsProUser(app);
    await addFirstClaim(app);
    await addPhotoAndReturnHome(app);
    expect((await app.readDeviceState()).attachmentFileNames).toHaveLength(1);

    await deleteAllData(app);

    await app.pressText('I understand');
    await expectEmptyHome(app);
    expect((await app.readDeviceState()).attachmentFileNames).toEqual([]);
  });
}
