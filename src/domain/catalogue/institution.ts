/** A museum, library or other collection that holds works. */
export interface Institution {
  id: string;
  /** In the local language, or as the source records it. */
  name: string;
  /** The place that keeps its works. Null for a foreign, private or ambiguous holder. */
  placeId: string | null;
}
