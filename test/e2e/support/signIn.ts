import {expect, type Page} from '@playwright/test';
import {readSignInCode} from '../../support/signIn';
import type {TestServer} from '../../support/testServer';
import {getButton} from './actions';

/** Fills in the open sign-in screen with the code mailed to `email`, and waits until it closes. */
export async function completeSignIn(page: Page, server: TestServer, email: string) {
  await page.getByLabel('E-mail address').fill(email);
  await getButton(page, 'Send code').click();
  const codeInput = page.getByLabel('6-digit code');
  await expect(codeInput).toBeVisible();
  await codeInput.fill(readSignInCode(server, email));
  await codeInput.press('Enter');
  await expect(codeInput).toBeHidden();
}

/** Signs out from the open Profile screen. */
export async function signOut(page: Page) {
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
}
