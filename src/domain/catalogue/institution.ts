/** A museum, library or other collection that holds works. */
export interface Institution {
  id: string;
  /** In the local language, or as the source records it. */
  name: string;
  /** The place that keeps its works. Null for a foreign, private or ambiguous holder. */
  placeId: string | null;
}

/**
 * Returns the museum that keeps a deposited collection, and undefined for any other holder. Of the
 * `institutions` that share a place, the first is the museum.
 */
export function findHostInstitution(
  { id, placeId }: Institution,
  institutions: Institution[],
): Institution | undefined {
  if (placeId === null) return undefined;
  const museum = institutions.find((institution) => institution.placeId === placeId);
  return museum?.id === id ? undefined : museum;
}
