import { expect, test, type Page } from '@playwright/test';

import { dragRow } from './dragRow';
import { getButton } from './getButton';

const EXHIBITION_TITLE = 'Alpine views';
const WORK_COUNT = 3;

async function openLibrarySection(page: Page, name: string) {
  await page.goto('/library');
  await getButton(page, name).click();
}

/** Creates an exhibition of the first works in the picker, and opens it. */
async function createExhibition(page: Page) {
  await openLibrarySection(page, 'Exhibitions, 0');
  await getButton(page, 'New exhibition').click();
  await page.getByLabel('Exhibition title').fill(EXHIBITION_TITLE);
  await getButton(page, 'Save').click();
  await getButton(page, EXHIBITION_TITLE).click();
  await getButton(page, 'Add works').click();
  for (let workIndex = 0; workIndex < WORK_COUNT; workIndex += 1) {
    await page.getByRole('checkbox').nth(workIndex).click();
  }
  await getButton(page, 'Close').click();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
}

async function readHandleLabels(page: Page) {
  const handles = getButton(page, /^Reorder: /);
  await expect(handles).toHaveCount(WORK_COUNT);
  return handles.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
}

test('a dragged exhibition order persists after a reload', async ({ page }) => {
  await createExhibition(page);
  const [first, second, third] = await readHandleLabels(page);
  const handles = getButton(page, /^Reorder: /);

  await dragRow(page, handles.last(), handles.first());
  await expect(handles.first()).toHaveAccessibleName(third);
  // The list is optimistic. The preview shows the stored order, so it confirms the write.
  await getButton(page, 'Preview').click();
  await getButton(page, 'Next page').click();
  await expect(page.getByRole('heading', { name: third.replace('Reorder: ', '') })).toBeVisible();
  await page.goBack();
  await page.reload();

  expect(await readHandleLabels(page)).toEqual([third, first, second]);
});

test('scrolling the exhibition preview sideways changes the page', async ({ page }) => {
  await createExhibition(page);
  await getButton(page, 'Preview').click();

  await page.getByText('A personal exhibition').hover();
  await page.mouse.wheel(page.viewportSize().width, 0);

  await expect(page.getByText('Page 2 of 4')).toBeVisible();
});

test('journal text survives a reload without a save button', async ({ page }) => {
  await openLibrarySection(page, 'Journal, 0');
  await getButton(page, 'Write a journal entry').click();

  await page.getByLabel('Your notes').fill('Mist on the lake.');
  await expect(getButton(page, 'Delete entry')).toBeVisible();
  await page.reload();

  await expect(page.getByLabel('Your notes')).toHaveValue('Mist on the lake.');
});
