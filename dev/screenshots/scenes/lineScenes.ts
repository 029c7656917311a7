import { readFileSync } from 'node:fs';

import type { PreviewPage } from '../PreviewPage';
import { FREE_QUERY, HOUSEHOLD_QUERY, LONG_TEXT_QUERY } from '../sampleQueries';
import type { Scene } from '../scene';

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
function createPressSteps(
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
  { name: 'lines-filled', query: HOUSEHOLD_QUERY, prepare: openClaim },
  { name: 'lines-empty', query: FREE_QUERY, prepare: openNewClaim },
  {
    name: 'lines-pending',
    query: HOUSEHOLD_QUERY,
    prepare: (app) => app.openClaim({ claimTitle: 'Skin allergy' }),
  },
  { name: 'lines-selection', query: HOUSEHOLD_QUERY, prepare: selectLines },
  {
    name: 'lines-undo',
    query: HOUSEHOLD_QUERY,
    prepare: createPressSteps(selectLines, 'Delete selected lines'),
  },
  { name: 'lines-long-text', query: LONG_TEXT_QUERY, prepare: openLongClaim },

  {
    name: 'lineEditor-new',
    query: HOUSEHOLD_QUERY,
    prepare: createPressSteps(openClaim, 'Add line'),
  },
  {
    name: 'lineEditor-error',
    query: HOUSEHOLD_QUERY,
    prepare: createPressSteps(openClaim, 'Add line', 'Denied', 'Save line'),
  },
  {
    name: 'lineEditor-partial',
    query: HOUSEHOLD_QUERY,
    prepare: createPressSteps(openClaim, 'IV fluids'),
  },
  {
    name: 'lineEditor-questioned',
    query: HOUSEHOLD_QUERY,
    prepare: createPressSteps(openClaim, 'Emergency exam'),
  },
  {
    name: 'lineEditor-discount',
    query: HOUSEHOLD_QUERY,
    prepare: createPressSteps(openClaim, 'Add line', 'Discount'),
  },

  {
    name: 'invoicePaste-empty',
    query: HOUSEHOLD_QUERY,
    prepare: createPressSteps(openClaim, 'Paste invoice'),
  },
  {
    name: 'invoicePaste-error',
    query: FREE_QUERY,
    prepare: (app) => pasteText(app, 'Hello,\nYour invoice is attached.'),
  },
  { name: 'invoicePaste-review', query: FREE_QUERY, prepare: pasteColumns },
  { name: 'invoicePaste-mismatch', query: FREE_QUERY, prepare: pasteDamagedText },
  {
    name: 'invoicePaste-uncertain',
    query: HOUSEHOLD_QUERY,
    prepare: async (app) => {
      await app.openClaim();
      await app.pressControl('Paste invoice');
      await app.typeText('Invoice text', 'Exam 50\nVaccine 50\nBloodwork 100\nmeds 85 for a week');
      await app.pressControl('Find lines');
    },
  },
  {
    name: 'invoicePaste-no-lines',
    query: FREE_QUERY,
    prepare: (app) => pasteInvoice(app, 'ocr-uneven-columns.txt'),
  },
  {
    name: 'pastedLineEditor-unreadable',
    query: FREE_QUERY,
    prepare: createPressSteps(pasteDamagedText, 'Include Methimazole 5mg'),
  },

  {
    name: 'bulkDecision-denied',
    query: HOUSEHOLD_QUERY,
    prepare: createPressSteps(selectLines, 'Decide', 'Denied'),
  },
  { name: 'lineMove-new', query: HOUSEHOLD_QUERY, prepare: createPressSteps(selectLines, 'Move') },
  {
    name: 'lineMove-existing',
    query: HOUSEHOLD_QUERY,
    prepare: createPressSteps(selectLines, 'Move', 'Another claim', 'Ear infection'),
  },
];
