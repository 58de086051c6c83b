import { expect, test } from '@playwright/test';

test.beforeEach(async ({ page }) => {
  // Without browser voices the preview uses its silent timer, whatever the machine has installed.
  await page.addInitScript(() => {
    speechSynthesis.getVoices = () => [];
  });
  await page.goto('/today');
  await page.getByRole('button', { name: 'Listen' }).click();
  await expect(page.getByRole('button', { name: 'Pause', exact: true })).toBeVisible();
});

test('advances through the guide while offline', async ({ context, page }) => {
  await context.setOffline(true);

  await expect(page.getByText(/^Sentence 3 of/)).toBeVisible({ timeout: 30_000 });
});

test('scrolls the highlighted sentence into view', async ({ page }) => {
  await page.getByRole('button', { name: 'Pause', exact: true }).click();

  await page.getByRole('button', { name: 'Forward 15 seconds' }).click({ clickCount: 3 });

  await expect(page.locator('button[aria-selected=true]:visible')).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByText('You are looking at a work')).not.toBeInViewport();
});

test('plays from a pressed sentence to the end', async ({ page }) => {
  await page.getByRole('button', { name: 'Finally, spend a moment' }).click();

  await expect(page.getByRole('button', { name: 'Play again' })).toBeVisible({ timeout: 30_000 });
});

test('keeps the current sentence in view after a rotation', async ({ page }) => {
  await page.getByRole('button', { name: 'The original is kept' }).click();
  await page.getByRole('button', { name: 'Pause', exact: true }).click();

  await page.setViewportSize({ width: 740, height: 360 });

  await expect(page.getByText('The original is kept')).toBeInViewport({ ratio: 0.99 });
});

test('continues on the zoom screen, and reopens from the bar', async ({ page }) => {
  await page.getByRole('button', { name: 'Enlarge the picture' }).click();
  await expect(page.getByRole('button', { name: 'Audio guide: Pause' })).toBeVisible();

  await page.getByRole('button', { name: 'Open the audio guide' }).click();

  await expect(page.getByRole('button', { name: 'Pause', exact: true })).toBeVisible();
});

test('lays the bar out below the zoom controls', async ({ page }) => {
  await page.getByRole('button', { name: 'Enlarge the picture' }).click();

  const control = await page.getByRole('button', { name: 'Zoom in' }).boundingBox();
  const bar = await page.getByRole('button', { name: 'Open the audio guide' }).boundingBox();

  expect(control.y + control.height).toBeLessThanOrEqual(bar.y);
});

test('lays the bar out above the tabs', async ({ page }) => {
  await page.goBack();

  const tab = await page.getByRole('tab', { name: 'Library' }).boundingBox();
  const bar = await page.getByRole('button', { name: 'Open the audio guide' }).boundingBox();

  expect(bar.y + bar.height).toBeLessThanOrEqual(tab.y);
});

test('removes the bar on Close', async ({ page }) => {
  await page.goBack();

  await page.getByRole('button', { name: 'Close the audio guide' }).click();

  await expect(page.getByRole('button', { name: 'Open the audio guide' })).toBeHidden();
});
