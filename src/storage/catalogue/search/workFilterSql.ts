import { buildCenturyMask, buildThemeMask } from '../../../domain/search/filterMasks';
import type { SearchTerm } from '../../../domain/search/searchTerms';
import type { WorkQuery } from '../../../domain/search/workQuery';
import type { SqlValue } from '../../../services/sqlite';
import { buildPlaceIdsQuery } from '../places/placeIdSql';
import { buildMatchExpression } from './matchExpression';
import type { SqlFragment } from './sqlFragment';

/** Conditions on a row of `works`, each with one parameter. */
export const WORK_CONDITIONS = {
  kind: 'works.kind = ?',
  artist: 'works.position IN (SELECT work_position FROM work_artists WHERE artist_id = ?)',
  century: 'works.century_mask & ?',
  decade: '? BETWEEN works.first_year / 10 * 10 AND works.last_year',
  canton: 'works.canton = ?',
  country: 'works.country = ?',
  journey: 'works.journey = ?',
  colour: 'works.colour = ?',
  theme: 'works.theme_mask & ?',
  place: `works.place_id IN (${buildPlaceIdsQuery('(SELECT ? AS value)')})`,
  holder: '? IN (works.institution_id, works.source)',
  holderPlace: `works.institution_id IN (SELECT id FROM institutions
    WHERE institutions.place_id IN (${buildPlaceIdsQuery('(SELECT ? AS value)')}))`,
};

/** Returns the FROM and WHERE clauses that select the works matching `terms` and the filters. */
export function buildWorkFilterSql(
  terms: readonly SearchTerm[],
  { kind, filters }: Omit<WorkQuery, 'text'>,
  matchExpression = buildMatchExpression(terms),
): SqlFragment {
  const conditions: string[] = [];
  const parameters: SqlValue[] = [];
  function addCondition(condition: string, parameter: SqlValue): void {
    conditions.push(condition);
    parameters.push(parameter);
  }

  if (terms.length > 0) addCondition('work_search MATCH ?', matchExpression);
  if (kind) addCondition(WORK_CONDITIONS.kind, kind);
  if (filters.artistId) addCondition(WORK_CONDITIONS.artist, filters.artistId);
  if (filters.century) addCondition(WORK_CONDITIONS.century, buildCenturyMask([filters.century]));
  if (filters.canton) addCondition(WORK_CONDITIONS.canton, filters.canton);
  if (filters.decade) addCondition(WORK_CONDITIONS.decade, filters.decade);
  if (filters.country) addCondition(WORK_CONDITIONS.country, filters.country);
  if (filters.journey) addCondition(WORK_CONDITIONS.journey, filters.journey);
  if (filters.placeId) addCondition(WORK_CONDITIONS.place, filters.placeId);
  if (filters.colour) addCondition(WORK_CONDITIONS.colour, filters.colour);
  if (filters.theme) addCondition(WORK_CONDITIONS.theme, buildThemeMask([filters.theme]));
  if (filters.holderId) addCondition(WORK_CONDITIONS.holder, filters.holderId);
  if (filters.holderPlaceId) addCondition(WORK_CONDITIONS.holderPlace, filters.holderPlaceId);

  // CROSS JOIN and the unary plus keep SQLite from repeating the full-text query for each work.
  const tables =
    terms.length > 0
      ? 'work_search CROSS JOIN works ON works.position = +work_search.rowid'
      : 'works';
  return { sql: `FROM ${tables} WHERE ${conditions.join(' AND ') || 'TRUE'}`, parameters };
}
