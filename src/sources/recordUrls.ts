/** The terms "Open use" of the Swiss open government data portal. */
export const OPEN_USE_TERMS_URL = 'https://opendata.swiss/terms-of-use#terms_open';

export function buildLibraryRecordUrl(workId: string): string {
  const recordId = encodeURIComponent(workId.replace(/^nb-/, ''));
  return `https://www.helveticarchives.ch/detail.aspx?ID=${recordId}`;
}

export function buildSikartUrl(sikartId: number): string {
  return `https://recherche.sik-isea.ch/sik:person-${sikartId}`;
}
