import { expect, test } from '@playwright/test';

test('reaches the left edge of a zoomed image with the buttons alone', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/work/nb-477290/zoom');
  const image = page.getByRole('img', { name: /snow peaks/ });
  const readImageOffset = async () => Math.round(Math.abs((await image.boundingBox()).x));
  await expect(image).toBeVisible();
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await expect.poll(readImageOffset).toBe(page.viewportSize().width / 2);

  await page.getByRole('button', { name: 'Pan left' }).click();
  await page.getByRole('button', { name: 'Pan left' }).click();

  await expect.poll(readImageOffset).toBe(0);
});

test('offers the pan buttons after a double tap', async ({ page }) => {
  await page.goto('/work/nb-477290/zoom');

  await page.getByRole('img', { name: /snow peaks/ }).dblclick();

  await expect(page.getByRole('button', { name: 'Pan left' })).toBeVisible();
});
