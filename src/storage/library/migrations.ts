import type { Database } from '../database';

/** The statements that upgrade the schema by one version. */
export type Migration = readonly string[];

/** Part of migration 2. Triggers count, in `<tableName>_works`, the records that hold each work. */
function buildWorkIndexStatements(tableName: string): string[] {
  const indexName = `${tableName}_works`;
  const isOldWork = 'work_id IN (SELECT value FROM json_each(old.work_ids))';
  const incrementCounts = `INSERT INTO ${indexName}
    SELECT DISTINCT value, 1 FROM json_each(new.work_ids) WHERE TRUE
    ON CONFLICT DO UPDATE SET record_count = record_count + 1;`;
  const decrementCounts = `UPDATE ${indexName} SET record_count = record_count - 1 WHERE ${isOldWork};
    DELETE FROM ${indexName} WHERE ${isOldWork} AND record_count = 0;`;
  return [
    `CREATE TABLE ${indexName} (work_id TEXT PRIMARY KEY, record_count INTEGER NOT NULL) STRICT`,
    `INSERT INTO ${indexName} SELECT value, count(DISTINCT ${tableName}.id)
      FROM ${tableName}, json_each(work_ids) GROUP BY value`,
    `CREATE TRIGGER ${indexName}_insert AFTER INSERT ON ${tableName} BEGIN ${incrementCounts} END`,
    `CREATE TRIGGER ${indexName}_delete AFTER DELETE ON ${tableName} BEGIN ${decrementCounts} END`,
    `CREATE TRIGGER ${indexName}_update AFTER UPDATE ON ${tableName}
      WHEN new.work_ids != old.work_ids BEGIN ${decrementCounts} ${incrementCounts} END`,
  ];
}

/**
 * The migration at index n produces version n + 1. Append new migrations; never edit a released one.
 *
 * Work and place ids have no foreign key, because a reference outlives its catalogue record.
 * `work_ids` and `stops` are JSON arrays: each is short, ordered, and read and written whole.
 * Limits are not CHECK constraints, so that raising one needs no table rebuild.
 */
export const LIBRARY_MIGRATIONS: readonly Migration[] = [
  [
    `CREATE TABLE settings (
      key TEXT PRIMARY KEY,
      value TEXT NOT NULL
    ) STRICT`,

    `CREATE TABLE favourites (
      work_id TEXT PRIMARY KEY,
      created_at TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX favourites_by_created_at ON favourites (created_at)',

    `CREATE TABLE collections (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      work_ids TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX collections_by_created_at ON collections (created_at)',

    `CREATE TABLE exhibitions (
      id TEXT PRIMARY KEY,
      title TEXT NOT NULL,
      intro TEXT NOT NULL,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      work_ids TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX exhibitions_by_created_at ON exhibitions (created_at)',

    `CREATE TABLE journal_entries (
      id TEXT PRIMARY KEY,
      date TEXT NOT NULL,
      work_id TEXT,
      place_id TEXT,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      text TEXT NOT NULL,
      draft_text TEXT
    ) STRICT`,
    'CREATE INDEX journal_entries_by_date ON journal_entries (date, created_at)',
    'CREATE INDEX journal_entries_by_work ON journal_entries (work_id, date, created_at)',
    'CREATE INDEX journal_entries_by_place ON journal_entries (place_id, date, created_at)',

    `CREATE TABLE wishlist_items (
      place_id TEXT PRIMARY KEY,
      note TEXT NOT NULL,
      added_at TEXT NOT NULL,
      updated_at TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX wishlist_items_by_added_at ON wishlist_items (added_at)',

    `CREATE TABLE history_entries (
      sequence_number INTEGER PRIMARY KEY,
      work_id TEXT NOT NULL UNIQUE,
      viewed_at TEXT NOT NULL
    ) STRICT`,

    `CREATE TABLE quiz_results (
      id TEXT PRIMARY KEY,
      score INTEGER NOT NULL,
      completed_at TEXT NOT NULL
    ) STRICT`,

    `CREATE TABLE day_plans (
      id TEXT PRIMARY KEY,
      title TEXT NOT NULL,
      date TEXT NOT NULL,
      start_minute_of_day INTEGER NOT NULL,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      stops TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX day_plans_by_date ON day_plans (date, created_at)',

    // A separate table, so that saving a plan or removing a stop cannot lose an event id.
    `CREATE TABLE stop_events (
      plan_id TEXT NOT NULL REFERENCES day_plans (id) ON DELETE CASCADE,
      stop_id TEXT NOT NULL,
      calendar_event_id TEXT NOT NULL,
      PRIMARY KEY (plan_id, stop_id)
    ) STRICT`,
  ],
  [
    "ALTER TABLE exhibitions ADD COLUMN work_notes TEXT NOT NULL DEFAULT '[]'",
    ...buildWorkIndexStatements('collections'),
    ...buildWorkIndexStatements('exhibitions'),

    // `origin` and `destination` are JSON objects or JSON null.
    "ALTER TABLE day_plans ADD COLUMN origin TEXT NOT NULL DEFAULT 'null'",
    "ALTER TABLE day_plans ADD COLUMN destination TEXT NOT NULL DEFAULT 'null'",
    "ALTER TABLE day_plans ADD COLUMN leg_durations TEXT NOT NULL DEFAULT '[]'",
    'ALTER TABLE day_plans ADD COLUMN tour_id TEXT',
    "ALTER TABLE day_plans ADD COLUMN event_search_dates TEXT NOT NULL DEFAULT '[]'",
    'ALTER TABLE day_plans ADD COLUMN is_saved_offline INTEGER NOT NULL DEFAULT 0',
    `UPDATE day_plans SET stops = (
      SELECT json_group_array(json_insert(value, '$.kind', 'place', '$.title', '', '$.note', ''))
      FROM json_each(stops)
    )`,
    `UPDATE day_plans SET event_search_dates = json_array(date)
      WHERE id IN (SELECT plan_id FROM stop_events)`,

    "ALTER TABLE stop_events ADD COLUMN written_event TEXT NOT NULL DEFAULT 'null'",

    `CREATE TABLE drafts (
      key TEXT PRIMARY KEY,
      updated_at TEXT NOT NULL,
      texts TEXT NOT NULL,
      base_texts TEXT NOT NULL
    ) STRICT`,

    // `id` is not unique here: an entry can be emptied, rewritten and then deleted.
    `CREATE TABLE journal_trash (
      trash_id INTEGER PRIMARY KEY,
      id TEXT NOT NULL,
      date TEXT NOT NULL,
      work_id TEXT,
      place_id TEXT,
      created_at TEXT NOT NULL,
      deleted_at TEXT NOT NULL,
      text TEXT NOT NULL,
      UNIQUE (id, text)
    ) STRICT`,
  ],
];

/** Applies each migration after `currentVersion` in its own transaction. */
export async function applyMigrations(
  database: Database,
  migrations: readonly Migration[],
  currentVersion: number,
): Promise<void> {
  for (const [index, statements] of migrations.entries()) {
    const version = index + 1;
    if (version <= currentVersion) continue;
    await database.runTransaction(async (transaction) => {
      for (const statement of statements) await transaction.execute(statement);
      await transaction.execute(`PRAGMA user_version = ${version}`);
    });
  }
}
