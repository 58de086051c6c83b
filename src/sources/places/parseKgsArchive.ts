import type { PlaceInventory, PlaceRecord } from '../../domain/places/placeInventory';
import { mapInTimeSlices } from '../../domain/time/mapInTimeSlices';
import { readInventoryArchive } from './inventoryArchive';
import { getKgsCategory } from './kgsCategory';
import { buildKgsName } from './kgsName';
import { readCoordinates } from './placeLocation';
import { findElements, findText, type XmlElement } from './xmlRecordParser';

interface KgsObject extends Omit<PlaceRecord, 'category'> {
  /** The `TID`s of the object's entries in the type catalogue. They are not the type codes. */
  typeReferences: string[];
}

const SOFT_HYPHEN = '\u00ad';
const CANTON_SUFFIX = / \([A-Z]{2}\)$/;

function readObject(element: XmlElement): KgsObject {
  const description = findText(element, 'Beschreibung').replaceAll(SOFT_HYPHEN, '');
  const municipality = findText(element, 'Gemeinde').replace(CANTON_SUFFIX, '');
  return {
    id: `kgs-${findText(element, 'Objekt_Nr')}`,
    name: buildKgsName(description, municipality),
    municipality,
    canton: findText(element, 'Kanton'),
    ...readCoordinates(element),
    description,
    typeReferences: findElements(element, 'Reference').flatMap(
      ({ attributes }) => attributes.REF ?? [],
    ),
  };
}

function resolveCategory(
  { typeReferences, ...fields }: KgsObject,
  typeCodesByReference: Map<string | undefined, string>,
): PlaceRecord {
  const codes = typeReferences.flatMap((reference) => typeCodesByReference.get(reference) ?? []);
  return { ...fields, category: getKgsCategory(codes) };
}

/** Parses the inventory of cultural property. Objects without a category are included. */
export async function parseKgsArchive(archive: Uint8Array): Promise<PlaceInventory> {
  const objectsById = new Map<string, KgsObject>();
  const typeCodesByReference = new Map<string | undefined, string>();
  const date = await readInventoryArchive(archive, {
    KGS_Objekt(element) {
      const object = readObject(element);
      if (!objectsById.has(object.id)) objectsById.set(object.id, object);
    },
    Objektarten_Catalogue(element) {
      typeCodesByReference.set(element.attributes.TID, findText(element, 'Objektcode'));
    },
  });
  // The type catalogue can follow the objects in the archive.
  const records = await mapInTimeSlices([...objectsById.values()], (object) =>
    resolveCategory(object, typeCodesByReference),
  );
  return { records, date };
}
