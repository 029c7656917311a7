import { screen } from '@testing-library/react-native';

import {
  createClaim,
  createLine,
  createPayment,
  createPet,
  createPolicy,
} from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { openClaim, pressControl } from '../../../test/userActions';

const underpaidRecords = {
  pets: [createPet()],
  policies: [createPolicy()],
  claims: [
    createClaim({ status: 'paid', decisionDate: '2026-10-28' }),
    createClaim({ id: 'claim-2', condition: 'Limping' }),
  ],
  invoiceLines: [createLine()],
  timelineEvents: [createPayment(55_000)],
};

test('counts a pet’s claims by status', async () => {
  await renderApp({ records: underpaidRecords });

  expect(screen.getByText('1 paid')).toBeOnTheScreen();
  expect(screen.getByText('1 draft')).toBeOnTheScreen();
});

test('shows the amount of an open difference', async () => {
  await renderApp({ records: underpaidRecords });

  expect(screen.getByRole('button', { name: '1 open difference' })).toHaveTextContent(/−\$50\.00/);
});

test('opens the Math tab from a single open difference', async () => {
  await renderApp({ records: underpaidRecords });

  await pressControl('1 open difference');

  expect(screen.getByRole('tab', { name: 'Math' })).toBeSelected();
});

test('opens a claim on its Lines tab', async () => {
  await renderApp({ records: underpaidRecords });

  await openClaim();

  expect(screen.getByRole('tab', { name: 'Lines' })).toBeSelected();
});

test('offers to add a policy instead of a claim while no pet has one', async () => {
  await renderApp({ records: { pets: [createPet()] } });

  expect(screen.getByRole('button', { name: 'Add policy' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New claim' })).toBeNull();
});
