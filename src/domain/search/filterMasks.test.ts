import { THEME_IDS } from '../catalogue/theme';
import { buildThemeMask } from './filterMasks';

it('has a bit of its own for every theme', () => {
  expect(buildThemeMask(THEME_IDS)).toBe(2 ** THEME_IDS.length - 1);
});
