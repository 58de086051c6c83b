import { PLACE_SEARCH_INDEX_STATEMENT } from '../search/searchIndexSchema';

export const PLACE_SCHEMA_STATEMENTS = [
  `CREATE TABLE places (
    id TEXT PRIMARY KEY,
    category TEXT NOT NULL,
    name TEXT NOT NULL,
    municipality TEXT NOT NULL,
    canton TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    is_approximate INTEGER NOT NULL,
    description TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    curation TEXT,
    sort_key TEXT NOT NULL
  ) STRICT`,
  // Covers the list of all places, which the map reads in this order.
  `CREATE INDEX places_by_name
   ON places (sort_key, id, category, name, municipality, canton, lat, lon)`,
  `CREATE TABLE place_sources (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    etag TEXT
  ) STRICT`,
  PLACE_SEARCH_INDEX_STATEMENT,
];
