import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { LoadingState } from '../../ui/feedback/LoadingState';
import { ContentColumn } from '../../ui/layout/ContentColumn';
import { ErrorState } from './ErrorState';
import { UnavailableState } from './UnavailableState';

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data | null>, 'data' | 'error'> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error and missing-record (`null`) states of `query`, or else its data. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.data === null) return <UnavailableState />;
  // `data` takes precedence over a refetch error, so that a form is not unmounted with its input.
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <LoadingState />;
  return (
    <ContentColumn>
      <ErrorState error={query.error} onRetry={query.refetch} />
    </ContentColumn>
  );
}
