import { fireEvent, screen } from '@testing-library/react-native';

import { createClaim, createPet, createPolicy } from '../../../../test/builders';
import { interceptBackButton } from '../../../../test/interceptBackButton';
import { createClaimRecords } from '../../../../test/lineBuilders';
import { renderApp } from '../../../../test/renderApp';
import { getButton, openClaim, pressControl, typeText } from '../../../../test/userActions';

const PENDING_LINES = [
  { description: 'Exam', billedCents: 5800, decision: 'pending' },
  { description: 'X-rays', billedCents: 31_200, decision: 'pending' },
  { description: 'Fluids', billedCents: 5200, decision: 'pending' },
] as const;

async function openLines(records = createClaimRecords([...PENDING_LINES])) {
  const app = await renderApp({ records, isPro: true });
  await openClaim();
  return app;
}

async function selectLines(...descriptions: string[]) {
  await pressControl('Select');
  for (const description of descriptions) await pressControl(description);
}

describe('the list', () => {
  it('shows a line’s decision, allowed amount and reason', async () => {
    await openLines(
      createClaimRecords([
        {
          decision: 'partial',
          allowedCents: 15_000,
          reasonCode: 'R2',
          explanation: 'Too high',
          isDisputed: true,
        },
      ]),
    );

    expect(getButton('Emergency treatment')).toHaveTextContent(
      /Partial.*Questioned.*Allowed \$150\.00.*R2 · “Too high”/,
    );
  });

  it('labels an undecided line “Not itemized” under an allowed total', async () => {
    await openLines(createClaimRecords([PENDING_LINES[0]], { allowedTotalOverrideCents: 5000 }));

    expect(getButton('Exam')).toHaveTextContent(/Not itemized/);
  });

  it('renders only the first rows of a full claim', async () => {
    await openLines(createClaimRecords(Array(500).fill({})));

    expect(screen.getAllByText('Emergency treatment').length).toBeLessThan(50);
  });

  it('marks the rest covered', async () => {
    await openLines(createClaimRecords([{ decision: 'denied' }, ...PENDING_LINES]));

    await pressControl('Mark the rest covered');

    expect(screen.getAllByText('Covered')).toHaveLength(3);
  });

  it('undoes marking lines covered', async () => {
    await openLines();
    await pressControl('Mark all covered');

    await pressControl('Undo');

    expect(getButton('Exam')).toHaveTextContent(/Pending/);
  });

  it('keeps a later denial when marking lines covered is undone', async () => {
    await openLines();
    await pressControl('Mark all covered');
    for (const controlName of ['Exam', 'Denied', 'Save line']) await pressControl(controlName);

    await pressControl('Undo');

    expect(getButton('Exam')).toHaveTextContent(/Denied/);
  });
});

describe('selection', () => {
  it('starts with a long press on a line', async () => {
    await openLines();

    fireEvent(getButton('Exam'), 'longPress');

    expect(screen.getByText('1 line · $58.00 selected')).toBeOnTheScreen();
  });

  it('ends on the back button, which stays on the claim', async () => {
    const pressBackButton = interceptBackButton();
    await openLines();
    await selectLines('Exam');

    await pressBackButton();

    expect(screen.getByText('3 lines · $422.00 billed')).toBeOnTheScreen();
  });

  it('denies the selected lines with one suggested reason', async () => {
    await openLines();
    await selectLines('Exam', 'Fluids');
    await pressControl('Decide');
    await pressControl('Denied');
    await pressControl('Pre-existing condition');

    await pressControl('Save decision');

    expect(getButton('Fluids')).toHaveTextContent(/Denied.*“Pre-existing condition”/);
    expect(getButton('X-rays')).toHaveTextContent(/Pending/);
  });

  it('deletes the selected lines', async () => {
    await openLines();
    await selectLines('Exam', 'Fluids');

    await pressControl('Delete selected lines');

    expect(screen.getByText('1 line · $312.00 billed')).toBeOnTheScreen();
  });
});

describe('moving lines', () => {
  it('opens the new claim with the moved line', async () => {
    await openLines();
    await selectLines('X-rays');
    await pressControl('Move');
    await typeText('Condition', 'Limping');

    await pressControl('Move to a new claim');

    expect(screen.getByText('1 line · $312.00 billed')).toBeOnTheScreen();
  });

  it('moves a line to another pet’s claim', async () => {
    await openLines({
      ...createClaimRecords([...PENDING_LINES]),
      pets: [createPet(), createPet({ id: 'pet-2', name: 'Juniper' })],
      policies: [createPolicy(), createPolicy({ id: 'policy-2', petId: 'pet-2' })],
      claims: [
        createClaim(),
        createClaim({ id: 'claim-2', policyId: 'policy-2', condition: 'Dental' }),
      ],
    });
    await selectLines('Exam');
    await pressControl('Move');
    await pressControl('Another claim');
    await pressControl('Dental');

    await pressControl('Move lines');

    expect(screen.getByText('1 line · $58.00 billed')).toBeOnTheScreen();
  });

  it('asks for the condition that a per-condition policy needs', async () => {
    await openLines({
      ...createClaimRecords([...PENDING_LINES]),
      policies: [createPolicy({ deductibleBasis: 'perCondition' })],
    });
    await selectLines('Exam');
    await pressControl('Move');

    await pressControl('Move to a new claim');

    expect(screen.getByText(/^Enter the condition/)).toBeOnTheScreen();
  });
});
