import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { build, preview } from 'vite';

import { launchChromium } from '../../scripts/chromium/launchChromium.mts';
import { type Capture, captureScene } from './captureScene';
import type { Scene } from './scene';
import { type Variant, VARIANTS } from './variants';
import { writeContactSheets } from './writeContactSheets';

const CONCURRENT_SCENE_COUNT = 3;

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    variants: { type: 'string', default: VARIANTS.map(({ name }) => name).join(',') },
    'full-length': { type: 'boolean', default: false },
    output: { type: 'string', default: 'build/screenshots' },
  },
});

function findVariant(variantName: string): Variant {
  const variant = VARIANTS.find(({ name }) => name === variantName);
  if (variant === undefined) throw new Error(`--variants has the unknown name ${variantName}`);
  return variant;
}

async function loadScenes(): Promise<Scene[]> {
  const scenesDirectory = path.join(__dirname, 'scenes');
  const allScenes: Scene[] = [];
  for (const fileName of await readdir(scenesDirectory)) {
    const { scenes }: { scenes: Scene[] } = await import(path.join(scenesDirectory, fileName));
    allScenes.push(...scenes);
  }
  return allScenes.filter(({ name }) => new RegExp(options.only).test(name));
}

async function captureScreenshots(): Promise<void> {
  const variants = options.variants.split(',').map(findVariant);
  const viteConfig = {
    configFile: path.join(__dirname, '../vite.config.mts'),
    logLevel: 'error',
    build: {
      outDir: await mkdtemp(path.join(tmpdir(), 'preview-')),
      minify: false,
      modulePreload: false,
    },
    preview: { port: 0 },
  } as const;
  await build(viteConfig);
  const server = await preview(viteConfig);
  const baseUrl = server.resolvedUrls?.local[0] ?? '';
  const browser = await launchChromium();
  await mkdir(options.output, { recursive: true });

  const captureOptions = { baseUrl, variants, isFullLength: options['full-length'] };
  const scenes = await loadScenes();
  const allCaptures: Capture[] = [];
  let problemCount = 0;
  for (let index = 0; index < scenes.length; index += CONCURRENT_SCENE_COUNT) {
    const batch = scenes.slice(index, index + CONCURRENT_SCENE_COUNT);
    const results = await Promise.all(
      batch.map((scene) => captureScene(browser, scene, captureOptions)),
    );
    for (const { captures, problems } of results) {
      for (const { name, png } of captures)
        await writeFile(path.join(options.output, `${name}.png`), png);
      for (const problem of problems) console.error(problem);
      allCaptures.push(...captures);
      problemCount += problems.length;
    }
  }

  const sheetPaths = await writeContactSheets(browser, allCaptures, options.output);
  console.log(
    `${allCaptures.length} screenshots, ${problemCount} problems. Contact sheets: ${options.output}/sheet-*.png (${sheetPaths.length})`,
  );
  await browser.close();
  await server.close();
  await rm(viteConfig.build.outDir, { recursive: true });
  process.exitCode = problemCount === 0 ? 0 : 1;
}

void captureScreenshots();
