import { expect, test } from '@playwright/test';

const CHILLON_WORK_ID = 'nb-480240';

test('shows the result of a quiz whose buttons are double-tapped', async ({ page }) => {
  await page.goto('/quiz');

  for (let questionIndex = 0; questionIndex < 10; questionIndex++) {
    await page.getByTestId('answer-option').first().click();
    await expect(page.getByText(/^(Correct|Not quite)/)).toBeInViewport();
    await page.getByRole('button', { name: /^(Next question|Show result)$/ }).dblclick();
  }

  await expect(page.getByText(/^Best score: \d+ of 10$/)).toBeVisible();
});

test('shows the bundled image in Look closely without a connection', async ({ page }) => {
  await page.goto(`/work/${CHILLON_WORK_ID}/look-closely`);

  // The remote image has failed by then.
  await expect(page.getByText(/^2[0-7] seconds$/)).toBeVisible();

  await expect(
    page.locator(`img[src*="${CHILLON_WORK_ID}-display"]:visible`).first(),
  ).toBeVisible();
});
