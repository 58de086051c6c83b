import { getRegionLanguage, type RegionLanguage } from '../../domain/map/regionLanguage';
import type { PlaceInventory, PlaceRecord } from '../../domain/places/placeInventory';
import { readInventoryArchive } from './inventoryArchive';
import { readCoordinates } from './placeLocation';
import { findText, type XmlElement } from './xmlRecordParser';

const SETTLEMENT_LABELS = new Map<string, Record<RegionLanguage, string>>([
  ['stadt', { de: 'Stadt', fr: 'Ville', it: 'Città' }],
  [
    'kleinstadt_flecken',
    { de: 'Kleinstadt/Flecken', fr: 'Petite ville/bourg', it: 'Cittadina/borgo' },
  ],
  [
    'verstaedtertes_dorf',
    { de: 'Verstädtertes Dorf', fr: 'Village urbanisé', it: 'Villaggio urbanizzato' },
  ],
  ['dorf', { de: 'Dorf', fr: 'Village', it: 'Villaggio' }],
  ['weiler', { de: 'Weiler', fr: 'Hameau', it: 'Casale' }],
  ['spezialfall', { de: 'Spezialfall', fr: 'Cas particulier', it: 'Caso particolare' }],
]);

function restoreLeadingArticle(name: string): string {
  return name.replace(/^(.+), (L[ae]|Les)$/, '$2 $1').replace(/^(.+), (L['’])$/, '$2$1');
}

/** Turns "Pommerats, Les (Saignelégier)" into "Les Pommerats". */
function buildSiteName(rawName: string): string {
  return restoreLeadingArticle(rawName.replace(/ \(.*/, ''));
}

/** The field can repeat the site's name. No municipality's name has a comma. */
function buildMunicipality(rawName: string): string {
  return restoreLeadingArticle(rawName).replace(/, .*/, '');
}

/** `name` also occurs inside other children, so only direct children are searched. */
function findChild(site: XmlElement, name: string): XmlElement | undefined {
  return site.children.find((child) => child.name === name);
}

function readSite(site: XmlElement): PlaceRecord {
  const rawName = findText(findChild(site, 'name'), 'Text');
  const canton = findText(findChild(site, 'kantone'), 'code');
  const coordinates = readCoordinates(findChild(site, 'koordinaten'));
  const labels = SETTLEMENT_LABELS.get(findText(site, 'siedlungskategorie'));
  const label = labels?.[getRegionLanguage(canton, coordinates.lon)] ?? '';
  return {
    id: `isos-${findText(site, 'id')}`,
    category: 'townscape',
    name: buildSiteName(rawName),
    municipality: buildMunicipality(findText(findChild(site, 'gemeinde'), 'Text')),
    canton,
    ...coordinates,
    description: `${rawName}\n${label}`.trim(),
  };
}

/** Parses the inventory of protected townscapes. */
export async function parseIsosArchive(archive: Uint8Array): Promise<PlaceInventory> {
  const recordsById = new Map<string, PlaceRecord>();
  const date = await readInventoryArchive(archive, {
    Ortsbild(site) {
      const record = readSite(site);
      if (!recordsById.has(record.id)) recordsById.set(record.id, record);
    },
  });
  return { records: [...recordsById.values()], date };
}
