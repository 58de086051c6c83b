import { qualifyGenericName } from './genericName';

// KGS has no name field. Its description is either a building with a list of annexes ("Schloss mit
// Park") or a toponym with a list of finds ("Testberg, römischer Gutshof / Gräberfeld").

/** Matches up to two levels of parentheses. */
const PARENTHESES = /\s*\((?:[^()]|\([^()]*\))*\)/g;
/** A toponym, then finds that start with a period or, in French and Italian, a lower-case noun. */
const SITE_DESCRIPTION = /^([^,]+), ((?:[a-zé]|Fundstelle |Teil ).+)$/;
/** A list of annexes that starts before or at the first comma. */
const BUILDING_DESCRIPTION = /^[^,]+(?::|,? (?:mit|avec|con|puis)) /;
const ALTERNATIVE_SEPARATOR = / [/&-] |, /;
const ANNEX_SEPARATOR =
  /[,:] | [/&-] | (?:mit|avec|con|cun|puis) | (?:et|und) (?:arsenal|dépendances|fontaine|park|ses|umgebung)\b/i;

/** Each rule matches a site's finds; the first match gives the name. */
const SITE_NAME_RULES: [finds: RegExp, formatName: (toponym: string) => string][] = [
  [/UNESCO.+Pfahlbauten/, (toponym) => `Pfahlbauten ${toponym}`],
  [/UNESCO.+palafittiques/, (toponym) => `Site palafittique ${toponym}`],
  [/[Bb]urgruine\b/, (toponym) => `Burgruine ${toponym}`],
  [/^Teil der spätrömischen Rheinbefestigung/, (toponym) => `Römische Rheinbefestigung ${toponym}`],
];

function getTextBefore(text: string, separator: RegExp): string {
  const index = text.search(separator);
  return index === -1 ? text : text.slice(0, index);
}

/** The inventory writes Roman names in capitals: "AUGUSTA RAURICA". */
function capitalizeLatinName(toponym: string): string {
  if (!/^[A-Z ]+$/.test(toponym)) return toponym;
  return toponym.replace(/\B[A-Z]/g, (letter) => letter.toLowerCase());
}

function buildSiteName(toponyms: string, finds: string): string {
  const toponym = capitalizeLatinName(getTextBefore(toponyms, ALTERNATIVE_SEPARATOR));
  for (const [pattern, formatName] of SITE_NAME_RULES) {
    if (pattern.test(finds)) return formatName(toponym);
  }
  // Of several periods ("neolithische-römische Siedlung"), the name keeps one.
  const findsOfOnePeriod = finds
    .replace(/\S+-(?:,| und| ?&) /g, '')
    .replace(/(che[rs]?)(?:(?:-|, | [/&-] | und )\S+che[rs]?)+/g, '$1');
  return `${toponym}, ${getTextBefore(findsOfOnePeriod, ANNEX_SEPARATOR)}`;
}

function buildBuildingName(rawDescription: string, municipality: string): string {
  const name = getTextBefore(rawDescription, ANNEX_SEPARATOR).replace(/^Sogenannte[rs]? /, '');
  return qualifyGenericName(name, municipality);
}

/** Shortens `rawDescription` to a name that identifies the object in a list. */
export function buildKgsName(rawDescription: string, municipality: string): string {
  const mainDescription = rawDescription.replace(PARENTHESES, '').trim() || rawDescription;
  const [, toponyms, finds] = SITE_DESCRIPTION.exec(mainDescription) ?? [];
  if (toponyms && finds && !BUILDING_DESCRIPTION.test(mainDescription))
    return buildSiteName(toponyms, finds);
  return buildBuildingName(mainDescription, municipality);
}
