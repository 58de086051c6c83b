export const COLOUR_IDS = [
  'red',
  'orange',
  'yellow',
  'olive',
  'green',
  'turquoise',
  'blue',
  'pink',
  'brown',
  'cream',
  'grey',
  'blackAndWhite',
] as const;

/** One of the 12 swatches of the colour filter. */
export type ColourId = (typeof COLOUR_IDS)[number];
