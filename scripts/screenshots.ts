import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { type Browser, chromium } from '@playwright/test';
import pLimit from 'p-limit';

import { SCENES } from '../e2e/scenes';
import { findText, openScene, type Scene } from '../e2e/scenes/scene';
import {
  applyVariant,
  DARK_VARIANT,
  LARGE_TEXT_VARIANT,
  PORTRAIT_VARIANTS,
  TWO_PANE_VARIANTS,
} from '../e2e/scenes/variants';
import { getLaunchOptions } from '../e2e/support/browser';
import { Preview } from '../e2e/support/Preview';
import { ensurePreview } from './screenshots/ensurePreview';

const USAGE = `Usage: npm run screenshots -- --output <directory> [--filter <text>]... [--scale <1-3>]
  --filter  Captures only the scenes whose name contains the text, such as "detail" or "-empty".
  --scale   Pixels per dp. The default is 2.`;

const MAX_PAGE_COUNT = 4;
const MAIN_VARIANTS = [
  ...PORTRAIT_VARIANTS,
  ...TWO_PANE_VARIANTS,
  DARK_VARIANT,
  LARGE_TEXT_VARIANT,
];

interface Options {
  outputDirectory: string;
  deviceScaleFactor: number;
  scenes: Scene[];
}

function parseOptions(): Options {
  const { output, filter, scale } = parseArgs({
    options: {
      output: { type: 'string' },
      filter: { type: 'string', multiple: true, default: [''] },
      scale: { type: 'string', default: '2' },
    },
  }).values;
  const deviceScaleFactor = Number(scale);
  if (!output || !(deviceScaleFactor >= 1 && deviceScaleFactor <= 3)) {
    throw new Error(USAGE);
  }
  const scenes = SCENES.filter(({ name }) => filter.some((text) => name.includes(text)));
  if (scenes.length === 0) {
    throw new Error(`--filter matches none of: ${SCENES.map(({ name }) => name).join(', ')}`);
  }
  return { outputDirectory: output, deviceScaleFactor, scenes };
}

async function captureScene(browser: Browser, scene: Scene, options: Options): Promise<void> {
  const { outputDirectory, deviceScaleFactor } = options;
  const page = await browser.newPage({
    deviceScaleFactor,
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
  });
  try {
    const preview = await Preview.attach(page);
    await openScene(preview, scene);
    for (const variant of scene.isMain ? MAIN_VARIANTS : PORTRAIT_VARIANTS) {
      await applyVariant(preview, variant);
      await preview.waitForImages();
      if (scene.isScrolledToText) {
        await findText(page, scene.expectedText).scrollIntoViewIfNeeded();
      }
      await page.screenshot({ path: join(outputDirectory, `${scene.name}-${variant.name}.png`) });
    }
    if (preview.problems.length > 0) {
      throw new Error(preview.problems.join('\n'));
    }
  } finally {
    await page.close();
  }
}

/** A scene that fails is reported, and does not stop the others. */
async function captureScenes(options: Options): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const limit = pLimit(Math.min(availableParallelism(), MAX_PAGE_COUNT));
  await limit.map(options.scenes, (scene) =>
    captureScene(browser, scene, options).then(
      () => console.log(`Captured ${scene.name}`),
      (error: Error) => reportFailure(`${scene.name} failed: ${error.message}`),
    ),
  );
  await browser.close();
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const options = parseOptions();
  const stopPreview = await ensurePreview();
  await captureScenes(options).finally(stopPreview);
}

main().catch((error: Error) => reportFailure(error.message));
