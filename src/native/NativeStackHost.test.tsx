import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform, Text } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { NativeStackHost } from './NativeStackHost';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

function InsetText() {
  const { top, bottom } = useSafeAreaInsets();
  return <Text>{`top ${top}, bottom ${bottom}`}</Text>;
}

function createEntry(key, overrides = {}) {
  return { key, title: key, presentation: 'push', content: <Text>{key}</Text>, ...overrides };
}

function renderHost(entries) {
  const callbacks = { onDismiss: jest.fn(), onDismissRequest: jest.fn() };
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <NativeStackHost entries={entries} {...callbacks} />
    </SafeAreaProvider>,
  );
  return callbacks;
}

afterEach(() => jest.restoreAllMocks());

test('exposes only the top entry to accessibility', () => {
  renderHost([createEntry('home', { headerActions: <Text>Search</Text> }), createEntry('pet')]);

  expect(screen.getByTestId('stack.entry')).toHaveTextContent('pet');
  expect(screen.queryByText('Search')).toBeNull();
});

test('renders the header actions of the top entry', () => {
  renderHost([createEntry('home', { headerActions: <Text>Search</Text> })]);

  expect(screen.getByText('Search')).toBeOnTheScreen();
});

test.each([
  [1, 'claim'],
  [2, 'pet'],
])('reports the lowest removed entry when dismissCount is %i', (dismissCount, expectedKey) => {
  const { onDismiss } = renderHost(['home', 'pet', 'claim'].map((key) => createEntry(key)));

  fireEvent(screen.getByText('claim'), 'dismissed', { nativeEvent: { dismissCount } });

  expect(onDismiss.mock.calls).toEqual([[expectedKey]]);
});

test.each(['nativeDismissCancelled', 'headerBackButtonClicked'])(
  'requests dismissal on the %s event',
  (eventName) => {
    const { onDismissRequest } = renderHost([
      createEntry('home'),
      createEntry('editor', { presentation: 'modal' }),
    ]);

    fireEvent(screen.getByText('editor'), eventName);

    expect(onDismissRequest.mock.calls).toEqual([['editor']]);
  },
);

test('requests dismissal of the top entry on hardware back', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const { onDismissRequest } = renderHost([createEntry('home'), createEntry('pet')]);

  act(() => void addEventListener.mock.lastCall[1]());

  expect(onDismissRequest.mock.calls).toEqual([['pet']]);
});

test('leaves hardware back to the system on the root entry', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

  renderHost([createEntry('home')]);

  expect(addEventListener).not.toHaveBeenCalled();
});

test.each([
  ['push', { ios: 'top 0, bottom 34', android: 'top 0, bottom 34' }],
  ['modal', { ios: 'top 0, bottom 34', android: 'top 47, bottom 34' }],
  ['sheet', { ios: 'top 0, bottom 0', android: 'top 0, bottom 34' }],
])('gives %s content the insets that its container leaves', (presentation, expectedText) => {
  renderHost([createEntry('home'), createEntry('top', { presentation, content: <InsetText /> })]);

  expect(screen.getByText(expectedText[Platform.OS])).toBeOnTheScreen();
});
