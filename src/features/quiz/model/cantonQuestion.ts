import type { CantonCode } from '../../../domain/catalogue/canton';
import type { WorkDetail } from '../../../domain/catalogue/work';
import { DISTRACTOR_COUNT, type Question } from './question';
import { shuffleItems, shuffleOptions, type RandomFunction } from './random';

const ADJACENT_CANTONS: Record<CantonCode, CantonCode[]> = {
  AG: ['BE', 'BL', 'LU', 'SO', 'ZG', 'ZH'],
  AI: ['AR', 'SG'],
  AR: ['AI', 'SG'],
  BE: ['AG', 'FR', 'JU', 'LU', 'NE', 'NW', 'OW', 'SO', 'UR', 'VD', 'VS'],
  BL: ['AG', 'BS', 'JU', 'SO'],
  BS: ['BL'],
  FR: ['BE', 'NE', 'VD'],
  GE: ['VD'],
  GL: ['GR', 'SG', 'SZ', 'UR'],
  GR: ['GL', 'SG', 'TI', 'UR'],
  JU: ['BE', 'BL', 'NE', 'SO'],
  LU: ['AG', 'BE', 'NW', 'OW', 'SZ', 'ZG'],
  NE: ['BE', 'FR', 'JU', 'VD'],
  NW: ['BE', 'LU', 'OW', 'SZ', 'UR'],
  OW: ['BE', 'LU', 'NW', 'UR'],
  SG: ['AI', 'AR', 'GL', 'GR', 'SZ', 'TG', 'ZH'],
  SH: ['TG', 'ZH'],
  SO: ['AG', 'BE', 'BL', 'JU'],
  SZ: ['GL', 'LU', 'NW', 'SG', 'UR', 'ZG', 'ZH'],
  TG: ['SG', 'SH', 'ZH'],
  TI: ['GR', 'UR', 'VS'],
  UR: ['BE', 'GL', 'GR', 'NW', 'OW', 'SZ', 'TI', 'VS'],
  VD: ['BE', 'FR', 'GE', 'NE', 'VS'],
  VS: ['BE', 'TI', 'UR', 'VD'],
  ZG: ['AG', 'LU', 'SZ', 'ZH'],
  ZH: ['AG', 'SG', 'SH', 'SZ', 'TG', 'ZG'],
};

/**
 * Returns the cantons that are two borders away. An adjacent canton could be a second correct
 * answer, because a view often spans a lake or a border.
 */
function listDistractorCantons(canton: CantonCode): CantonCode[] {
  const adjacentCantons = ADJACENT_CANTONS[canton];
  const nearbyCantons = new Set(adjacentCantons.flatMap((code) => ADJACENT_CANTONS[code]));
  return [...nearbyCantons].filter((code) => code !== canton && !adjacentCantons.includes(code));
}

/** Returns null when `work` has no canton. */
export function buildCantonQuestion(
  work: WorkDetail,
  random: RandomFunction,
): Question<'canton', CantonCode> | null {
  if (work.canton === null) return null;
  const candidates = shuffleItems(listDistractorCantons(work.canton), random);
  const distractors = candidates.slice(0, DISTRACTOR_COUNT);
  return { type: 'canton', work, ...shuffleOptions(work.canton, distractors, random) };
}
