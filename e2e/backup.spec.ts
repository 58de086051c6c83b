import { expect, test, type Page } from '@playwright/test';

import { getButton } from './getButton';

const JOURNAL_TEXT = 'Nebel über dem See. 🗻';

async function writeJournalEntry(page: Page) {
  await page.goto('/library/journal');
  await getButton(page, 'Write a journal entry').click();
  await page.getByLabel('Your notes').fill(JOURNAL_TEXT);
  await getButton(page, 'Done').click();
  await expect(getButton(page, JOURNAL_TEXT)).toBeVisible();
}

/** Returns the path of the downloaded file. */
async function exportBackup(page: Page) {
  await page.goto('/settings/backup');
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Save to a folder').click();
  return (await downloadPromise).path();
}

async function importBackup(page: Page, filePath: string) {
  await page.goto('/settings/backup');
  const fileChooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a backup file').click();
  await (await fileChooserPromise).setFiles(filePath);
}

test('a backup transfers the library to another device', async ({ browser, page }) => {
  await writeJournalEntry(page);
  const filePath = await exportBackup(page);
  // This page has a browser context of its own, and so an empty library.
  const otherPage = await browser.newPage();

  await importBackup(otherPage, filePath);

  await expect(otherPage.getByText('Added: 1 journal entry.')).toBeVisible();
  await otherPage.goto('/library/journal');
  await expect(getButton(otherPage, JOURNAL_TEXT)).toBeVisible();
  await otherPage.close();
});
