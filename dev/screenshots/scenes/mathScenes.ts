import type { PreviewPage } from '../PreviewPage';
import { FREE_QUERY, HOUSEHOLD_QUERY, LONG_TEXT_QUERY } from '../sampleQueries';
import type { Scene } from '../scene';

function openMath(
  app: PreviewPage,
  claimTitle = 'Upset stomach',
  petName = 'Biscuit',
): Promise<void> {
  return app.openClaim({ petName, claimTitle, tab: 'Math' });
}

async function openLongTextMath(app: PreviewPage): Promise<void> {
  await app.pressControl(/open difference/);
}

async function typeDeductible(app: PreviewPage, amountText: string): Promise<void> {
  await openMath(app);
  await app.pressControl('Deductible applied');
  await app.typeText('Deductible left before this claim', amountText);
}

async function saveDeductible(app: PreviewPage, amountText: string): Promise<void> {
  await typeDeductible(app, amountText);
  await app.pressControl('Save adjustment');
}

async function openCallNotes(app: PreviewPage): Promise<void> {
  await openMath(app);
  await app.pressControl('Prepare a call');
}

async function openCallLog(app: PreviewPage): Promise<void> {
  await openCallNotes(app);
  await app.pressControl('Log this call');
}

export const scenes: Scene[] = [
  { name: 'math-explained', query: HOUSEHOLD_QUERY, prepare: (app) => openMath(app) },
  {
    name: 'math-combination',
    query: HOUSEHOLD_QUERY,
    prepare: (app) => saveDeductible(app, '125'),
  },
  { name: 'math-no-match', query: HOUSEHOLD_QUERY, prepare: (app) => saveDeductible(app, '275') },
  { name: 'math-overpaid', query: HOUSEHOLD_QUERY, prepare: (app) => saveDeductible(app, '450') },
  {
    name: 'math-matched',
    query: HOUSEHOLD_QUERY,
    prepare: (app) => openMath(app, 'Ear infection'),
  },
  { name: 'math-pending', query: HOUSEHOLD_QUERY, prepare: (app) => openMath(app, 'Skin allergy') },
  {
    name: 'math-deductible',
    query: HOUSEHOLD_QUERY,
    prepare: (app) => openMath(app, 'Eye infection', 'Juniper'),
  },
  {
    name: 'math-paid-before-decisions',
    query: HOUSEHOLD_QUERY,
    prepare: async (app) => {
      await openMath(app, 'Skin allergy');
      await app.pressControl(/^Status:/);
      await app.pressControl('Paid');
      await app.typeText('Amount paid', '131.20');
      await app.pressControl('Mark as paid');
    },
  },
  { name: 'math-long-text', query: LONG_TEXT_QUERY, prepare: openLongTextMath },
  {
    name: 'math-corrected',
    query: FREE_QUERY,
    prepare: async (app) => {
      await openMath(app);
      await app.pressControl('My plan does this');
    },
  },
  {
    name: 'math-empty',
    query: FREE_QUERY,
    prepare: async (app) => {
      await app.pressControl('New claim');
      await app.pressControl('Save claim');
      await app.pressControl('Math');
    },
  },
  {
    name: 'overrideEditor-empty',
    query: HOUSEHOLD_QUERY,
    prepare: (app) => typeDeductible(app, ''),
  },
  {
    name: 'overrideEditor-saved',
    query: HOUSEHOLD_QUERY,
    prepare: async (app) => {
      await saveDeductible(app, '125');
      await app.pressControl('Deductible applied');
    },
  },
  {
    name: 'overrideEditor-error',
    query: HOUSEHOLD_QUERY,
    prepare: (app) => saveDeductible(app, '12.345'),
  },
  { name: 'callNotes-filled', query: HOUSEHOLD_QUERY, prepare: openCallNotes },
  {
    name: 'callNotes-long-text',
    query: LONG_TEXT_QUERY,
    prepare: async (app) => {
      await openLongTextMath(app);
      await app.pressControl('Prepare a call');
    },
  },
  {
    name: 'callNotes-error',
    query: `${HOUSEHOLD_QUERY}&fail=dial`,
    prepare: async (app) => {
      await openCallNotes(app);
      await app.pressControl('Call');
    },
  },
  {
    name: 'callLog-filled',
    query: HOUSEHOLD_QUERY,
    prepare: async (app) => {
      await openCallLog(app);
      await app.typeText(
        'What was said',
        'The plan applies the rate first. They will review the exam fee.',
      );
      await app.typeText('Name or reference', 'Claims desk, 88-2107');
      await app.pressControl('In a week');
    },
  },
  {
    name: 'callLog-error',
    query: HOUSEHOLD_QUERY,
    prepare: async (app) => {
      await openCallLog(app);
      await app.pressControl('Save call');
    },
  },
];
