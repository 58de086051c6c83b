import { HOLDING_COLLECTIONS } from '../../src/domain/catalogue/holdingCollection';
import type { Institution } from '../../src/domain/catalogue/institution';
import { buildSearchText } from '../../src/domain/search/searchText';
import type { SnapshotHolder } from '../../src/domain/search/snapshotRecords';
import { formatInstitutionName } from '../../src/i18n/paintingLabels';
import { TRANSLATORS } from './translators';

/** Returns the search text of each institution and holding collection, in all languages. */
export function buildHolderRecords(institutions: readonly Institution[]): SnapshotHolder[] {
  const holders = [
    ...institutions.map((institution) => ({
      id: institution.id,
      names: TRANSLATORS.map((t) => formatInstitutionName(institution, t)),
    })),
    ...Object.entries(HOLDING_COLLECTIONS).map(([id, { nameKey }]) => ({
      id,
      names: TRANSLATORS.map((t) => t(nameKey)),
    })),
  ];
  return holders.map(({ id, names }) => ({ id, ...buildSearchText({ names, context: [] }) }));
}
