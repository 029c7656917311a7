import { act, screen } from '@testing-library/react-native';

import { createClaim, createEvent, createEvidenceItem, createLine } from '../../../test/builders';
import { createClaimSeed } from '../../../test/createClaimContext';
import { readStampedTexts } from '../../../test/readStampedTexts';
import { renderApp } from '../../../test/renderApp';
import { flushUpdates, openClaim, pressControl, typeText } from '../../../test/userActions';

const GENERATION_WAIT = { timeout: 30_000 };
const MISSING_PDF_ITEM = createEvidenceItem({
  pdfAttachments: [{ uri: 'gone.pdf', name: 'Letter.pdf' }],
});

async function openPacketTab({ isPro = true, ...records } = {}) {
  const app = await renderApp(
    createClaimSeed(
      { status: 'pending' },
      {
        isPro,
        records: {
          timelineEvents: [createEvent({ type: 'call', summary: 'Asked for the calculation' })],
          ...records,
        },
      },
    ),
  );
  await openClaim({ tab: 'Packet' });
  return app;
}

async function openPacket(options) {
  const { services } = await openPacketTab(options);
  await pressControl('Prepare packet');
  return services;
}

async function generatePacket() {
  await pressControl('Generate PDF');
  await screen.findByText('Your packet is ready', {}, GENERATION_WAIT);
  await flushUpdates();
}

async function readCoverNoteAfterLaunch(services) {
  screen.unmount();
  await renderApp({ services });
  await openClaim({ tab: 'Packet' });
  await pressControl('Prepare packet');
  return screen.getByLabelText('Cover note').props.value;
}

it('opens the preview after generating', async () => {
  const services = await openPacket();
  await generatePacket();
  expect(services.documentViewer.viewedDocuments).toMatchObject([
    { title: 'Appeal packet for Biscuit' },
  ]);
});

it('shares a PDF with the disclaimer footer', async () => {
  const services = await openPacket();
  await generatePacket();
  await pressControl('Share');
  expect(await readStampedTexts(services.shareSheet.sharedDocuments[0].content)).toEqual([
    ['Organized by the owner; verify all figures.', 'Page 1 of 1'],
  ]);
});

it('still shares when no app can show the PDF', async () => {
  const services = await openPacket();
  services.documentViewer.isViewerInstalled = false;
  await generatePacket();
  expect(screen.getByText('No app on this phone opens PDFs.')).toBeOnTheScreen();
  await pressControl('Share');
  expect(services.shareSheet.sharedDocuments).toHaveLength(1);
});

it('shows progress while the packet is made', async () => {
  const services = await openPacket();
  services.pdfPrinter.printHtml = () => new Promise(() => undefined);
  await pressControl('Generate PDF');
  expect(screen.getByRole('progressbar', { name: 'Making your packet' })).toBeOnTheScreen();
});

it('returns to the form without a preview after Cancel', async () => {
  const services = await openPacket();
  const { printHtml } = services.pdfPrinter;
  let resumePrinter;
  const printerPause = new Promise((resolve) => (resumePrinter = resolve));
  services.pdfPrinter.printHtml = (...args) => printerPause.then(() => printHtml(...args));
  await pressControl('Generate PDF');
  await pressControl('Cancel');
  resumePrinter();
  await screen.findByLabelText('Cover note', {}, GENERATION_WAIT);
  expect(services.documentViewer.viewedDocuments).toEqual([]);
});

it('renders only the first rows of a long timeline', async () => {
  const timelineEvents = Array.from({ length: 100 }, (_, index) =>
    createEvent({ id: `event-${index}` }),
  );
  await openPacket({ timelineEvents });
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(20);
});

it('returns to the form with the cover note when printing fails', async () => {
  const services = await openPacket();
  services.pdfPrinter.isFailing = true;
  await typeText('Cover note', 'Please review.');
  await pressControl('Generate PDF');
  await screen.findByText('The PDF wasn’t made', {}, GENERATION_WAIT);
  expect(screen.getByLabelText('Cover note')).toHaveDisplayValue('Please review.');
});

it('prints a cover note that was typed just before generating', async () => {
  const services = await openPacket();
  await typeText('Cover note', 'Please review.');
  await generatePacket();
  expect(services.pdfPrinter.printedHtmlDocuments[0]).toContain('Please review.');
});

it('saves the cover note when the screen closes', async () => {
  const services = await openPacket();
  await typeText('Cover note', 'Please review.');
  expect(await readCoverNoteAfterLaunch(services)).toBe('Please review.');
});

it('saves the cover note when the app goes to the background', async () => {
  const services = await openPacket();
  await typeText('Cover note', 'Please review.');
  act(() => services.appLifecycle.emitState('background'));
  expect(services.recordStore.getString('claims')).toContain('Please review.');
});

it('generates nothing while the cover note is too long', async () => {
  await openPacket();
  await typeText('Cover note', 'a'.repeat(10_001));
  await pressControl('Generate PDF');
  expect(screen.getByText(/Shorten the cover note/)).toBeOnTheScreen();
});

it('leaves out an unticked event', async () => {
  const services = await openPacket();
  await pressControl('Call');
  await generatePacket();
  expect(services.pdfPrinter.printedHtmlDocuments[0]).not.toContain('Asked for the calculation');
});

it('leaves out a section that is switched off', async () => {
  const services = await openPacket();
  await pressControl('Invoice lines');
  await generatePacket();
  expect(services.pdfPrinter.printedHtmlDocuments[0]).not.toContain('Emergency treatment');
});

it('leaves out an unticked exhibit', async () => {
  const services = await openPacket({ evidenceItems: [MISSING_PDF_ITEM] });
  await pressControl('Include Letter.pdf of Letter from the vet');
  await generatePacket();
  expect(services.pdfPrinter.printedHtmlDocuments[0]).not.toContain('Letter.pdf');
});

it('names an attachment that could not be added', async () => {
  await openPacket({ evidenceItems: [MISSING_PDF_ITEM] });
  await generatePacket();
  expect(
    screen.getByText(/Letter\.pdf \(Letter from the vet\): the file is missing\./),
  ).toBeOnTheScreen();
});

it('keeps the PDF when the app returns from the viewer', async () => {
  const services = await openPacket();
  await generatePacket();
  act(() => services.appLifecycle.emitState('background'));
  act(() => services.appLifecycle.emitState('active'));
  await flushUpdates();
  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
});

it('withdraws the PDF when the claim is edited after a reminder', async () => {
  const services = await openPacket();
  await generatePacket();
  act(() => services.reminderScheduler.tapReminder('claim-1'));
  await pressControl('Evidence');
  await pressControl('Add Medical records');
  expect(screen.queryByText('Your packet is ready', { includeHiddenElements: true })).toBeNull();
});

it('opens the packet from a row of the overview', async () => {
  await openPacketTab();
  await pressControl(/^Cover note/);
  expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeOnTheScreen();
});

it('says when a denied claim has no amount in question', async () => {
  await openPacketTab({
    claims: [createClaim({ status: 'denied' })],
    invoiceLines: [createLine({ decision: 'denied' })],
  });
  expect(screen.getByText('No amount is in question yet')).toBeOnTheScreen();
});

it('gives the reason why a claim without lines has no packet', async () => {
  await openPacketTab({ invoiceLines: [] });
  expect(screen.getByText(/needs at least one invoice line/)).toBeOnTheScreen();
});

it('opens Upgrade from the locked tab', async () => {
  await openPacketTab({ isPro: false });
  await pressControl('Unlock with Pro');
  expect(screen.getByRole('heading', { name: 'Upgrade' })).toBeOnTheScreen();
});
