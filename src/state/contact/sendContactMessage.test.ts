import { createPet } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { sendContactMessage } from './sendContactMessage';

const INPUT = { subject: 'A question', message: 'Hello', emailAddress: ' me@example.test ' };

it('sends only the typed text and the app version', async () => {
  const context = createTestContext({ records: { pets: [createPet()] } });

  await sendContactMessage(context, INPUT);

  expect(context.services.mailer.sentMessages).toEqual([
    {
      replyToAddress: 'me@example.test',
      subject: 'A question',
      body: 'Hello\n\nApp version 1.0.0',
    },
  ]);
});

it('sends a message without a reply address', async () => {
  const context = createTestContext();

  await sendContactMessage(context, { ...INPUT, emailAddress: '' });

  expect(context.services.mailer.sentMessages).toMatchObject([{ replyToAddress: undefined }]);
});

it.each([
  ['a blank subject', { subject: '  ' }],
  ['a blank message', { message: '\n' }],
  ['a message over 10,000 characters', { message: 'a'.repeat(10_001) }],
  ['an address without a domain', { emailAddress: 'me@' }],
  ['two addresses', { emailAddress: 'me@example.test, other@example.test' }],
])('refuses %s', async (_description, overrides) => {
  const context = createTestContext();

  const result = await sendContactMessage(context, { ...INPUT, ...overrides });

  expect(result).toMatchObject({ ok: false, errorCode: 'invalidInput' });
  expect(context.services.mailer.sentMessages).toEqual([]);
});
