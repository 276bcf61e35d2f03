import type { Page } from '@playwright/test';

import type { Conditions } from '../../dev/shared/conditions';
import { type DisplayName, DISPLAYS } from '../../dev/shared/displays';
import { getAppUrl, type SampleSetName } from '../../dev/shared/previewProtocol';
import { PREVIEW_URL } from './browser';

/** Covers Metro's first build of the bundle. */
const LAUNCH_TIMEOUT_MS = 170_000;

/** Longer than the app takes to look up a stored image. */
const IMAGE_SETTLE_MS = 700;

export interface OpenOptions {
  display?: DisplayName;
  /** Without it the device keeps its data, which is none in a new browser context. */
  samples?: SampleSetName | 'empty';
  conditions?: Partial<Conditions>;
  colorScheme?: 'light' | 'dark';
}

/** Drives the simulated device around the app. Locators on `page` drive the app itself. */
export class Preview {
  /** Console errors and warnings, uncaught exceptions, and requests that leave the preview server. */
  readonly problems: string[] = [];

  private constructor(readonly page: Page) {}

  static async attach(page: Page): Promise<Preview> {
    const preview = new Preview(page);
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) {
        preview.problems.push(`console.${message.type()}: ${message.text()}`);
      }
    });
    page.on('pageerror', (error) => preview.problems.push(`Uncaught: ${error.stack}`));
    page.on('request', (request) => {
      if (request.url().startsWith('http') && !request.url().startsWith(PREVIEW_URL)) {
        preview.problems.push(`External request: ${request.url()}`);
      }
    });
    // Metro's sockets stay unconnected, so that a source edit cannot reload a running test.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});
    // Compressing the bundle for each launch takes longer than sending it over loopback.
    await page.setExtraHTTPHeaders({ 'Accept-Encoding': 'identity' });
    return preview;
  }

  /** Launches the app alone in a window of the display's size. */
  async open({ display = 'phone', samples, conditions, colorScheme = 'light' }: OpenOptions = {}) {
    await this.resizeWindow(display);
    await this.page.emulateMedia({ colorScheme });
    const url = PREVIEW_URL + getAppUrl({ display, conditions, data: samples });
    await this.launch(() => this.page.goto(url, { timeout: LAUNCH_TIMEOUT_MS }));
  }

  /** Restarts the app with its data and conditions. */
  async relaunch() {
    await this.launch(() => this.page.reload({ timeout: LAUNCH_TIMEOUT_MS }));
  }

  async setDisplay(display: DisplayName) {
    await this.resizeWindow(display);
    await this.page.evaluate((name) => window.scuffproofPreview?.setDisplay(name), display);
  }

  async setColorScheme(colorScheme: 'light' | 'dark') {
    await this.page.emulateMedia({ colorScheme });
  }

  async setConditions(changes: Partial<Conditions>) {
    await this.page.evaluate(
      (values) => window.scuffproofPreview?.updateConditions(values),
      changes,
    );
  }

  async approvePendingPurchases() {
    await this.page.evaluate(() => window.scuffproofPreview?.approvePendingPurchases());
  }

  /** What the app has passed to the share sheet. The files themselves arrive as downloads. */
  getShares() {
    return this.page.evaluate(() => window.scuffproofPreview?.getShares());
  }

  /** Runs `openPicker` and answers the file chooser that it opens with `path`. */
  async chooseFile(path: string, openPicker: () => Promise<void>) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await chooser.setFiles(path);
  }

  /** Waits until every image in the window is decoded and no other has appeared for a moment. */
  async waitForImages() {
    let previousSources: string | undefined;
    let sources = await this.decodeVisibleImages();
    while (sources !== previousSources) {
      await this.page.waitForTimeout(IMAGE_SETTLE_MS);
      previousSources = sources;
      sources = await this.decodeVisibleImages();
    }
  }

  private decodeVisibleImages() {
    return this.page.evaluate(async () => {
      const images = [...document.images].filter((image) => {
        const { top, right, bottom, left } = image.getBoundingClientRect();
        return bottom > 0 && right > 0 && top < window.innerHeight && left < window.innerWidth;
      });
      await Promise.allSettled(images.map((image) => image.decode()));
      return images.map((image) => image.src).join();
    });
  }

  private async resizeWindow(display: DisplayName) {
    const { width, height } = DISPLAYS[display];
    await this.page.setViewportSize({ width, height });
  }

  private async launch(navigate: () => Promise<unknown>) {
    const [bundle] = await Promise.all([
      this.page.waitForResponse(/\.bundle\?/, { timeout: LAUNCH_TIMEOUT_MS }),
      navigate(),
    ]);
    if (!bundle.ok()) {
      const { message } = await (await this.page.request.get(bundle.url())).json();
      throw new Error(`The bundle failed to build: ${message}`);
    }
    // A module that throws while the bundle is evaluated leaves the page empty.
    const exception = this.problems.find((problem) => problem.startsWith('Uncaught'));
    if (exception && (await this.page.locator('#root > *').count()) === 0) {
      throw new Error(exception);
    }
    await this.page.waitForFunction(
      () => window.scuffproofPreview ?? document.querySelector('#preview-error'),
      null,
      { timeout: LAUNCH_TIMEOUT_MS },
    );
    const [errorText] = await this.page.locator('#preview-error').allTextContents();
    if (errorText) {
      throw new Error(`The preview failed to start: ${errorText}`);
    }
  }
}
