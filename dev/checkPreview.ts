import assert from 'node:assert/strict';
import path from 'node:path';

import { createServer } from 'vite';

import { launchChromium } from '../scripts/chromium/launchChromium.mts';
import { PreviewPage } from './screenshots/PreviewPage';
import { DEFAULT_VIEWPORT } from './screenshots/variants';

// A published claim: a 500.00 deductible and an 80% rate, rate first, paid 18.93.
const INVOICE_LINES = [
  { description: 'Sick visit exam', amount: '58.00', decision: 'Denied' },
  { description: 'Radiographs, 3 views', amount: '312.52', decision: 'Covered' },
  { description: 'Radiologist review', amount: '186.00', decision: 'Covered' },
  { description: 'Maropitant 10 mg/ml injection', amount: '50.02', decision: 'Covered' },
  { description: 'Maropitant 24mg tablets', amount: '32.34', decision: 'Covered' },
  { description: 'Metronidazole 250mg', amount: '15.50', decision: 'Covered' },
  { description: 'Subcutaneous fluids', amount: '52.28', decision: 'Covered' },
  { description: 'Lactated Ringers per cc', amount: '0.00', decision: 'Covered' },
];

const STEP_TIMEOUT_MS = 120_000;

async function enterClaim(app: PreviewPage): Promise<void> {
  await app.pressControl('I understand');
  await app.pressControl('Add pet');
  await app.typeText('Name', 'Biscuit');
  await app.pressControl('Save pet');

  await app.typeText('Insurer', 'Harbor Pet Insurance');
  await app.pickDate('Start date', '2026-01-01');
  await app.typeText('Deductible (excess)', '500.00');
  await app.typeText('Reimbursement rate (%)', '80');
  await app.pressControl('Rate first, then the deductible');
  await app.pressControl('Save policy');

  await app.typeText('Condition', 'Upset stomach');
  await app.pickDate('Treatment date', '2026-03-14');
  await app.pressControl('Save claim');

  for (const { description, amount, decision } of INVOICE_LINES) {
    await app.pressControl('Add line');
    await app.typeText('Billed', amount);
    await app.typeText('Description', description);
    await app.pressControl(decision);
    await app.pressControl('Save line');
  }
}

async function assertFigures(app: PreviewPage): Promise<void> {
  await app.pressControl('Math');
  assert.match(await app.topEntry.getByTestId('math.allowed').innerText(), /\$648\.66/);
  assert.match(await app.topEntry.getByTestId('math.expected').innerText(), /\$18\.93/);
}

/** Types a claim into the development server's preview, and checks its figures before and after a reload. */
async function checkPreview(): Promise<void> {
  const server = await createServer({
    configFile: path.join(__dirname, 'vite.config.mts'),
    server: { port: 0, hmr: false },
  });
  await server.listen();
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: DEFAULT_VIEWPORT });
    page.setDefaultTimeout(STEP_TIMEOUT_MS);
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    const app = new PreviewPage(page);

    await page.goto(server.resolvedUrls?.local[0] ?? '');
    await enterClaim(app);
    await assertFigures(app);
    await page.reload();
    await app.openClaim();
    await assertFigures(app);

    assert.deepEqual(pageErrors, []);
    console.log('The typed claim shows allowed $648.66 and expected $18.93, also after a reload.');
  } finally {
    await browser.close();
    await server.close();
  }
}

void checkPreview();
