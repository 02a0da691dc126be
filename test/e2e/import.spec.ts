import {readFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';
import {PLAIN_HEADER, readLibrary} from '../support/imports';
import {auditScreen, getButton, getVisibleText, openAsMember} from './support/actions';
import {expect, test} from './support/fixtures';

const FILE = [
  PLAIN_HEADER,
  'tt0133093,The Matrix,1999,4,03/02/2021,',
  'tt9900000001,Saltlight,,,,yes',
  ',The Godfather,1972,5,,',
];

let member;
test.beforeEach(async ({page, server}) => {
  member = await server.createMember();
  await openAsMember(page, member, '/import');
  await expect(getButton(page, 'Choose a file')).toBeVisible();
});

async function chooseFile(page: Page, lines: string[]) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (
    await chooser
  ).setFiles({name: 'films.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n'))});
}

test('a file imports as the user says it reads', async ({page}) => {
  await auditScreen(page, 'import');
  await chooseFile(page, FILE);
  await expect(getVisibleText(page, '03/02/2021')).toBeVisible();
  await auditScreen(page, 'import-question');
  await getButton(page, 'Day first').click();
  await page.getByRole('tab', {name: 'Out of 10'}).click();
  await expect(getVisibleText(page, '2 stars · 3 February 2021')).toBeVisible();
  await auditScreen(page, 'import-preview');
  await getButton(page, 'Import now').click();
  await expect(getVisibleText(page, 'Added to your library')).toBeVisible();
  await auditScreen(page, 'import-done');

  expect((await readLibrary(member)).diary).toEqual([['The Matrix (1999)', '2021-02-03', 2]]);
  await getButton(page, 'Open Library').click();
  await expect(getButton(page, /^Saltlight/)).toBeVisible();
});

test('unmatched rows can be saved with their reasons', async ({page}) => {
  await chooseFile(page, [PLAIN_HEADER, ',The Godfather,1972,5,,']);
  const download = page.waitForEvent('download');
  await getButton(page, 'Save unmatched rows').click();
  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toContain('The Godfather,1972,"Outside the library');
});

test('an unsupported file is named, and another can be chosen', async ({page}) => {
  await chooseFile(page, ['Title,Date', 'Saltlight,4/23/20']);
  await expect(getVisibleText(page, 'Netflix files can’t be imported yet')).toBeVisible();
  await getButton(page, 'Choose another file').click();
  await chooseFile(page, [PLAIN_HEADER, 'tt0133093,The Matrix,1999,4,,']);
  await expect(getButton(page, 'Import now')).toBeEnabled();
});

test('the preview counts the notes that no viewing can hold', async ({page}) => {
  await chooseFile(page, ['imdbID,Rating,Note', 'tt0083866,4,Loved it']);
  await expect(getVisibleText(page, 'Not imported: 1 note without its own viewing')).toBeVisible();
});
