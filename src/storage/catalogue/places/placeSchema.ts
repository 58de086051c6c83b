import { PLACE_SEARCH_INDEX_STATEMENT } from '../search/searchIndexSchema';

export const PLACE_SCHEMA_STATEMENTS = [
  // `record` is a Place as JSONB, and `summary` its PlaceSummary as JSON.
  `CREATE TABLE places (
    id TEXT PRIMARY KEY,
    category TEXT NOT NULL,
    name TEXT NOT NULL,
    municipality TEXT NOT NULL,
    canton TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    prominence INTEGER NOT NULL,
    sort_key TEXT NOT NULL,
    opening_hours TEXT,
    summary TEXT NOT NULL,
    record BLOB NOT NULL
  ) STRICT`,
  // Covers the list of all places, which the map reads in this order.
  'CREATE INDEX places_by_name ON places (sort_key, id, summary)',
  'CREATE INDEX places_by_location ON places (lat, lon, id)',
  // Maps a place's own id and each of its merged ids to the place.
  'CREATE TABLE place_ids (id TEXT PRIMARY KEY, place_id TEXT NOT NULL) STRICT, WITHOUT ROWID',
  'CREATE INDEX place_ids_by_place ON place_ids (place_id)',
  `CREATE TABLE place_sources (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    etag TEXT
  ) STRICT`,
  `CREATE TABLE transport_stops (
    position INTEGER PRIMARY KEY,
    number INTEGER NOT NULL,
    name TEXT NOT NULL,
    mode TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL
  ) STRICT`,
  'CREATE INDEX transport_stops_by_location ON transport_stops (lat, lon)',
  PLACE_SEARCH_INDEX_STATEMENT,
];
