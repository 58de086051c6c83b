import type { QueryKey } from '@tanstack/react-query';

import type { LibrarySection } from '../domain/library/libraryContent';

/** A query's unique name, followed by every value that its result depends on. */
export type QueryId = readonly [name: string, ...parameters: unknown[]];

/** The unit of invalidation in `library.db`. Every write also invalidates `summary`. */
export type LibraryScope = LibrarySection | 'drafts' | 'settings' | 'summary';

/** The fixed second element prevents a record id from colliding with another query's name. */
export type LibraryQueryId = readonly [
  scope: LibraryScope,
  type: 'aggregate' | 'list' | 'record',
  ...parameters: unknown[],
];

/** Builds every query key. With fewer arguments, a key is a prefix for invalidation. */
export const queryKeys = {
  catalogue: (...id: QueryId | []): QueryKey => ['catalogue', ...id],
  library: (...id: LibraryQueryId | [LibraryScope] | []): QueryKey => ['library', ...id],
  service: (...id: QueryId): QueryKey => ['service', ...id],
  /** Persisted in `library.db`, so it must not change. */
  lastPlacesRefresh: ['lastPlacesRefresh'],
};
