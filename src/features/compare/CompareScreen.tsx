import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { QueryContent } from '../../components/QueryContent';
import type { WorkDetail } from '../../domain/work';
import { useConnectionsQuery, useWorkQuery } from '../../queries/works';
import { Comparison } from './Comparison';

function ComparisonWithFirstConnection({ work }: { work: WorkDetail }): ReactNode {
  const connectionsQuery = useConnectionsQuery(work);
  return (
    <QueryContent query={connectionsQuery}>
      {([connection]) => (
        <Comparison initialWorkIds={{ left: work.id, right: connection?.work.id ?? null }} />
      )}
    </QueryContent>
  );
}

export function CompareScreen({ route }: StaticScreenProps<{ workId: string }>): ReactNode {
  const workQuery = useWorkQuery(route.params.workId);
  return (
    <QueryContent query={workQuery}>
      {(work) => <ComparisonWithFirstConnection key={work.id} work={work} />}
    </QueryContent>
  );
}
