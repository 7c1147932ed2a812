import path from 'node:path';

import { test, type Page } from '@playwright/test';

import { assertControlsAreNamed } from './accessibility';

const ANIMATION_SETTLE_MS = 900;
/** A file of the export that shares the app's origin and runs none of its code. */
const STATIC_FILE_URL = '/metadata.json';

/** Drives the browser preview through the global that dev/exposeToTests.ts defines. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly themeId?: string,
  ) {}

  /** Loads `url` with whatever storage holds, as a cold start does. */
  async launchApp(url = '/') {
    await this.page.goto(url);
    await this.waitForLaunch();
    if (this.themeId)
      await this.page.evaluate((theme) => formcue.useSettingsStore.saveState({ theme }), this.themeId);
  }

  /** Waits until the app has rendered, which follows a reload if the layout direction had to change. */
  async waitForLaunch() {
    await this.page.getByTestId('dev-panel-button').waitFor({ state: 'attached' });
    await this.page.addStyleTag({
      content: '[data-testid="dev-panel-button"] { display: none !important; }',
    });
  }

  /** Launches the app with onboarding finished, and waits for its tabs. */
  async openApp(url = '/') {
    await this.storeValue('onboarding', { isFinished: true, quizAnswers: null });
    await this.launchApp(url);
    await this.page.waitForFunction(() => formcue.navigationRef.isReady());
  }

  /** Closes the app and writes `data` to its storage, which is idb-keyval's default database. */
  async storeValue(key: string, data: object) {
    await this.page.goto(STATIC_FILE_URL);
    await this.page.evaluate(
      ([storageKey, text]) =>
        new Promise((resolve) => {
          const request = indexedDB.open('keyval-store');
          request.onupgradeneeded = () => request.result.createObjectStore('keyval');
          request.onsuccess = () => {
            const transaction = request.result.transaction('keyval', 'readwrite');
            transaction.objectStore('keyval').put(text, storageKey);
            transaction.oncomplete = () => resolve(request.result.close());
          };
        }),
      [key, JSON.stringify({ schemaVersion: 1, data })],
    );
  }

  async navigateTo(routeName: string, params?: object) {
    await this.page.evaluate(
      ([name, values]) => formcue.navigationRef.navigate(name, values),
      [routeName, params],
    );
  }

  async openDevPanel() {
    await this.page.getByTestId('dev-panel-button').dispatchEvent('click');
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  translateKey(key: string, options?: object): Promise<string> {
    return this.page.evaluate(([name, values]) => formcue.i18next.t(name, values), [key, options]);
  }

  /** Presses a button by its translation key, so that a scene runs in every language. */
  async pressButton(key: string, options?: object) {
    await this.getButton(await this.translateKey(key, options))
      .last()
      .click();
  }

  getSessions() {
    return this.page.evaluate(() => formcue.history.useHistoryStore.getState().sessions);
  }

  /** Also fails the scene if a visible control has no accessible name. */
  async saveScreenshot(name: string) {
    await this.page.waitForTimeout(ANIMATION_SETTLE_MS);
    await this.page.screenshot({
      path: path.join(process.env.SCREENSHOT_DIRECTORY, test.info().project.name, `${name}.png`),
    });
    await assertControlsAreNamed(this.page);
  }
}
