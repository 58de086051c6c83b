import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { createFakeServices } from '../../test/fakes/createFakeServices';
import { renderApp } from '../../test/renderApp';

Object.assign(initialWindowMetrics.insets, { top: 59, bottom: 34, left: 47 });

/** Returns the sum of the style property `name` over `element` and its host ancestors. */
function sumAncestorStyles(element, name) {
  if (!element) return 0;
  const style = typeof element.type === 'string' ? StyleSheet.flatten(element.props.style) : null;
  return (style?.[name] ?? 0) + sumAncestorStyles(element.parent, name);
}

it.each([
  ['settings', 'Settings', 'paddingTop', 59 + 16],
  ['settings', 'Settings', 'paddingLeft', 47],
  ['not-found', 'No longer available', 'paddingBottom', 34],
])('applies the safe area of %s once (%s, %s)', async (link, name, property, expectedPadding) => {
  await renderApp({ link });

  expect(sumAncestorStyles(screen.getByRole('heading', { name }), property)).toBe(expectedPadding);
});

it('applies the bottom inset to the tab bar once', async () => {
  await renderApp();

  expect(sumAncestorStyles(screen.getByLabelText('Explore'), 'paddingBottom')).toBe(34);
});

it('confines a render error to its screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const servicesWithoutDailyWorks = createFakeServices({ works: [] });

  await renderApp({ services: servicesWithoutDailyWorks });

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Explore')).toBeOnTheScreen();
});

it('logs a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);

  const { logError } = await renderApp({ services: createFakeServices({ works: [] }) });

  expect(logError).toHaveBeenCalledWith('renderScreen', expect.any(Error));
});
