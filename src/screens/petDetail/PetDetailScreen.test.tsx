import { screen } from '@testing-library/react-native';

import {
  createClaim,
  createLine,
  createPayment,
  createPet,
  createPolicy,
} from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { pressControl } from '../../../test/userActions';

async function openPetDetail() {
  await renderApp({
    records: {
      pets: [createPet()],
      policies: [createPolicy({ annualLimitCents: 1_000_000 })],
      claims: [
        createClaim({ status: 'paid', decisionDate: '2026-10-28' }),
        createClaim({ id: 'claim-2', condition: 'Limping' }),
      ],
      invoiceLines: [createLine()],
      timelineEvents: [createPayment(55_000)],
    },
  });
  await pressControl('Biscuit');
}

test('summarizes the policy’s terms', async () => {
  await openPetDetail();

  expect(screen.getByText('80% · $250 deductible · $10,000 limit')).toBeOnTheScreen();
});

test('flags an underpaid claim in its row', async () => {
  await openPetDetail();

  expect(screen.getByText('$50.00 less than expected')).toBeOnTheScreen();
});

test('labels the amount in a row as billed', async () => {
  await openPetDetail();

  expect(screen.getByRole('button', { name: 'Upset stomach' })).toHaveTextContent(
    /\$1,000\.00billed/,
  );
});

test('hides the filters when each would list every claim', async () => {
  await renderApp({
    records: { pets: [createPet()], policies: [createPolicy()], claims: [createClaim()] },
  });

  await pressControl('Biscuit');

  expect(screen.queryByRole('radio')).toBeNull();
});

test('lists only the claims of the selected status', async () => {
  await openPetDetail();

  await pressControl('Draft 1');

  expect(screen.getByText('Limping')).toBeOnTheScreen();
  expect(screen.queryByText('Upset stomach')).toBeNull();
});

test('lists only the claims with an open difference', async () => {
  await openPetDetail();

  await pressControl('Difference 1');

  expect(screen.getByText('Upset stomach')).toBeOnTheScreen();
  expect(screen.queryByText('Limping')).toBeNull();
});
