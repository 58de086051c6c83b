/**
 * The assignment of `updated_at` in an upsert. Each write advances it by at least a millisecond, so
 * an edit is newer than the version it started from, even after the clock has been set back.
 */
export const ADVANCE_UPDATED_AT = `updated_at = max(excluded.updated_at,
  ifnull(strftime('%Y-%m-%dT%H:%M:%fZ', updated_at, '+0.001 seconds'), updated_at))`;
