import { screen } from '@testing-library/react-native';

import { renderMathTab } from '../../../../test/reconciliation/renderMathTab';
import { pressControl, pressDialogButton, typeText } from '../../../../test/userActions';

const RATE_FIRST_TITLE = 'The payment matches the rate applied before the deductible';
const SUCCESS_TITLE = 'The payment matches your figures';
const DISCLAIMER = 'Figures from your entries; not a coverage decision.';
const DEDUCTIBLE_LABEL = 'Deductible left before this claim';

describe('the figures', () => {
  test('shows the formula of a step, and the disclaimer', async () => {
    await renderMathTab([{}]);

    expect(screen.getByText('($1,000.00 − $250.00) × 80%')).toBeOnTheScreen();
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  test('offers to add a line, with the disclaimer, when the claim has none', async () => {
    await renderMathTab([{ lines: [] }]);

    expect(screen.getByRole('button', { name: 'Add line' })).toBeOnTheScreen();
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  test('marks an earlier draft that used the deductible', async () => {
    await renderMathTab([{ condition: 'Limp', status: 'draft', lines: [9000] }, {}]);

    expect(screen.getByRole('button', { name: 'Limp' })).toHaveTextContent(/\$90\.00Draft/);
  });

  test('estimates the claim with its pending lines covered', async () => {
    await renderMathTab([{ lines: [{ decision: 'pending' }] }]);

    expect(screen.getByText('($1,000.00 − $250.00) × 80% = $600.00')).toBeOnTheScreen();
  });

  test('shows the estimate instead of the success state while a line is disputed', async () => {
    const disputedLine = { billedCents: 7200, decision: 'denied', isDisputed: true } as const;

    await renderMathTab([{ lines: [100_000, disputedLine], paidCents: 60_000 }]);

    expect(screen.getByText('$57.60 more than expected now')).toBeOnTheScreen();
    expect(screen.queryByText(SUCCESS_TITLE)).toBeNull();
  });

  test('calls no payment more than expected while every line is pending', async () => {
    await renderMathTab([{ lines: [{ decision: 'pending' }], paidCents: 55_000 }]);

    expect(screen.queryByText(/was paid in all/)).toBeNull();
  });

  test('names the payment of a claim without lines', async () => {
    await renderMathTab([{ lines: [], paidCents: 55_000 }]);

    expect(screen.getByText(/from the bill to the \$550\.00 payment/)).toBeOnTheScreen();
  });

  test('states an overpayment under the bar', async () => {
    await renderMathTab([{ paidCents: 61_234 }]);

    expect(
      screen.getByText('$612.34 was paid in all, $12.34 more than expected.'),
    ).toBeOnTheScreen();
  });
});

describe('the explanation', () => {
  test('says that 550.00 against 600.00 matches the rate applied first', async () => {
    await renderMathTab([{ paidCents: 55_000 }]);

    expect(screen.getByText(RATE_FIRST_TITLE)).toBeOnTheScreen();
    expect(screen.getByText('$1,000.00 × 80% − $250.00 = $550.00')).toBeOnTheScreen();
  });

  test('corrects the policy and clears the flag in one tap', async () => {
    await renderMathTab([{ paidCents: 55_000 }]);

    await pressControl('My plan does this');

    expect(screen.getByText(SUCCESS_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('less than expected')).toBeNull();
  });

  describe('when the correction changes another claim', () => {
    const claims = [{ paidCents: 55_000 }, { condition: 'Limp', treatmentDate: '2027-09-01' }];

    test('names that claim first', async () => {
      const { services } = await renderMathTab(claims);

      await pressControl('My plan does this');

      expect(services.dialogs.openRequest).toMatchObject({
        title: 'This also changes 1 other claim',
        message: 'Limp, Sep 1, 2027: expected $550.00 instead of $600.00',
      });
    });

    test.each([
      ['Correct', SUCCESS_TITLE],
      ['Cancel', RATE_FIRST_TITLE],
    ])('after %s shows "%s"', async (buttonLabel, title) => {
      const { services } = await renderMathTab(claims);
      await pressControl('My plan does this');

      await pressDialogButton(services, buttonLabel);

      expect(screen.getByText(title)).toBeOnTheScreen();
    });
  });

  test('keeps the explanation when the correction cannot be saved', async () => {
    const { services } = await renderMathTab([{ paidCents: 55_000 }]);
    services.recordStore.isDiskFull = true;

    await pressControl('My plan does this');

    expect(services.toaster.errorTitles).toEqual(['Could not save']);
    expect(screen.getByText(RATE_FIRST_TITLE)).toBeOnTheScreen();
  });

  test('gives the amounts that would produce a payment that nothing matches', async () => {
    await renderMathTab([{ paidCents: 51_200 }]);

    expect(screen.getByText('An allowed amount of $890.00')).toBeOnTheScreen();
    expect(screen.getByText('A deductible of $360.00')).toBeOnTheScreen();
  });
});

describe('Adjust', () => {
  test.each([
    ['Allowed', 'Allowed total', '$520.00'],
    ['Deductible applied', DEDUCTIBLE_LABEL, '$80.00'],
    ['After the annual limit', 'Annual limit left before this claim', '$600.00'],
  ])('on the %s step recalculates the claim', async (stepLabel, fieldLabel, expectedText) => {
    await renderMathTab([{}], { annualLimitCents: 55_000 });
    await pressControl(stepLabel);
    await typeText(fieldLabel, '900');

    await pressControl('Save adjustment');

    expect(screen.getByTestId('math.expected')).toHaveTextContent(expectedText, { exact: false });
  });

  test('previews the typed amount', async () => {
    await renderMathTab([{}]);
    await pressControl('Deductible applied');

    await typeText(DEDUCTIBLE_LABEL, '100');

    expect(screen.getByText('($1,000.00 − $100.00) × 80% = $720.00')).toBeOnTheScreen();
  });

  test('refuses an allowed total above the bill', async () => {
    await renderMathTab([{}]);
    await pressControl('Allowed');
    await typeText('Allowed total', '1,000.01');

    await pressControl('Save adjustment');

    expect(screen.getByText('Enter $1,000.00 or less, the amount billed')).toBeOnTheScreen();
  });

  test('returns to the calculated remainder when the adjustment is removed', async () => {
    await renderMathTab([{ deductibleRemainingOverrideCents: 0 }]);
    await pressControl('Deductible applied');

    await pressControl('Remove adjustment');

    expect(screen.getByText('$250.00 was left')).toBeOnTheScreen();
  });
});
