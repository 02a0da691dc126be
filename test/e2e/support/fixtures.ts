import {test as base, expect, type Page} from '@playwright/test';
import type {Environment} from '@foyer/server/settings';
import {createLocalImageReader} from '../../../dev/catalogue/localImages';
import {registerDevRoutes} from '../../../dev/server/devRoutes';
import {createLocalIntegrations} from '../../../dev/server/localIntegrations';
import {serveWebAppBuild} from '../../../dev/server/webApp';
import {startTestServer, type TestServer} from '../../support/testServer';

interface Fixtures {
  environment: Environment;
  /** A server of this test's own, over a copy of the sample catalogue. */
  server: TestServer;
  /** A page in a second browser context: another device. */
  secondPage: Page;
}

/** Provides `page` to the test, then fails the test if the page logged an error. */
async function providePage(page: Page, provide: (page: Page) => Promise<void>) {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    // Chromium logs every failed request, including those that a test causes deliberately.
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
      errors.push(message.text());
    }
  });
  await provide(page);
  expect(errors).toEqual([]);
}

export const test = base.extend<Fixtures>({
  environment: [{}, {option: true}],
  server: async ({environment}, provide) => {
    const server = await startTestServer({
      environment,
      templateUrl: process.env.TEMPLATE_DATABASE_URL,
      createIntegrations: standIns => ({
        ...createLocalIntegrations(standIns),
        readLocalImage: createLocalImageReader(),
      }),
      extendApp: async (app, standIns) => {
        registerDevRoutes(app, standIns);
        await serveWebAppBuild(app);
      },
    });
    await provide(server);
    await server.stop();
  },
  baseURL: ({server}, provide) => provide(server.url),
  page: ({page}, provide) => providePage(page, provide),
  secondPage: async ({browser, baseURL}, provide) => {
    const context = await browser.newContext({baseURL});
    await providePage(await context.newPage(), provide);
    await context.close();
  },
});

export {expect};
