/** op-sqlite throws on objects and binds `undefined` as NULL, so only these types are allowed. */
export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows. */
  execute(sql: string, parameters: SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}

export interface SqliteDriver {
  /** Opens the database file, creating it when it does not exist. */
  openConnection(fileName: string): Promise<SqliteConnection>;
  /** Opens an empty database that has no file. */
  openMemoryConnection(): Promise<SqliteConnection>;
  hasDatabase(fileName: string): Promise<boolean>;
  /** Deletes a database file that has no open connection. */
  deleteDatabase(fileName: string): Promise<void>;
}
