import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { QueryContent } from '../../components/states/QueryContent';
import type { Connection } from '../../domain/catalogue/connection';
import type { WorkDetail } from '../../domain/catalogue/work';
import { useConnectionsQuery, useWorkQuery } from '../../queries/works';
import { useServices } from '../../services/services';
import { Comparison } from './Comparison';

function ComparisonWithConnection({ work }: { work: WorkDetail }): ReactNode {
  const { snapshot } = useServices();
  const connectionsQuery = useConnectionsQuery(work);

  /** Prefers a work whose image is available offline. */
  function selectWorkId(connections: Connection[]): string | null {
    const workIds = connections.map((connection) => connection.work.id);
    return workIds.find((workId) => workId in snapshot.images) ?? workIds[0] ?? null;
  }

  return (
    <QueryContent query={connectionsQuery}>
      {(connections) => (
        <Comparison initialWorkIds={{ left: work.id, right: selectWorkId(connections) }} />
      )}
    </QueryContent>
  );
}

export function CompareScreen({ route }: StaticScreenProps<{ workId: string }>): ReactNode {
  const workQuery = useWorkQuery(route.params.workId);
  return (
    <QueryContent query={workQuery}>
      {(work) => <ComparisonWithConnection key={work.id} work={work} />}
    </QueryContent>
  );
}
