export const PLACE_SEARCH_INDEX_STATEMENT = `
  CREATE VIRTUAL TABLE IF NOT EXISTS place_search
  USING fts5(place_id UNINDEXED, name, aliases, context, tokenize = ascii, detail = column, columnsize = 0)`;
