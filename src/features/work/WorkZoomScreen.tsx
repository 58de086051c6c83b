import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { QueryContent } from '../../components/states/QueryContent';
import { ZoomableImage } from '../../components/work/ZoomableImage';
import { useWorkQuery } from '../../queries/works';

export function WorkZoomScreen({ route }: StaticScreenProps<{ workId: string }>): ReactNode {
  const workQuery = useWorkQuery(route.params.workId);
  return <QueryContent query={workQuery}>{(work) => <ZoomableImage work={work} />}</QueryContent>;
}
