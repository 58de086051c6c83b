import { strToU8, type ZipOptions, zipSync } from 'fflate';

export const KGS_MEMBER_NAME = 'KGS_PBC_V2_2__20261201.xtf';

/** The catalogue's `TID`s differ from its codes, as they do in the real file. */
const OBJECT_TYPES = [
  { code: '111', de: 'Kirchen', fr: 'églises' },
  { code: '112', de: 'Klöster', fr: 'couvents' },
  { code: '223', de: 'Museen', fr: 'musées' },
  { code: '521', de: 'Burgen', fr: 'châteaux' },
  { code: '841', de: 'Archive', fr: 'archives' },
  { code: '6008', de: 'Mittelalter', fr: 'Moyen Age' },
];

export function buildTransferXml(elements: string[]) {
  return `<?xml version="1.0" encoding="UTF-8"?>
    <TRANSFER><DATASECTION>${elements.join('\n')}</DATASECTION></TRANSFER>`;
}

export function buildArchive(
  contentByMemberName: Record<string, string | Uint8Array>,
  options: ZipOptions = {},
) {
  const members = Object.entries(contentByMemberName).map(([memberName, content]) => [
    memberName,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  return zipSync(Object.fromEntries(members), { mtime: '2026-12-01T12:00:00', ...options });
}

export function buildKgsObjectXml({
  objectNumber = 1,
  rawDescription = 'Schloss Testberg',
  municipality = 'Testwil',
  canton = 'BE',
  easting = '2600000',
  northing = '1200000',
  typeCodes = ['521'],
} = {}) {
  const references = typeCodes.map((code) => `<M.CatRef><Reference REF="t${code}"/></M.CatRef>`);
  return `<M.KGS_Inventar.KGS_Objekt TID="o${objectNumber}">
    <Punktkoordinate><COORD><C1>${easting}</C1><C2>${northing}</C2></COORD></Punktkoordinate>
    <Objekt_Nr>${objectNumber}</Objekt_Nr>
    <Objektart>${references.join('')}</Objektart>
    <Beschreibung>${rawDescription}</Beschreibung>
    <Gemeinde>${municipality}</Gemeinde>
    <Kanton>${canton}</Kanton>
  </M.KGS_Inventar.KGS_Objekt>`;
}

function buildLocalisedTextXml(textsByLanguage: Record<string, string>) {
  const texts = Object.entries(textsByLanguage).map(
    ([language, text]) =>
      `<L.LocalisedText><Language>${language}</Language><Text>${text}</Text></L.LocalisedText>`,
  );
  return `<L.MultilingualText><LocalisedText>${texts.join('')}</LocalisedText></L.MultilingualText>`;
}

/** Packs a data member and, after it, the type catalogue. */
export function buildKgsArchiveFromMember(content: string | Uint8Array) {
  const objectTypes = OBJECT_TYPES.map(
    ({ code, ...labels }) => `<M.Objektarten_Catalogue TID="t${code}">
      <Objektcode>${code}</Objektcode><Objektart>${buildLocalisedTextXml(labels)}</Objektart>
    </M.Objektarten_Catalogue>`,
  );
  return buildArchive({
    [KGS_MEMBER_NAME]: content,
    'KGS_PBC_Catalogues_V2_2.xml': buildTransferXml(objectTypes),
  });
}

export function buildKgsArchive(objects: Parameters<typeof buildKgsObjectXml>[0][]) {
  return buildKgsArchiveFromMember(buildTransferXml(objects.map(buildKgsObjectXml)));
}

export function buildIsosSiteXml({
  siteNumber = 1,
  name = 'Testwil',
  municipality = 'Testgemeinde',
  settlement = 'dorf',
} = {}) {
  return `<M.ISOSBase.Ortsbild TID="s${siteNumber}">
    <gemeinde><M.Gemeinde><name>${buildLocalisedTextXml({ de: municipality })}</name></M.Gemeinde></gemeinde>
    <id>${siteNumber}</id>
    <name>${buildLocalisedTextXml({ de: name, fr: 'Autre nom' })}</name>
    <koordinaten><COORD><C1>2600000</C1><C2>1200000</C2></COORD></koordinaten>
    <kantone><M.Kanton><code>BE</code></M.Kanton><M.Kanton><code>SO</code></M.Kanton></kantone>
    <siedlungskategorie>${settlement}</siedlungskategorie>
  </M.ISOSBase.Ortsbild>`;
}

export function buildIsosArchive(sites: Parameters<typeof buildIsosSiteXml>[0][]) {
  return buildArchive({ 'ISOS_V2_20261115.xtf': buildTransferXml(sites.map(buildIsosSiteXml)) });
}
