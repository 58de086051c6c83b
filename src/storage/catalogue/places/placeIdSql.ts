/** Returns a query for the ids in the `value` column of `table`, and for their places' other ids. */
export function buildPlaceIdsQuery(table: '(SELECT ? AS value)' | 'json_each(?)'): string {
  return `SELECT coalesce(sibling.id, requested.value) FROM ${table} AS requested
    LEFT JOIN place_ids AS known ON known.id = requested.value
    LEFT JOIN place_ids AS sibling ON sibling.place_id = known.place_id`;
}
