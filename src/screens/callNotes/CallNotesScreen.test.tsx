import { fireEvent, screen } from '@testing-library/react-native';

import { getEvents } from '../../../test/claimEvents';
import type { ClaimSpec } from '../../../test/reconciliation/createPolicyRecords';
import { renderMathTab } from '../../../test/reconciliation/renderMathTab';
import { launchContext } from '../../../test/createTestContext';
import { flushUpdates, pressControl, typeText } from '../../../test/userActions';
import type { Policy } from '../../domain/records/policy';

const POLICY = { policyNumber: 'HP-2048', claimsPhoneNumber: '(800) 555-0142' };

async function renderCallNotes(claim: ClaimSpec = {}, policy: Partial<Policy> = POLICY) {
  const app = await renderMathTab([{ paidCents: 55_000, ...claim }], policy);
  await pressControl('Prepare a call');
  return app;
}

test('copies the policy number', async () => {
  const { services } = await renderCallNotes();

  await pressControl('Copy policy number HP-2048');

  expect(services.clipboard.text).toBe('HP-2048');
});

test('offers to dial a claims phone number that is added from here', async () => {
  await renderCallNotes({}, {});
  await pressControl('Add claims phone number');
  await typeText('Claims phone number', '555 0142');

  await pressControl('Save policy');

  expect(screen.getByRole('button', { name: 'Call 555 0142' })).toBeOnTheScreen();
});

test('opens the claim editor from a missing claim number', async () => {
  await renderCallNotes();

  await pressControl('Add claim number');

  expect(screen.getByRole('button', { name: 'Save claim' })).toBeOnTheScreen();
});

test('lists the question of the matching cause', async () => {
  await renderCallNotes();

  expect(
    screen.getByText('Does my plan apply the rate or the deductible first?'),
  ).toBeOnTheScreen();
});

test('shows a disputed line with the reason of the insurer and the note of the owner', async () => {
  const reasons = {
    reasonCode: 'E4',
    explanation: 'Not in this plan',
    disputeNote: 'It is listed',
  };

  await renderCallNotes({
    lines: [100_000, { billedCents: 7200, decision: 'denied', isDisputed: true, ...reasons }],
  });

  expect(screen.getByText('Denied · E4 · “Not in this plan”')).toBeOnTheScreen();
  expect(screen.getByText('Your note: It is listed')).toBeOnTheScreen();
});

test('dials the claims number', async () => {
  const { services } = await renderCallNotes();

  await pressControl('Call (800) 555-0142');

  expect(services.linkOpener.dialedNumbers).toEqual(['(800) 555-0142']);
});

test('says so when the device cannot make calls', async () => {
  const { services } = await renderCallNotes();
  services.linkOpener.canDial = false;

  await pressControl('Call (800) 555-0142');

  expect(services.toaster.errorTitles).toEqual(['Could not start the call']);
});

test('offers to add the claims number when the policy has none', async () => {
  await renderCallNotes({}, {});

  expect(screen.getByRole('button', { name: 'Add claims phone number' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
});

describe('Log this call', () => {
  async function fillCallLog() {
    const app = await renderCallNotes();
    await pressControl('Log this call');
    await typeText('What was said', 'They will send the calculation.');
    await typeText('Name or reference', '88-2041');
    await pressControl('In a week');
    return app;
  }

  test('saves one call and one follow-up, even on a double tap', async () => {
    const { services } = await fillCallLog();

    const saveButton = screen.getByRole('button', { name: 'Save call' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    const events = getEvents(launchContext(services).store);
    expect(events.slice(1)).toMatchObject([
      { type: 'call', summary: 'They will send the calculation.', contactRef: '88-2041' },
      { type: 'followUp', dueDate: '2027-01-17' },
    ]);
  });

  test('shows the saved call as the last contact', async () => {
    await fillCallLog();

    await pressControl('Save call');

    expect(screen.getByText('Call on Jan 10, 2027')).toBeOnTheScreen();
  });

  test('asks for a summary', async () => {
    await renderCallNotes();
    await pressControl('Log this call');

    await pressControl('Save call');

    expect(screen.getByText('Enter what was said')).toBeOnTheScreen();
  });

  test('keeps the typed text when the save fails', async () => {
    const { services } = await fillCallLog();
    services.recordStore.isDiskFull = true;

    await pressControl('Save call');

    expect(screen.getByLabelText('What was said')).toHaveDisplayValue(
      'They will send the calculation.',
    );
  });
});
