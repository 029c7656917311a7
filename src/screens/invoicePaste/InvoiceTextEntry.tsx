import Camera from 'lucide-react-native/icons/camera';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { TextBox } from '../../components/form/TextBox';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { MAX_LINES_PER_CLAIM } from '../../domain/inputLimits';
import type { ParsedInvoice } from '../../domain/invoice/parsedInvoice';
import { parseInvoiceText } from '../../domain/invoice/parseInvoiceText';
import { useDismissGuard } from '../../navigation/dismissGuard';
import { useServices } from '../../services/ServicesContext';

type InvoiceTextEntryProps = {
  initialText: string;
  onParsed: (text: string, invoice: ParsedInvoice) => void;
};

const EMPTY_CLIPBOARD_MESSAGE =
  'There is no text to paste. Copy the invoice first, and allow pasting if your phone asks.';
const LIMIT_MESSAGES = {
  tooLong: 'That is more than 200 KB of text. Copy only the pages with the charges.',
  tooManyRows: `That is too many rows for one claim, which holds up to ${MAX_LINES_PER_CLAIM} lines. Copy only the charges for this claim.`,
};
const NO_AMOUNTS_MESSAGE =
  'No amounts were found. Each line needs a description and its amount, like “Exam 65”.';

export function InvoiceTextEntry({ initialText, onParsed }: InvoiceTextEntryProps): ReactElement {
  const { clipboard, locale } = useServices();
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string>();
  const hasText = text.trim() !== '';
  useDismissGuard(() => hasText);

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(undefined);
  }

  function parseText(invoiceText: string): void {
    const invoice = parseInvoiceText(invoiceText, locale.decimalSeparator);
    if (invoice.errorCode !== undefined) return setErrorMessage(LIMIT_MESSAGES[invoice.errorCode]);
    if (invoice.lines.length + invoice.skippedRows.length > 0)
      return onParsed(invoiceText, invoice);
    setText(invoiceText);
    setErrorMessage(NO_AMOUNTS_MESSAGE);
  }

  async function pasteClipboard(): Promise<void> {
    const clipboardText = await clipboard.readText();
    if (clipboardText.trim() === '') setErrorMessage(EMPTY_CLIPBOARD_MESSAGE);
    else parseText(clipboardText);
  }

  return (
    <Screen
      footer={
        hasText ? (
          <Button label="Find lines" onPress={() => parseText(text)} />
        ) : (
          <Button icon={ClipboardPaste} label="Paste from clipboard" onPress={pasteClipboard} />
        )
      }
    >
      <TextBox
        label="Invoice text"
        placeholder={'Exam 65\nX-rays 240'}
        value={text}
        onChangeText={changeText}
        error={errorMessage}
        hint="You check every line before it is added. The text stays on this phone."
        multiline
        minRowCount={5}
        autoCorrect={false}
      />
      {hasText && (
        <Button variant="plain" isCompact label="Clear the text" onPress={() => changeText('')} />
      )}
      <SectionHeader title="How to copy an invoice" />
      <CardList>
        <ListRow
          icon={FileText}
          title="From a PDF or an email"
          subtitle="Select all of the text and copy it. Totals and payments are left out for you."
        />
        <ListRow
          icon={Camera}
          title="From paper"
          subtitle="Take a photo, then touch and hold the text in it to copy it."
        />
      </CardList>
    </Screen>
  );
}
