import type { Database } from '../database';
import { memoizeOpening } from '../delegation';

export interface CatalogueOpener {
  /** Resolves once the snapshot is imported. */
  getCatalogue(): Promise<Database>;
  /** Resolves earlier during an import, to a database that can answer only `searchWorks`. */
  getWorkIndex(): Promise<Database>;
}

export function createCatalogueOpener(
  openFile: (onWorksSearchable: (database: Database) => void) => Promise<Database>,
): CatalogueOpener {
  let workIndexPromise: Promise<Database>;
  const getCatalogue = memoizeOpening(
    () =>
      new Promise((resolveCatalogue) => {
        workIndexPromise = new Promise((resolveWorkIndex) =>
          resolveCatalogue(openFile(resolveWorkIndex)),
        );
      }),
  );
  // Once both are resolved, the first one wins, and only it recovers from corruption.
  return { getCatalogue, getWorkIndex: () => Promise.race([getCatalogue(), workIndexPromise]) };
}
