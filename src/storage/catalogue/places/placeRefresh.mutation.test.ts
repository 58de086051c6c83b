import fc from 'fast-check';
import { strToU8 } from 'fflate';

import { buildPlace } from '../../../../test/builders/catalogueBuilders';
import {
  buildKgsArchiveFromMember,
  buildKgsObjectXml,
  buildTransferXml,
} from '../../../../test/builders/inventoryArchives';
import { openPlaceDatabase } from '../../../../test/database/placeDatabase';
import { isCantonCode } from '../../../domain/catalogue/canton';
import type { PlaceSummary } from '../../../domain/catalogue/place';
import { getDistanceKm } from '../../../domain/map/coordinates';
import type { PlacesSource } from '../../../services/placesSource';
import { parseKgsArchive } from '../../../sources/places/parseKgsArchive';
import { refreshPlaces } from './placeRefresh';
import { listPlaces } from './placeRepository';

const MUTATION_COUNT = Number(process.env.MUTATION_COUNT ?? 300);
const RUN_TIMEOUT_MS = 10_000;
const OBJECT_NUMBERS = [11, 12, 13, 14, 15, 16];
const SAVED_PLACES = OBJECT_NUMBERS.map((objectNumber) =>
  buildPlace({ id: `kgs-${objectNumber}` }),
);
const XML_BYTES = strToU8(
  buildTransferXml(OBJECT_NUMBERS.map((objectNumber) => buildKgsObjectXml({ objectNumber }))),
);
const CENTRE_OF_SWITZERLAND = { lat: 46.8, lon: 8.2 };

/** Generates `bytes` with a flipped bit, a replaced range or a missing end. */
function createMutationArbitrary(bytes: Uint8Array) {
  const offsets = fc.noBias(fc.nat(bytes.length - 1));
  return fc.oneof(
    fc
      .tuple(offsets, fc.nat(7))
      .map(([offset, bitIndex]) =>
        bytes.map((byte, index) => (index === offset ? byte ^ (1 << bitIndex) : byte)),
      ),
    fc
      .tuple(offsets, fc.nat(16), fc.uint8Array({ maxLength: 16 }))
      .map(([offset, deletedCount, inserted]) =>
        Uint8Array.from([
          ...bytes.subarray(0, offset),
          ...inserted,
          ...bytes.subarray(offset + deletedCount),
        ]),
      ),
    offsets.map((offset) => bytes.slice(0, offset)),
  );
}

function createArchiveSource(archive: Uint8Array): PlacesSource {
  return {
    id: 'kgs',
    fetchPlaces: async () => ({
      status: 'modified',
      etag: null,
      ...(await parseKgsArchive(archive)),
    }),
  };
}

function isValidPlace(place: PlaceSummary) {
  return (
    /^kgs-\d+$/.test(place.id) &&
    place.name !== '' &&
    isCantonCode(place.canton) &&
    getDistanceKm(place, CENTRE_OF_SWITZERLAND) < 250
  );
}

it('saves valid places or keeps the saved ones for any mutation of a place file', async () => {
  const archives = fc.oneof(
    createMutationArbitrary(buildKgsArchiveFromMember(XML_BYTES)),
    createMutationArbitrary(XML_BYTES).map(buildKgsArchiveFromMember),
  );
  const statuses = new Set();

  const property = fc.asyncProperty(archives, async (archive) => {
    const database = await openPlaceDatabase(SAVED_PLACES);
    const savedPlaces = await listPlaces(database);

    const [outcome] = await refreshPlaces(database, [createArchiveSource(archive)]);

    const places = await listPlaces(database);
    await database.close();
    statuses.add(outcome?.status);
    if (outcome?.status === 'failed') {
      expect(outcome.errorMessage).not.toMatch(/Cannot read|is not a function|RangeError/);
      expect(places).toEqual(savedPlaces);
    } else {
      expect(places.length).toBeGreaterThanOrEqual(savedPlaces.length / 2);
      expect(places.filter(isValidPlace)).toEqual(places);
    }
  });

  await fc.assert(property, { seed: 1291, numRuns: MUTATION_COUNT, timeout: RUN_TIMEOUT_MS });
  expect(statuses).toEqual(new Set(['failed', 'updated']));
});

async function listPlacesAfterRefresh(archive: Uint8Array) {
  const database = await openPlaceDatabase([]);
  await refreshPlaces(database, [createArchiveSource(archive)]);
  const places = await listPlaces(database);
  await database.close();
  return places;
}

it('saves the original places or none for any corruption of an archive', async () => {
  const originalArchive = buildKgsArchiveFromMember(XML_BYTES);
  const originalPlaces = await listPlacesAfterRefresh(originalArchive);

  const property = fc.asyncProperty(createMutationArbitrary(originalArchive), async (archive) => {
    expect([originalPlaces, []]).toContainEqual(await listPlacesAfterRefresh(archive));
  });

  expect(originalPlaces).toHaveLength(OBJECT_NUMBERS.length);
  await fc.assert(property, { seed: 1291, numRuns: MUTATION_COUNT, timeout: RUN_TIMEOUT_MS });
});
