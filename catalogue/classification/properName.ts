import type { Place } from '../../src/domain/catalogue/place';

const LEADING_ADJECTIVE_PATTERN = /^(Ehemalige[sr]?|Altes|Neues|Ancien(ne)?) /;

// prettier-ignore
const BUILDING_TYPES = [
  '\\w*schloss', 'Burg', 'Burgruine', 'Festung', 'Landgut', 'Kartause', 'Kloster\\w*', 'Stift\\w*',
  'Abbatiale', 'Abbaye', 'Chartreuse', 'Château', 'Commanderie', 'Couvent', 'Hospice', 'Monastère',
  'Maison forte', 'Prieuré', 'Schlössli', 'Castello', 'Convento', 'Chastè',
];

/** Matches `Schloss `, `Château de la ` and `Burgruine und Kirche `. */
const BUILDING_TYPE_PATTERN = new RegExp(
  `^((${BUILDING_TYPES.join('|')}) )+((und|et) \\S+ )?(de la |de l'|d'|d[aeiu]s? )?`,
  'i',
);

const TRAILING_DETAIL_PATTERN = /(,| und | et | de | d').*/;

/** Returns the words by which a title refers to a place: `Chillon` for `Château de Chillon`. */
export function getProperName(place: Place): string {
  if (place.category === 'townscape') return place.name;
  return place.name
    .replace(LEADING_ADJECTIVE_PATTERN, '')
    .replace(BUILDING_TYPE_PATTERN, '')
    .replace(TRAILING_DETAIL_PATTERN, '')
    .replace(` ${place.municipality}`, '');
}
