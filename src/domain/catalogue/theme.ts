export const THEME_IDS = [
  'lakes',
  'mountains',
  'glaciers',
  'waterfalls',
  'rivers',
  'gorges',
  'deserts',
  'castles',
  'churches',
  'monasteries',
  'ruins',
  'bridges',
  'towns',
  'inns',
  'ruralLife',
  'streetLife',
  'costume',
  'portraits',
  'labour',
  'animals',
  'boats',
  'travel',
  'history',
] as const;

/** A subject of a work. `content/themes.json` has the rules that assign it. */
export type ThemeId = (typeof THEME_IDS)[number];
