import type { Place } from '../../src/domain/catalogue/place';
import { buildPlaceSearchText } from '../../src/domain/search/placeSearchText';
import { importSnapshotPlaces } from '../../src/storage/catalogue/import/placeImport';
import { PLACE_SCHEMA_STATEMENTS } from '../../src/storage/catalogue/places/placeSchema';
import { SEARCH_INDEX_STATEMENTS } from '../../src/storage/catalogue/search/searchIndexSchema';
import { type Database, openDatabase } from '../../src/storage/database';
import { createNodeSqliteDriver } from './nodeSqliteDriver';

function addSearchText(place: Place) {
  return { ...place, ...buildPlaceSearchText(place) };
}

export function buildPlaceSnapshot(places: Place[], date = '2026-09-01') {
  return {
    manifest: {
      version: date,
      workFileNames: [],
      artistFileNames: [],
      placeFileNames: ['places-0.snapshot'],
      placeSourceDates: { kgs: date, isos: date },
      missingSources: [],
    },
    readFile: async () => JSON.stringify(places.map(addSearchText)),
  };
}

/** Opens an in-memory database that has only the place and search tables, with `places` imported. */
export async function openPlaceDatabase(places: Place[]) {
  const database = await openDatabase(createNodeSqliteDriver(), 'catalogue.db');
  for (const statement of [...PLACE_SCHEMA_STATEMENTS, ...SEARCH_INDEX_STATEMENTS]) {
    await database.execute(statement);
  }
  await importSnapshotPlaces(database, buildPlaceSnapshot(places));
  return database;
}

export async function findIndexedPlaceIds(database: Database, token: string) {
  const rows = await database.query<{ id: string }>(
    'SELECT place_id AS id FROM place_search WHERE place_search MATCH ?',
    [token],
  );
  return rows.map((row) => row.id);
}
