import { expect, test, type Page } from '@playwright/test';

import { dragRow } from './dragRow';
import { getButton } from './getButton';

const CHILLON_PRINT_PATH = '/work/nb-480240';
const CHILLON_NAME = 'Château de Chillon';

function readCalendarEvents(page: Page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('previewCalendarEvents') ?? '[]'));
}

/** Goes from the print to the castle, and from there into a new plan on 15 May 2027. */
async function planChillonVisit(page: Page) {
  await page.goto(CHILLON_PRINT_PATH);
  await getButton(page, `Visit this place, ${CHILLON_NAME}`).click();
  await getButton(page, 'Add to day plan').click();
  await getButton(page, 'New day plan').click();
  await page.getByLabel('Date', { exact: true }).fill('2027-05-15');
  await expect(getButton(page, '15 May 2027')).toBeVisible();
}

async function exportPlan(page: Page, buttonLabel = 'Add selected to calendar') {
  await getButton(page, buttonLabel).click();
  await expect(page.getByText('saved in “Preview calendar”')).toBeVisible();
}

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a Chillon print leads to a calendar event in Zurich time', async ({ page }) => {
      await planChillonVisit(page);

      await exportPlan(page);

      await expect(page.getByLabel('09:00 to 10:30')).toBeVisible();
      expect(await readCalendarEvents(page)).toMatchObject([
        {
          title: CHILLON_NAME,
          startDate: '2027-05-15T07:00:00.000Z',
          endDate: '2027-05-15T08:30:00.000Z',
        },
      ]);
    });
  });
}

test('an export after a reload updates the existing event', async ({ page }) => {
  await planChillonVisit(page);
  await exportPlan(page);
  const [{ id }] = await readCalendarEvents(page);
  await page.reload();
  await page.getByLabel('Start time', { exact: true }).fill('14:00');

  await exportPlan(page, 'Update calendar');

  expect(await readCalendarEvents(page)).toMatchObject([
    { id, startDate: '2027-05-15T12:00:00.000Z' },
  ]);
});

test('a stop dragged to the top gets the first time slot', async ({ page }) => {
  await planChillonVisit(page);
  await getButton(page, 'Add a stop').click();
  await page.getByRole('searchbox').fill('Schloss Spiez');
  await getButton(page, /^Schloss Spiez,/).click();
  await expect(page.getByRole('searchbox')).toBeHidden();
  const handles = getButton(page, /^Reorder: /);
  await expect(handles).toHaveCount(2);

  await dragRow(page, handles.last(), handles.first());
  await expect(handles.first()).toHaveAccessibleName('Reorder: Schloss Spiez');
  await exportPlan(page);

  expect(await readCalendarEvents(page)).toMatchObject([
    { title: 'Schloss Spiez', startDate: '2027-05-15T07:00:00.000Z' },
    { title: CHILLON_NAME },
  ]);
});

test('a journey from a station and a lunch break set the times of the events', async ({ page }) => {
  await planChillonVisit(page);
  await getButton(page, 'Add the journey there').click();
  await page.getByRole('searchbox').fill('Bern');
  await getButton(page, /^Bern, Train$/).click();
  await expect(page.getByRole('searchbox')).toBeHidden();
  await getButton(page, `Journey to ${CHILLON_NAME}`).click();
  await page.getByLabel('Travel time in minutes').fill('110');
  await getButton(page, 'Close').click();
  await expect(page.getByLabel('10:50 to 12:20')).toBeVisible();
  await getButton(page, 'Add a break').click();
  await getButton(page, /^Save$/).click();

  await exportPlan(page, 'Add selected to calendar (2)');

  expect(await readCalendarEvents(page)).toMatchObject([
    { title: CHILLON_NAME, startDate: '2027-05-15T08:50:00.000Z' },
    { title: 'Lunch', startDate: '2027-05-15T10:20:00.000Z' },
  ]);
});
