import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Locator, type Page} from '@playwright/test';
import {TOKEN_STORAGE_KEY} from '../../../dev/browser/tokenStore';
import {VIEWPORTS} from './viewports';

const LONG_PRESS_DURATION_MS = 1200;
const API_URL_PATTERN = '**/api/**';

/** Locates text on the visible screens only; covered screens stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({visible: true}).first();
}

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', {name}).first();
}

export function getCheckbox(page: Page, name: string) {
  return page.getByRole('checkbox', {name, exact: true});
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', {name, exact: true}).click();
}

export function longPress(locator: Locator) {
  return locator.click({delay: LONG_PRESS_DURATION_MS});
}

/** Opens `path` with the session of a member from server.createMember. */
export async function openAsMember(page: Page, member: {token: string}, path: string) {
  await page.goto('/api/v1/health');
  await page.evaluate(
    ([key, token]) => localStorage.setItem(key, token),
    [TOKEN_STORAGE_KEY, member.token],
  );
  await page.goto(path);
}

/** Makes the API unreachable. The app itself still loads, as an installed app does. */
export function disconnectServer(page: Page) {
  return page.route(API_URL_PATTERN, route => route.abort());
}

export function reconnectServer(page: Page) {
  return page.unroute(API_URL_PATTERN);
}

async function saveScreenshots(page: Page, directory: string, name: string) {
  const originalSize = page.viewportSize();
  for (const device of ['tablet', 'phone']) {
    await page.setViewportSize(VIEWPORTS[device]);
    await page.waitForTimeout(700);
    await page.screenshot({path: `${directory}/${name}.${device}.png`});
  }
  await page.setViewportSize(originalSize);
}

/**
 * Asserts that axe finds no serious or critical violation. When SCREENSHOT_DIR is set, it also
 * saves the screen there as `name`, at phone and tablet size.
 */
export async function auditScreen(page: Page, name: string) {
  if (process.env.SCREENSHOT_DIR) {
    await saveScreenshots(page, process.env.SCREENSHOT_DIR, name);
  }
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  const seriousViolations = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 240)} ${nodes[0].failureSummary}`);
  expect(seriousViolations).toEqual([]);
}
