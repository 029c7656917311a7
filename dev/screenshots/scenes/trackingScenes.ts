import type { PreviewPage } from '../PreviewPage';
import { FREE_QUERY, HOUSEHOLD_QUERY, LONG_TEXT_QUERY } from '../sampleQueries';
import type { Scene } from '../scene';

const DRAFT_CLAIM = { claimTitle: /^Limping/ };
const PENDING_CLAIM = { claimTitle: /^Skin allergy/ };
const APPEALED_CLAIM = { petName: 'Juniper', claimTitle: /^Tooth/ };
const LONG_CLAIM = { petName: 'Sir', claimTitle: /^Bilateral/ };

type ClaimOptions = Parameters<PreviewPage['openClaim']>[0];

/** Returns the steps that open a claim's Timeline tab and press `controlNames` in order. */
function createSteps(
  claim: ClaimOptions,
  ...controlNames: (string | RegExp)[]
): (app: PreviewPage) => Promise<void> {
  return async (app) => {
    await app.openClaim({ ...claim, tab: 'Timeline' });
    for (const name of controlNames) await app.pressControl(name);
  };
}

async function addPayment(app: PreviewPage, amountText: string): Promise<void> {
  await app.pressControl('Add event');
  await app.pressControl('Payment');
  await app.typeText('Amount', amountText);
  await app.pressControl('Save event');
}

async function resolveDifference(app: PreviewPage): Promise<void> {
  await app.pressControl('History');
  await app.pressControl('Resolve');
  await app.typeText('Note', 'They confirmed the rate comes before the deductible.');
  await app.pressControl('Mark as resolved');
}

export const scenes: Scene[] = [
  { name: 'timeline-filled', query: HOUSEHOLD_QUERY, prepare: createSteps({}) },
  { name: 'timeline-empty', query: HOUSEHOLD_QUERY, prepare: createSteps(DRAFT_CLAIM) },
  { name: 'timeline-pending', query: HOUSEHOLD_QUERY, prepare: createSteps(PENDING_CLAIM) },
  {
    name: 'timeline-matched',
    query: HOUSEHOLD_QUERY,
    prepare: createSteps({ claimTitle: /^Ear infection/ }),
  },
  {
    name: 'timeline-appealed',
    query: HOUSEHOLD_QUERY,
    prepare: createSteps(APPEALED_CLAIM),
  },
  {
    name: 'timeline-denied',
    query: HOUSEHOLD_QUERY,
    prepare: createSteps({ petName: 'Juniper', claimTitle: /^Kidney/ }),
  },
  {
    name: 'timeline-deductible',
    query: HOUSEHOLD_QUERY,
    prepare: createSteps({ petName: 'Juniper', claimTitle: /^Eye/ }),
  },
  {
    name: 'timeline-resolved',
    query: HOUSEHOLD_QUERY,
    prepare: async (app) => {
      await app.openClaim({ tab: 'Timeline' });
      await resolveDifference(app);
      await app.pressControl('Back');
    },
  },
  {
    name: 'timeline-paid-before-lines',
    query: HOUSEHOLD_QUERY,
    prepare: async (app) => {
      await app.openClaim({ ...PENDING_CLAIM, tab: 'Timeline' });
      await addPayment(app, '140');
      await app.pressControl('Mark as paid');
    },
  },
  {
    name: 'timeline-appeal-paid',
    query: HOUSEHOLD_QUERY,
    prepare: async (app) => {
      await createSteps(APPEALED_CLAIM, 'Record the outcome', 'Paid')(app);
      await app.typeText('Amount paid', '715.50');
      await app.pressControl(/questioned lines covered/);
      await app.pressControl('Mark as paid');
    },
  },
  {
    name: 'timeline-undo',
    query: HOUSEHOLD_QUERY,
    prepare: createSteps({}, 'Call', 'Delete event'),
  },
  { name: 'timeline-long-text', query: LONG_TEXT_QUERY, prepare: createSteps(LONG_CLAIM) },
  {
    name: 'statusPicker-draft',
    query: HOUSEHOLD_QUERY,
    prepare: createSteps(DRAFT_CLAIM, /^Status:/),
  },
  {
    name: 'statusPicker-undo',
    query: HOUSEHOLD_QUERY,
    prepare: createSteps(PENDING_CLAIM, /^Status:/),
  },
  {
    name: 'statusChange-error',
    query: HOUSEHOLD_QUERY,
    prepare: createSteps(DRAFT_CLAIM, 'Mark as sent', 'Mark as submitted'),
  },
  {
    name: 'statusChange-paid',
    query: HOUSEHOLD_QUERY,
    prepare: createSteps(DRAFT_CLAIM, /^Status:/, 'Paid'),
  },
  {
    name: 'statusChange-denied',
    query: HOUSEHOLD_QUERY,
    prepare: createSteps(PENDING_CLAIM, /^Status:/, 'Denied'),
  },
  {
    name: 'statusChange-appealed',
    query: HOUSEHOLD_QUERY,
    prepare: createSteps({}, /^Status:/, 'Appealed'),
  },
  {
    name: 'statusChange-appeal-outcome',
    query: HOUSEHOLD_QUERY,
    prepare: createSteps(APPEALED_CLAIM, 'Record the outcome', 'Paid'),
  },
  {
    name: 'statusPicker-undo-question',
    query: HOUSEHOLD_QUERY,
    prepare: createSteps({ claimTitle: /^Ear infection/ }, /^Status:/, /^Undo:/),
  },
  {
    name: 'statusChange-payment-offer',
    query: HOUSEHOLD_QUERY,
    prepare: async (app) => {
      await app.openClaim({ ...PENDING_CLAIM, tab: 'Timeline' });
      await addPayment(app, '140');
    },
  },
  { name: 'eventEditor-empty', query: HOUSEHOLD_QUERY, prepare: createSteps({}, 'Add event') },
  {
    name: 'eventEditor-error',
    query: HOUSEHOLD_QUERY,
    prepare: createSteps({}, 'Add event', 'Follow-up', 'Save event'),
  },
  {
    name: 'eventEditor-payment',
    query: HOUSEHOLD_QUERY,
    prepare: createSteps({}, 'Payment received'),
  },
  {
    name: 'eventEditor-write-failure',
    query: `${HOUSEHOLD_QUERY}&fail=write`,
    prepare: createSteps({}, 'Call', 'Note', 'Save event'),
  },
  {
    name: 'discrepancyHistory-locked',
    query: FREE_QUERY,
    prepare: async (app) => {
      await app.openPet('Biscuit');
      await app.pressControl('Discrepancy history');
    },
  },
  {
    name: 'discrepancyHistory-filled',
    query: HOUSEHOLD_QUERY,
    prepare: async (app) => {
      await app.openClaim({ tab: 'Timeline' });
      await addPayment(app, '20');
      await app.pressControl('History');
    },
  },
  {
    name: 'discrepancyHistory-resolved',
    query: HOUSEHOLD_QUERY,
    prepare: async (app) => {
      await app.openClaim();
      await resolveDifference(app);
    },
  },
  {
    name: 'discrepancyHistory-long-text',
    query: LONG_TEXT_QUERY,
    prepare: createSteps(LONG_CLAIM, 'History'),
  },
  {
    name: 'discrepancyHistory-empty',
    query: FREE_QUERY,
    prepare: async (app) => {
      await createSteps({}, /^Status:/, /^Undo:/)(app);
      await app.pressDialogButton('Undo');
      await app.page.evaluate(() =>
        window.preview.services.purchaseService.completePendingPurchase(),
      );
      await app.pressControl('Back');
      await app.pressControl('Discrepancy history');
    },
  },
  {
    name: 'discrepancyResolution-empty',
    query: HOUSEHOLD_QUERY,
    prepare: createSteps({}, 'History', 'Resolve'),
  },
  {
    name: 'discrepancyHistory-cleared',
    query: HOUSEHOLD_QUERY,
    prepare: async (app) => {
      await app.openPet('Juniper');
      await app.pressControl('Discrepancy history');
    },
  },
  {
    name: 'dueItems-expanded',
    query: HOUSEHOLD_QUERY,
    prepare: (app) => app.pressControl(/^Show \d+ more/),
  },
  {
    name: 'reminders-denied',
    query: `${HOUSEHOLD_QUERY}&fail=reminders`,
    prepare: async (app) => {
      await app.pressControl('Settings');
      await app.pressControl('Remind me of due dates');
    },
  },
];
