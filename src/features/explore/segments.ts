export const SEGMENTS = ['artwork', 'photo', 'artists'] as const;

export type Segment = (typeof SEGMENTS)[number];
