/** An optional adjective and a building type, without a proper name. */
const GENERIC_GERMAN_NAME =
  /^(?:(?:Alte|Ehemalige|Historische|Naturhistorische|Neue|Obere|Untere)[rs]? )?(?:Burg|Kunsthalle|Kunsthaus|Museum|(?:Bergwerk|Dorf|Feuerwehr|Heimat|Kunst|Natur|Orts|Pfahlbau|Regional|Schul|Stadt|Tal|Weinbau)museum|Schloss|Schlössli|Staatsarchiv|Stadtarchiv|Stiftsbezirk|Weiherschloss|Wohnturm|\S+(?:abtei|kloster|priorat))$/;
const GENERIC_FRENCH_NAME =
  /^(?:Abbaye|Château|Manoir|Prieuré|Tour|Couvent des Capucins|Musée(?: d['’]art et d['’]histoire| des Beaux-Arts| d['’]ethnographie| d['’]histoire(?: naturelle)?| [Rr]omain)?)$/;

function formatFrenchGenitive(municipality: string): string {
  if (municipality.startsWith('Le ')) return `du ${municipality.slice('Le '.length)}`;
  if (municipality.startsWith('Les ')) return `des ${municipality.slice('Les '.length)}`;
  return /^[AEÉIOUY]/.test(municipality) ? `d'${municipality}` : `de ${municipality}`;
}

/** Adds `town` to a `name` that many sites share: "Schloss" becomes "Schloss Thun". */
export function qualifyGenericName(name: string, town: string): string {
  if (GENERIC_GERMAN_NAME.test(name)) return `${name} ${town}`;
  if (GENERIC_FRENCH_NAME.test(name)) return `${name} ${formatFrenchGenitive(town)}`;
  return name;
}
