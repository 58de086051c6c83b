import { createContext, useContext } from 'react';

import type { Services } from '../services/services';
import { openCatalogue } from '../storage/catalogue/openCatalogue';
import type { Database } from '../storage/database';
import { openLibrary } from '../storage/library/openLibrary';

export interface Databases {
  /** Resolves once the snapshot is imported. */
  getCatalogue(): Promise<Database>;
  getLibrary(): Promise<Database>;
}

/** Returns a function that opens the database on its first call, and again after a failure. */
function memoizeOpening(openFile: () => Promise<Database>): () => Promise<Database> {
  let databasePromise: Promise<Database> | undefined;
  return () => {
    databasePromise ??= openFile().catch((error: unknown) => {
      databasePromise = undefined;
      throw error;
    });
    return databasePromise;
  };
}

export function createDatabases({ logError, snapshot, sqliteDriver }: Services): Databases {
  return {
    getCatalogue: memoizeOpening(() => openCatalogue(sqliteDriver, snapshot, logError)),
    getLibrary: memoizeOpening(() => openLibrary(sqliteDriver)),
  };
}

export const DatabasesContext = createContext<Databases | null>(null);

export function useDatabases(): Databases {
  const databases = useContext(DatabasesContext);
  if (!databases) throw new Error('useDatabases was called outside DatabasesContext');
  return databases;
}
