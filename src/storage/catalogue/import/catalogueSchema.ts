import { PLACE_SCHEMA_STATEMENTS } from '../places/placeSchema';
import { SEARCH_INDEX_STATEMENTS } from '../search/searchIndexSchema';

/** `position` is a record's index in the snapshot, which is in browse order. */
export const CATALOGUE_SCHEMA_STATEMENTS = [
  // A Work and a WorkSummary, as JSONB. A query reads them only for the rows that it returns.
  'CREATE TABLE work_records (position INTEGER PRIMARY KEY, record BLOB NOT NULL)',
  'CREATE TABLE work_summaries (position INTEGER PRIMARY KEY, summary BLOB NOT NULL)',
  // Only the columns that filter and sort, so that a scan of all works reads few pages.
  `CREATE TABLE works (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    canton TEXT,
    century_mask INTEGER NOT NULL,
    theme_mask INTEGER NOT NULL,
    browse_tier INTEGER NOT NULL,
    title_word_count INTEGER NOT NULL,
    colour TEXT,
    place_id TEXT,
    source TEXT NOT NULL,
    institution_id TEXT,
    first_year INTEGER,
    last_year INTEGER,
    month INTEGER,
    day INTEGER,
    country TEXT,
    journey TEXT,
    view_key TEXT,
    series_key TEXT,
    series_index INTEGER
  )`,
  'CREATE INDEX works_by_place ON works (place_id) WHERE place_id IS NOT NULL',
  'CREATE INDEX works_by_view ON works (view_key) WHERE view_key IS NOT NULL',
  'CREATE INDEX works_by_series ON works (series_key) WHERE series_key IS NOT NULL',
  'CREATE TABLE institutions (id TEXT PRIMARY KEY, name TEXT NOT NULL, place_id TEXT) WITHOUT ROWID',
  `CREATE TABLE work_artists (
    artist_id TEXT NOT NULL,
    work_position INTEGER NOT NULL,
    PRIMARY KEY (artist_id, work_position)
  ) WITHOUT ROWID`,
  `CREATE TABLE artists (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    birth_year INTEGER,
    death_year INTEGER,
    work_count INTEGER NOT NULL,
    record BLOB NOT NULL
  )`,
  `CREATE TABLE merged_artist_ids (
    merged_id TEXT PRIMARY KEY,
    artist_id TEXT NOT NULL
  ) WITHOUT ROWID`,
  ...PLACE_SCHEMA_STATEMENTS,
  ...SEARCH_INDEX_STATEMENTS,
];
