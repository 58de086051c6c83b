import type { PlaceInventory, PlaceRecord } from '../../domain/catalogue/placeInventory';
import { getRegionLanguage } from '../../domain/map/regionLanguage';
import { mapInTimeSlices } from '../../domain/time/mapInTimeSlices';
import { readInventoryArchive } from './inventoryArchive';
import { getKgsCategory } from './kgsCategory';
import { buildKgsName } from './kgsName';
import { readCoordinates } from './placeLocation';
import { findElements, findText, type XmlElement } from './xmlRecordParser';

interface ObjectType {
  code: string;
  labelsByLanguage: Map<string, string>;
}

interface KgsObject extends Omit<PlaceRecord, 'category' | 'description'> {
  rawDescription: string;
  /** The `TID`s of the object's entries in the type catalogue. They are not the type codes. */
  typeReferences: string[];
}

const SOFT_HYPHEN = '\u00ad';
const CANTON_SUFFIX = / \([A-Z]{2}\)$/;

function readObjectType(element: XmlElement): ObjectType {
  const [labelList] = findElements(element, 'LocalisedText');
  const labels = (labelList?.children ?? []).map(
    (label) => [findText(label, 'Language'), findText(label, 'Text')] as const,
  );
  return { code: findText(element, 'Objektcode'), labelsByLanguage: new Map(labels) };
}

function readObject(element: XmlElement): KgsObject {
  const rawDescription = findText(element, 'Beschreibung').replaceAll(SOFT_HYPHEN, '');
  const municipality = findText(element, 'Gemeinde').replace(CANTON_SUFFIX, '');
  return {
    id: `kgs-${findText(element, 'Objekt_Nr')}`,
    name: buildKgsName(rawDescription, municipality),
    municipality,
    canton: findText(element, 'Kanton'),
    ...readCoordinates(element),
    rawDescription,
    typeReferences: findElements(element, 'Reference').flatMap(
      ({ attributes }) => attributes.REF ?? [],
    ),
  };
}

function resolveTypes(
  { rawDescription, typeReferences, ...fields }: KgsObject,
  typesByReference: Map<string | undefined, ObjectType>,
): PlaceRecord {
  const types = typeReferences.flatMap((reference) => typesByReference.get(reference) ?? []);
  const language = getRegionLanguage(fields.canton, fields.lon);
  const labels = new Set(types.flatMap((type) => type.labelsByLanguage.get(language) ?? []));
  return {
    ...fields,
    category: getKgsCategory(types.map((type) => type.code)),
    description: `${rawDescription}\n${[...labels].join(' · ')}`.trim(),
  };
}

/** Parses the inventory of cultural property. Objects without a category are included. */
export async function parseKgsArchive(archive: Uint8Array): Promise<PlaceInventory> {
  const objectsById = new Map<string, KgsObject>();
  const typesByReference = new Map<string | undefined, ObjectType>();
  const date = await readInventoryArchive(archive, {
    KGS_Objekt(element) {
      const object = readObject(element);
      if (!objectsById.has(object.id)) objectsById.set(object.id, object);
    },
    Objektarten_Catalogue(element) {
      typesByReference.set(element.attributes.TID, readObjectType(element));
    },
  });
  // The type catalogue can follow the objects in the archive.
  const records = await mapInTimeSlices([...objectsById.values()], (object) =>
    resolveTypes(object, typesByReference),
  );
  return { records, date };
}
