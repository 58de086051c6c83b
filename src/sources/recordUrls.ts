export function buildSikartUrl(sikartId: number): string {
  return `https://recherche.sik-isea.ch/sik:person-${sikartId}`;
}
