import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { flushUpdates, pressControl, typeText } from '../../../test/userActions';

async function fillContactForm({ emailAddress = 'me@example.test' } = {}) {
  const { services } = await renderApp({ meta: {} });
  await pressControl('Settings');
  await pressControl('Contact us');
  await typeText('Your email', emailAddress);
  await typeText('Subject', 'A question');
  await typeText('Message', 'Hello');
  return services;
}

test('sends the message and returns to Settings', async () => {
  const { mailer } = await fillContactForm();

  await pressControl('Send message');

  expect(mailer.sentMessages).toMatchObject([
    { subject: 'A question', replyToAddress: 'me@example.test' },
  ]);
  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});

test('sends one message for a double tap', async () => {
  const { mailer } = await fillContactForm();
  const sendButton = screen.getByRole('button', { name: 'Send message' });

  act(() => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });
  await flushUpdates();

  expect(mailer.sentMessages).toHaveLength(1);
});

test('shows the error of an incomplete address', async () => {
  await fillContactForm({ emailAddress: 'me@' });

  await pressControl('Send message');

  expect(screen.getByText('Enter an address like name@example.com')).toBeOnTheScreen();
});

test.each([
  ['connectionFailed', /Check your connection/],
  ['notConfigured', /not set up to send messages/],
])('keeps the typed text and explains %s', async (errorCode, expectedMessage) => {
  const { mailer, toaster } = await fillContactForm();
  mailer.nextErrorCode = errorCode;

  await pressControl('Send message');

  expect(toaster.errorTitles).toEqual(['Could not send']);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

test('sends on a second attempt after a failure', async () => {
  const { mailer } = await fillContactForm();
  mailer.nextErrorCode = 'timeout';
  await pressControl('Send message');

  mailer.nextErrorCode = undefined;
  await pressControl('Send message');

  expect(mailer.sentMessages).toHaveLength(1);
});
