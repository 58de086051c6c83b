import { createContext, useContext } from 'react';

import type { Services } from '../services/services';
import { type CatalogueOpener, createCatalogueOpener } from '../storage/catalogue/catalogueOpener';
import { openCatalogue } from '../storage/catalogue/openCatalogue';
import type { Database } from '../storage/database';
import { memoizeOpening } from '../storage/delegation';
import { LIBRARY_MIGRATIONS } from '../storage/library/migrations';
import { openLibrary } from '../storage/library/openLibrary';

export interface Databases extends CatalogueOpener {
  getLibrary(): Promise<Database>;
}

export function createDatabases({ logError, snapshot, sqliteDriver }: Services): Databases {
  return {
    ...createCatalogueOpener((onWorksSearchable) =>
      openCatalogue(sqliteDriver, snapshot, logError, onWorksSearchable),
    ),
    getLibrary: memoizeOpening(() => openLibrary(sqliteDriver, LIBRARY_MIGRATIONS, logError)),
  };
}

export const DatabasesContext = createContext<Databases | null>(null);

export function useDatabases(): Databases {
  const databases = useContext(DatabasesContext);
  if (!databases) throw new Error('useDatabases was called outside DatabasesContext');
  return databases;
}
