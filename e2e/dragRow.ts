import { expect, type Locator, type Page } from '@playwright/test';

const DRAG_STEP_COUNT = 20;

/** Drags `source` to the height of `target`. The list reacts to the mouse, not to emulated touch. */
export async function dragRow(page: Page, source: Locator, target: Locator) {
  await source.hover();
  const { x, y, width, height } = await source.boundingBox();
  const distance = (await target.boundingBox()).y - y;
  await page.mouse.down();
  // react-native-web delays `onPressIn`, which starts the drag. A dragged row is scaled up.
  await expect.poll(async () => (await source.boundingBox()).width).toBeGreaterThan(width);
  await page.mouse.move(x + width / 2, y + height / 2 + distance, { steps: DRAG_STEP_COUNT });
  await page.mouse.up();
}
