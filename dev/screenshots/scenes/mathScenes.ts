import type { PreviewPage } from '../PreviewPage';
import type { Scene } from '../scene';

const HOUSEHOLD = 'sample=household&pro';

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
  { name: 'math-explained', query: HOUSEHOLD, prepare: (app) => openMath(app) },
  { name: 'math-combination', query: HOUSEHOLD, prepare: (app) => saveDeductible(app, '125') },
  { name: 'math-no-match', query: HOUSEHOLD, prepare: (app) => saveDeductible(app, '275') },
  { name: 'math-overpaid', query: HOUSEHOLD, prepare: (app) => saveDeductible(app, '450') },
  { name: 'math-matched', query: HOUSEHOLD, prepare: (app) => openMath(app, 'Ear infection') },
  { name: 'math-pending', query: HOUSEHOLD, prepare: (app) => openMath(app, 'Skin allergy') },
  {
    name: 'math-deductible',
    query: HOUSEHOLD,
    prepare: (app) => openMath(app, 'Eye infection', 'Juniper'),
  },
  {
    name: 'math-paid-before-decisions',
    query: HOUSEHOLD,
    prepare: async (app) => {
      await openMath(app, 'Skin allergy');
      await app.pressControl(/^Status:/);
      await app.pressControl('Paid');
      await app.typeText('Amount paid', '131.20');
      await app.pressControl('Mark as paid');
    },
  },
  { name: 'math-long-text', query: 'sample=longText&pro', prepare: openLongTextMath },
  {
    name: 'math-corrected',
    query: 'sample=free',
    prepare: async (app) => {
      await openMath(app);
      await app.pressControl('My plan does this');
    },
  },
  {
    name: 'math-empty',
    query: 'sample=free',
    prepare: async (app) => {
      await app.pressControl('New claim');
      await app.pressControl('Save claim');
      await app.pressControl('Math');
    },
  },
  { name: 'overrideEditor-empty', query: HOUSEHOLD, prepare: (app) => typeDeductible(app, '') },
  {
    name: 'overrideEditor-saved',
    query: HOUSEHOLD,
    prepare: async (app) => {
      await saveDeductible(app, '125');
      await app.pressControl('Deductible applied');
    },
  },
  {
    name: 'overrideEditor-error',
    query: HOUSEHOLD,
    prepare: (app) => saveDeductible(app, '12.345'),
  },
  { name: 'callNotes-filled', query: HOUSEHOLD, prepare: openCallNotes },
  {
    name: 'callNotes-long-text',
    query: 'sample=longText&pro',
    prepare: async (app) => {
      await openLongTextMath(app);
      await app.pressControl('Prepare a call');
    },
  },
  {
    name: 'callNotes-error',
    query: `${HOUSEHOLD}&fail=dial`,
    prepare: async (app) => {
      await openCallNotes(app);
      await app.pressControl('Call');
    },
  },
  {
    name: 'callLog-filled',
    query: HOUSEHOLD,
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
    query: HOUSEHOLD,
    prepare: async (app) => {
      await openCallLog(app);
      await app.pressControl('Save call');
    },
  },
];
