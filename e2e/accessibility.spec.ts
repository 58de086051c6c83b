import { expect, test, type Locator, type Page } from '@playwright/test';

import { layout } from '../src/ui/tokens';
import { getHeadings, visitEveryScreen } from './visitEveryScreen';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'radio',
  'searchbox',
  'slider',
  'switch',
  'tab',
  'textbox',
] as const;

/** The preview's substitute for the native back button. */
const BACK_LINK_SELECTOR = '[aria-label="Go back"]';

test.use({
  locale: 'de-CH',
  viewport: { width: 320, height: 568 },
  contextOptions: { reducedMotion: 'reduce' },
});

function getControls(page: Page, options?: { name: RegExp }): Locator {
  return CONTROL_ROLES.map((role) => page.getByRole(role, options))
    .reduce((first, second) => first.or(second))
    .and(page.locator(`:not(${BACK_LINK_SELECTOR})`));
}

function listUnnamedControls(page: Page) {
  return getControls(page, { name: /^\s*$/ }).evaluateAll((controls) =>
    controls.map((control) => control.outerHTML),
  );
}

function listSmallControls(page: Page) {
  return getControls(page).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map((control) => control.ariaLabel ?? control.textContent),
    layout.minTouchSize,
  );
}

/** Lists the texts and controls that overflow their box, or the window outside a scroll view. */
function listOverflowingElements(page: Page) {
  const texts = page.getByText(/\S/).filter({ visible: true });
  return texts.or(getControls(page)).evaluateAll((elements) => {
    function isInHorizontalScrollView(element: Element | null): boolean {
      if (!element) return false;
      const isScrollView = ['auto', 'scroll'].includes(getComputedStyle(element).overflowX);
      return isScrollView || isInHorizontalScrollView(element.parentElement);
    }

    function hasOverflow(element: Element): boolean {
      const { left, right } = element.getBoundingClientRect();
      const leavesWindow = Math.round(left) < 0 || Math.round(right) > window.innerWidth;
      if (leavesWindow && !isInHorizontalScrollView(element)) return true;
      return element.scrollWidth > element.clientWidth;
    }

    return elements.filter(hasOverflow).map((element) => element.ariaLabel ?? element.textContent);
  });
}

test('every screen is accessible at 320 pt in German', async ({ page }) => {
  await visitEveryScreen(page, async ({ path, hasHeading = true }) => {
    if (hasHeading) {
      await expect.soft(getHeadings(page).first(), `${path}: heading`).toBeVisible();
    }
    expect.soft(await listUnnamedControls(page), `${path}: controls without a name`).toEqual([]);
    expect.soft(await listSmallControls(page), `${path}: targets under 48 pt`).toEqual([]);
    expect.soft(await listOverflowingElements(page), `${path}: horizontal overflow`).toEqual([]);
  });
});
