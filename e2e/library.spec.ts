import { expect, test, type Locator, type Page } from '@playwright/test';

const EXHIBITION_TITLE = 'Alpine views';
const WORK_COUNT = 3;
const DRAG_STEP_COUNT = 20;

function getControl(page: Page, name: string | RegExp, role: 'button' | 'checkbox' = 'button') {
  return page.getByRole(role, { name }).filter({ visible: true });
}

async function openLibrarySection(page: Page, name: string) {
  await page.goto('/library');
  await getControl(page, name).click();
}

/** Creates an exhibition of the works of the previous days, and opens it. */
async function createExhibition(page: Page) {
  for (let workIndex = 0; workIndex < WORK_COUNT; workIndex += 1) {
    await page.goto('/today');
    await getControl(page, /, \d{1,2} \w+$/)
      .nth(workIndex)
      .click();
    await getControl(page, 'Add to collection or exhibition').click();
    if (workIndex === 0) {
      await getControl(page, 'New exhibition').click();
      await page.getByLabel('Exhibition title').fill(EXHIBITION_TITLE);
      await getControl(page, 'Create and add').click();
    } else {
      await getControl(page, EXHIBITION_TITLE, 'checkbox').click();
    }
    await expect(getControl(page, EXHIBITION_TITLE, 'checkbox')).toBeChecked();
  }
  await openLibrarySection(page, 'Exhibitions, 1');
  await getControl(page, EXHIBITION_TITLE).click();
}

async function readHandleLabels(page: Page) {
  const handles = getControl(page, /^Reorder: /);
  await expect(handles).toHaveCount(WORK_COUNT);
  return handles.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
}

async function dragVertically(page: Page, source: Locator, target: Locator) {
  await source.hover();
  const { x, y, width, height } = await source.boundingBox();
  const distance = (await target.boundingBox()).y - y;
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + distance, { steps: DRAG_STEP_COUNT });
  await page.mouse.up();
}

test('a dragged exhibition order persists after a reload', async ({ page }) => {
  await createExhibition(page);
  const [first, second, third] = await readHandleLabels(page);
  const handles = getControl(page, /^Reorder: /);

  await dragVertically(page, handles.last(), handles.first());
  await expect(handles.first()).toHaveAccessibleName(third);
  // The list is optimistic. The preview shows the stored order, so it confirms the write.
  await getControl(page, 'Preview').click();
  await getControl(page, 'Next page').click();
  await expect(page.getByRole('heading', { name: third.replace('Reorder: ', '') })).toBeVisible();
  await page.goBack();
  await page.reload();

  expect(await readHandleLabels(page)).toEqual([third, first, second]);
});

test('scrolling the exhibition preview sideways changes the page', async ({ page }) => {
  await createExhibition(page);
  await getControl(page, 'Preview').click();

  await page.getByText('A personal exhibition').hover();
  await page.mouse.wheel(page.viewportSize().width, 0);

  await expect(page.getByText('Page 2 of 4')).toBeVisible();
});

test('journal text survives a reload without a save button', async ({ page }) => {
  await openLibrarySection(page, 'Journal, 0');
  await getControl(page, 'Write a journal entry').click();

  await page.getByLabel('Your notes').fill('Mist on the lake.');
  await expect(getControl(page, 'Delete entry')).toBeVisible();
  await page.reload();

  await expect(page.getByLabel('Your notes')).toHaveValue('Mist on the lake.');
});
