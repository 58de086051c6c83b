import { NAME_SCHEMA_STATEMENTS } from './nameLookup';

const SEARCH_INDEX_NAMES = [
  'work_search',
  'artist_search',
  'place_search',
  'stop_search',
  'holder_search',
] as const;

export type SearchIndexName = (typeof SEARCH_INDEX_NAMES)[number];

// The indexed text is already normalized, so the tokenizer only splits it. No query uses phrases
// or BM25, so the index stores neither word offsets nor column sizes.
const INDEX_DEFINITION =
  'name, aliases, context, tokenize = ascii, detail = column, columnsize = 0';

/** It stores its content, so that a refresh can delete the rows of one inventory. */
export const PLACE_SEARCH_INDEX_STATEMENT = `
  CREATE VIRTUAL TABLE place_search USING fts5(place_id UNINDEXED, ${INDEX_DEFINITION})`;

/** In the indexes of works, artists and transport stops, `rowid` is the record's `position`. */
export const SEARCH_INDEX_STATEMENTS = [
  // Without a prefix index, a query of one to three letters merges the lists of thousands of words.
  `CREATE VIRTUAL TABLE work_search USING fts5(${INDEX_DEFINITION}, content = '', prefix = '1 2 3')`,
  `CREATE VIRTUAL TABLE artist_search USING fts5(${INDEX_DEFINITION}, content = '')`,
  `CREATE VIRTUAL TABLE stop_search USING fts5(${INDEX_DEFINITION}, content = '')`,
  `CREATE VIRTUAL TABLE holder_search USING fts5(id UNINDEXED, ${INDEX_DEFINITION})`,
  ...SEARCH_INDEX_NAMES.flatMap((indexName) => [
    `CREATE VIRTUAL TABLE ${indexName}_vocab USING fts5vocab(${indexName}, row)`,
    `CREATE TABLE ${indexName}_words (word TEXT PRIMARY KEY, record_count INTEGER) WITHOUT ROWID`,
  ]),
  ...NAME_SCHEMA_STATEMENTS,
];
