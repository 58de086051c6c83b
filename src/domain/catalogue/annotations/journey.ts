/** Annemarie Schwarzenbach's journeys in chronological order, then her photographs at home. */
export const JOURNEY_IDS = [
  'spain',
  'france',
  'firstPersia',
  'secondPersia',
  'thirdPersia',
  'londonParis',
  'mallorca',
  'firstUsa',
  'moscow',
  'secondUsa',
  'austria',
  'prague',
  'afghanistan',
  'africa',
  'switzerland',
] as const;

export type JourneyId = (typeof JOURNEY_IDS)[number];
