import { expect, test, type Page } from '@playwright/test';

const CHILLON_NAME = 'Château de Chillon';

async function waitForIdleMap(page: Page) {
  const map = page.getByTestId('map').filter({ visible: true });
  await expect(map).toHaveAttribute('aria-busy', 'false');
  return map;
}

test('draws the map, its overlays and both tile sets without a MapLibre error', async ({
  page,
}) => {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    const isImageMissing = message.text().includes('could not be loaded');
    if (message.type() === 'error' || isImageMissing)
      errors.push(`${message.text()} ${message.location().url}`);
  });

  await page.goto('/map');
  await waitForIdleMap(page);
  await page.getByRole('button', { name: 'Dufour map' }).click();
  await waitForIdleMap(page);
  await page.goto('/tour/lake-geneva-to-chillon');
  await waitForIdleMap(page);

  expect(errors).toEqual([]);
});

test('opens a place from its pin', async ({ page }) => {
  await page.goto('/map');
  await page.getByRole('searchbox').fill(CHILLON_NAME);
  await expect(page.getByText('1 place', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Show map' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  const card = page.getByRole('button', { name: CHILLON_NAME });

  // The pin is at the centre of the map once the camera has arrived.
  await expect(async () => {
    await (await waitForIdleMap(page)).click();
    await expect(card).toBeVisible({ timeout: 1000 });
  }).toPass();
  await card.click();

  await expect(page.getByRole('heading', { name: CHILLON_NAME })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Pictured here' })).toBeVisible();
});

test('finds a museum while typing, and shows its hours and works', async ({ page }) => {
  await page.clock.setSystemTime(new Date('2027-01-09T10:00:00Z'));
  await page.goto('/map');

  await page.getByRole('searchbox').pressSequentially('kunsth');
  const firstResult = page.getByRole('button', { name: / · / }).first();
  await expect(firstResult).toContainText('Kunsthaus Zürich');
  await firstResult.click();

  await expect(page.getByText('Open today 10:00–18:00')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Website, kunsthaus.ch' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Play all' })).toBeVisible();
});

test('lists the art museums by town', async ({ page }) => {
  await page.goto('/map');

  await page.getByRole('button', { name: 'Art museum', exact: true }).click();
  await page.getByRole('button', { name: 'Show list' }).click();

  await expect(page.getByRole('heading', { name: 'Aarau' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Aargauer Kunsthaus/ })).toBeVisible();
});

test('keeps an active filter in view', async ({ page }) => {
  await page.goto('/map');
  const lastFilter = page.getByRole('button', { name: 'Archaeology', exact: true });

  await lastFilter.click();
  await page.getByRole('button', { name: 'Open today' }).click();

  await expect(lastFilter).toBeInViewport({ ratio: 0.99 });
});

test('lists the nearest place first', async ({ context, page }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 46.413, longitude: 6.928 });
  await page.goto('/map');

  await page.getByRole('button', { name: 'Near me' }).click();

  await expect(page.getByText(/places within 10 km/)).toBeVisible();
  await expect(page.getByRole('button', { name: / km$/ }).first()).toContainText(CHILLON_NAME);
});

test('offers the cantons when location is denied', async ({ page }) => {
  await page.goto('/map');

  await page.getByRole('button', { name: 'Near me' }).click();
  await expect(page.getByText(/not allowed to use your location/)).toBeVisible();
  await page.getByRole('button', { name: 'Ticino' }).click();

  await expect(page.getByRole('button', { name: / TI$/ }).first()).toBeVisible();
});

test('starts a tour as a day plan', async ({ page }) => {
  await page.goto('/map');

  await page.getByRole('button', { name: 'Tours' }).click();
  await page.getByRole('button', { name: /Chillon/ }).click();
  await page.getByRole('button', { name: 'Start as day plan' }).click();

  await expect(page.getByRole('button', { name: /calendar/ }).last()).toBeVisible();
  await expect(
    page.getByText(CHILLON_NAME, { exact: true }).filter({ visible: true }),
  ).toBeVisible();
});
