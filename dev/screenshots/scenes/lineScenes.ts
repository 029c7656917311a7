import { readFileSync } from 'node:fs';

import type { PreviewPage } from '../PreviewPage';
import type { Scene } from '../scene';

const HOUSEHOLD = 'sample=household&pro';
const LONG_TEXT = 'sample=longText&pro';

async function openLongClaim(app: PreviewPage): Promise<void> {
  await app.pressControl('Find a claim');
  await app.topEntry
    .getByRole('button')
    .filter({ hasText: /Paid|Appealed/ })
    .first()
    .click();
}

async function openNewClaim(app: PreviewPage): Promise<void> {
  await app.pressControl('New claim');
  await app.pressControl('Save claim');
}

async function pasteText(app: PreviewPage, text: string): Promise<void> {
  await openNewClaim(app);
  await app.pressControl('Paste invoice');
  await app.typeText('Invoice text', text);
  await app.pressControl('Find lines');
}

function pasteInvoice(app: PreviewPage, fileName: string): Promise<void> {
  return pasteText(app, readFileSync(`test/fixtures/invoices/${fileName}`, 'utf8'));
}

async function selectLines(app: PreviewPage): Promise<void> {
  await app.openClaim();
  await app.pressControl('Select');
  await app.topEntry.getByRole('checkbox').nth(0).click();
  await app.topEntry.getByRole('checkbox').nth(1).click();
}

/** Returns the steps that run `prepare` and then press each of `controlNames`. */
function pressAfter(
  prepare: (app: PreviewPage) => Promise<void>,
  ...controlNames: string[]
): Scene['prepare'] {
  return async (app) => {
    await prepare(app);
    for (const controlName of controlNames) await app.pressControl(controlName);
  };
}

const openClaim = (app: PreviewPage): Promise<void> => app.openClaim();
const pasteColumns = (app: PreviewPage): Promise<void> => pasteInvoice(app, 'columns.txt');
const pasteDamagedText = (app: PreviewPage): Promise<void> =>
  pasteInvoice(app, 'ocr-misread-digits.txt');

export const scenes: Scene[] = [
  { name: 'lines-filled', query: HOUSEHOLD, prepare: openClaim },
  { name: 'lines-empty', query: 'sample=free', prepare: openNewClaim },
  {
    name: 'lines-pending',
    query: HOUSEHOLD,
    prepare: (app) => app.openClaim({ claimTitle: 'Skin allergy' }),
  },
  { name: 'lines-selection', query: HOUSEHOLD, prepare: selectLines },
  {
    name: 'lines-undo',
    query: HOUSEHOLD,
    prepare: pressAfter(selectLines, 'Delete selected lines'),
  },
  { name: 'lines-long-text', query: LONG_TEXT, prepare: openLongClaim },

  { name: 'lineEditor-new', query: HOUSEHOLD, prepare: pressAfter(openClaim, 'Add line') },
  {
    name: 'lineEditor-error',
    query: HOUSEHOLD,
    prepare: pressAfter(openClaim, 'Add line', 'Denied', 'Save line'),
  },
  { name: 'lineEditor-partial', query: HOUSEHOLD, prepare: pressAfter(openClaim, 'IV fluids') },
  {
    name: 'lineEditor-questioned',
    query: HOUSEHOLD,
    prepare: pressAfter(openClaim, 'Emergency exam'),
  },
  {
    name: 'lineEditor-discount',
    query: HOUSEHOLD,
    prepare: pressAfter(openClaim, 'Add line', 'Discount'),
  },

  { name: 'invoicePaste-empty', query: HOUSEHOLD, prepare: pressAfter(openClaim, 'Paste invoice') },
  {
    name: 'invoicePaste-error',
    query: 'sample=free',
    prepare: (app) => pasteText(app, 'Hello,\nYour invoice is attached.'),
  },
  { name: 'invoicePaste-review', query: 'sample=free', prepare: pasteColumns },
  { name: 'invoicePaste-mismatch', query: 'sample=free', prepare: pasteDamagedText },
  {
    name: 'invoicePaste-uncertain',
    query: HOUSEHOLD,
    prepare: async (app) => {
      await app.openClaim();
      await app.pressControl('Paste invoice');
      await app.typeText('Invoice text', 'Exam 50\nVaccine 50\nBloodwork 100\nmeds 85 for a week');
      await app.pressControl('Find lines');
    },
  },
  {
    name: 'invoicePaste-no-lines',
    query: 'sample=free',
    prepare: (app) => pasteInvoice(app, 'ocr-uneven-columns.txt'),
  },
  {
    name: 'pastedLineEditor-unreadable',
    query: 'sample=free',
    prepare: pressAfter(pasteDamagedText, 'Include Methimazole 5mg'),
  },

  {
    name: 'bulkDecision-denied',
    query: HOUSEHOLD,
    prepare: pressAfter(selectLines, 'Decide', 'Denied'),
  },
  { name: 'lineMove-new', query: HOUSEHOLD, prepare: pressAfter(selectLines, 'Move') },
  {
    name: 'lineMove-existing',
    query: HOUSEHOLD,
    prepare: pressAfter(selectLines, 'Move', 'Another claim', 'Ear infection'),
  },
];
