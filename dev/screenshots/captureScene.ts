import type { Browser } from 'playwright-core';

import { findLayoutProblems } from './findLayoutProblems';
import { PreviewPage } from './PreviewPage';
import type { Scene } from './scene';
import { DEFAULT_VIEWPORT, type Variant } from './variants';

export type Capture = { name: string; width: number; png: Buffer };

export type CaptureOptions = { baseUrl: string; variants: Variant[]; isFullLength: boolean };

const START_TIME = '2027-01-10T09:41';
const STEP_TIMEOUT_MS = 20_000;
const LAYOUT_SETTLE_MS = 150;
const MAX_FULL_LENGTH_HEIGHT = 2200;

/** Returns how much of the top screen's content is scrolled out of view. */
function measureHiddenHeight(app: PreviewPage): Promise<number> {
  return app.topEntry.evaluate((root) =>
    Math.max(
      0,
      ...[...root.querySelectorAll('div')]
        .filter((view) => getComputedStyle(view).overflowY === 'auto')
        .map((view) => view.scrollHeight - view.clientHeight),
    ),
  );
}

async function applyVariant(
  app: PreviewPage,
  variant: Variant,
  isFullLength: boolean,
): Promise<void> {
  const { page } = app;
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(variant.viewport);
  await page.evaluate((fontScale) => window.preview.setFontScale(fontScale), variant.fontScale);
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
  if (!isFullLength) return;
  const height = Math.min(
    variant.viewport.height + (await measureHiddenHeight(app)),
    MAX_FULL_LENGTH_HEIGHT,
  );
  await page.setViewportSize({ width: variant.viewport.width, height });
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
}

/** Brings the preview to `scene` once, then captures and checks it in each variant. */
export async function captureScene(
  browser: Browser,
  scene: Scene,
  { baseUrl, variants, isFullLength }: CaptureOptions,
): Promise<{ captures: Capture[]; problems: string[] }> {
  const page = await browser.newPage({
    viewport: DEFAULT_VIEWPORT,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const app = new PreviewPage(page);
  const captures: Capture[] = [];
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(`${scene.name}: ${error.message}`));

  try {
    // tsx inserts calls to `__name` in functions that Vite and Playwright copy into the page.
    await page.addInitScript('globalThis.__name = (target) => target');
    await page.goto(`${baseUrl}?now=${START_TIME}&${scene.query}`);
    await app.topEntry.waitFor();
    await scene.prepare?.(app);
  } catch (error) {
    problems.push(`${scene.name}: ${String(error).slice(0, 400)}`);
  }

  // A scene whose steps failed is still captured, because the picture shows where it stopped.
  for (const variant of (await app.topEntry.count()) > 0 ? variants : []) {
    const name = `${scene.name}.${variant.name}`;
    await applyVariant(app, variant, isFullLength);
    captures.push({ name, width: variant.viewport.width, png: await page.screenshot() });
    for (const problem of await findLayoutProblems(app.topEntry))
      problems.push(`${name}: ${problem}`);
  }
  await page.context().close();
  return { captures, problems };
}
