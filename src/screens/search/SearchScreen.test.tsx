import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createClaim } from '../../../test/builders';
import { createClaimRecords } from '../../../test/lineBuilders';
import { renderApp } from '../../../test/renderApp';
import { pressControl, typeText } from '../../../test/userActions';

async function enterSearchQuery(query: string) {
  const claims = [
    createClaim(),
    createClaim({ id: 'claim-2', condition: 'Limping', treatmentDate: '2026-12-01' }),
  ];
  await renderApp({ records: { ...createClaimRecords([{ description: 'Röntgen' }]), claims } });
  await pressControl('Find a claim');
  await typeText('Search', query);
}

function getResults() {
  return screen.getAllByRole('button', { name: /^Biscuit · / });
}

test('lists the latest claim first before anything is typed', async () => {
  await enterSearchQuery('');

  expect(getResults()[0]).toHaveTextContent(/^Limping/);
});

test('shows only the matching claim, with the line that matched', async () => {
  await enterSearchQuery('RONTGEN');

  expect(getResults()).toHaveLength(1);
  expect(getResults()[0]).toHaveTextContent(/^Upset stomach.*Röntgen/);
});

test('announces the number of results', async () => {
  await enterSearchQuery('upset');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 claim found');
});

test('opens a result', async () => {
  await enterSearchQuery('upset');

  await pressControl('Upset stomach');

  expect(screen.getByText('1 line · $1,000.00 billed')).toBeOnTheScreen();
});

test('says when no claim matches', async () => {
  await enterSearchQuery('acupuncture');

  expect(screen.getByText('No claim matches')).toBeOnTheScreen();
});
