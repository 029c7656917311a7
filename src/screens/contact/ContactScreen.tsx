import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useRef } from 'react';

import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { type ContactInput, contactInputSchema } from '../../domain/contact/contactInput';
import { useNavigation } from '../../navigation/useNavigation';
import { type ContactErrorCode, sendContactMessage } from '../../state/contact/sendContactMessage';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { useEditorForm } from '../common/useEditorForm';

const ERROR_MESSAGES: Record<ContactErrorCode, string> = {
  invalidInput: 'Not sent. Check the fields above.',
  notConfigured: 'Not sent. This version of the app is not set up to send messages.',
  connectionFailed: 'Not sent. Check your connection and try again.',
  timeout: 'The mail server did not answer. Try again in a moment.',
  refused: 'Not sent. The mail server refused the message. Try again later.',
};

export function ContactScreen(): ReactElement {
  const context = useCommandContext();
  const { closeRoute } = useNavigation();
  const { reportSuccess } = useCommandFeedback();
  const form = useEditorForm(contactInputSchema, { emailAddress: '', subject: '', message: '' });
  // A second tap can arrive before `isSubmitting` has rendered.
  const isSendingRef = useRef(false);

  async function sendMessage(input: ContactInput): Promise<void> {
    const result = await sendContactMessage(context, input);
    if (result.ok) {
      reportSuccess('Message sent');
      closeRoute();
      return;
    }
    context.services.toaster.showError('Could not send');
    form.setError('root', { message: ERROR_MESSAGES[result.errorCode] });
  }

  async function submitForm(): Promise<void> {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    await form.handleSubmit(sendMessage)();
    isSendingRef.current = false;
  }

  return (
    <FormScreen
      form={form}
      footer={
        <Button
          icon={Send}
          label="Send message"
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <TextField
        form={form}
        name="emailAddress"
        label="Your email"
        hint="Optional. We need it only to reply."
        nextFieldName="subject"
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField form={form} name="subject" label="Subject" nextFieldName="message" />
      <TextField
        form={form}
        name="message"
        label="Message"
        placeholder="A question, a problem or an idea"
        multiline
        minRowCount={5}
      />
      <Notice
        icon={Lock}
        message="Only what you type here and the app version are sent. We cannot see your records or advise on a claim."
      />
    </FormScreen>
  );
}
