import type { PreviewPage } from '../PreviewPage';
import { FREE_QUERY, HOUSEHOLD_QUERY, LONG_TEXT_QUERY } from '../sampleQueries';
import type { Scene } from '../scene';

async function addFirstPet(app: PreviewPage): Promise<void> {
  await app.pressControl('I understand');
  await app.pressControl('Add pet');
  await app.typeText('Name', 'Biscuit');
  await app.pressControl('Dog');
  await app.pressControl('Save pet');
}

async function fillFirstPolicy(app: PreviewPage): Promise<void> {
  await addFirstPet(app);
  await app.typeText('Insurer', 'Harbor Pet Insurance');
  await app.pickDate('Start date', '2026-09-01');
  await app.typeText('Deductible (excess)', '500');
  await app.typeText('Reimbursement rate (%)', '80');
}

async function openRenewedPolicy(app: PreviewPage): Promise<void> {
  await app.pressControls(/^Biscuit/, /^Harbor/);
  await app.typeText('Deductible (excess)', '300');
  await app.pressControl('New terms start on a date');
  await app.pickDate('New terms start on', '2027-09-01');
  await app.pressControls('Save policy', /^Harbor/);
}

const SCROLL_SETTLE_MS = 500;

export const scenes: Scene[] = [
  { name: 'welcome', query: '' },
  { name: 'home-empty', query: '', prepare: (app) => app.pressControl('I understand') },
  { name: 'home-filled', query: HOUSEHOLD_QUERY },
  {
    name: 'crash',
    query: HOUSEHOLD_QUERY,
    prepare: async (app) => {
      await app.page.evaluate(() => {
        window.preview.services.idGenerator.createId = () => {
          throw new Error('the scene makes the next form throw');
        };
      });
      await app.pressControl('Add pet');
    },
  },
  { name: 'home-free', query: FREE_QUERY },
  { name: 'home-long-text', query: LONG_TEXT_QUERY },
  {
    name: 'petDetail-no-policy',
    query: '',
    prepare: (app) => addFirstPet(app).then(() => app.pressControl('Cancel')),
  },
  {
    name: 'petDetail-no-claims',
    query: '',
    prepare: (app) => fillFirstPolicy(app).then(() => app.pressControls('Save policy', 'Cancel')),
  },
  { name: 'petDetail-filled', query: HOUSEHOLD_QUERY, prepare: (app) => app.openPet('Biscuit') },
  { name: 'petDetail-long-text', query: LONG_TEXT_QUERY, prepare: (app) => app.openPet('Sir') },
  {
    name: 'petEditor-error',
    query: '',
    prepare: (app) => app.pressControls('I understand', 'Add pet', 'Save pet'),
  },
  {
    name: 'petEditor-filled',
    query: HOUSEHOLD_QUERY,
    prepare: (app) => app.pressControls(/^Biscuit/, 'Edit pet'),
  },
  {
    name: 'petEditor-delete',
    query: HOUSEHOLD_QUERY,
    prepare: (app) => app.pressControls(/^Biscuit/, 'Edit pet', 'Delete pet'),
  },
  {
    name: 'petEditor-write-failed',
    query: `${HOUSEHOLD_QUERY}&fail=write`,
    prepare: async (app) => {
      await app.pressControl('Add pet');
      await app.typeText('Name', 'Pepper');
      await app.pressControl('Save pet');
    },
  },
  { name: 'policyEditor-empty', query: '', prepare: addFirstPet },
  {
    name: 'policyEditor-error',
    query: '',
    prepare: (app) => addFirstPet(app).then(() => app.pressControl('Save policy')),
  },
  {
    name: 'policyEditor-changed-terms',
    query: HOUSEHOLD_QUERY,
    prepare: async (app) => {
      await app.pressControls(/^Biscuit/, /^Harbor/);
      await app.typeText('Deductible (excess)', '300');
      await app.pressControls('More', 'New terms start on a date');
    },
  },
  {
    name: 'policyEditor-term-changes',
    query: HOUSEHOLD_QUERY,
    prepare: openRenewedPolicy,
  },
  {
    name: 'termsEditor-filled',
    query: HOUSEHOLD_QUERY,
    prepare: (app) => openRenewedPolicy(app).then(() => app.pressControl(/^From/)),
  },
  {
    name: 'claimEditor-first',
    query: '',
    prepare: (app) => fillFirstPolicy(app).then(() => app.pressControls('Save policy', 'Yes')),
  },
  {
    name: 'claimEditor-error',
    query: HOUSEHOLD_QUERY,
    prepare: (app) => app.pressControls('New claim', 'Save claim', 'Policy'),
  },
  {
    name: 'claimEditor-filled',
    query: HOUSEHOLD_QUERY,
    prepare: (app) =>
      app.openClaim().then(() => app.pressControls('Claim options', 'Edit claim', 'More')),
  },
  {
    name: 'claimDetail-scrolled',
    query: HOUSEHOLD_QUERY,
    prepare: async (app) => {
      await app.openClaim({ tab: 'Math' });
      await app.page.mouse.wheel(0, 600);
      await app.page.waitForTimeout(SCROLL_SETTLE_MS);
      await app.pressControl('Timeline');
      await app.pressControl('Math');
    },
  },
  {
    name: 'claimMenu',
    query: HOUSEHOLD_QUERY,
    prepare: (app) => app.openClaim().then(() => app.pressControl('Claim options')),
  },
];
