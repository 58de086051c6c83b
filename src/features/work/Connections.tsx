import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkCarousel } from '../../components/work/WorkCarousel';
import type { WorkDetail } from '../../domain/catalogue/work';
import { formatConnectionReason } from '../../i18n/connectionLabels';
import { useConnectionsQuery } from '../../queries/works';
import { Section } from '../../ui/layout/Section';

export function Connections({ work }: { work: WorkDetail }): ReactNode {
  const { t } = useTranslation();
  const { data: connections = [] } = useConnectionsQuery(work);
  if (connections.length === 0) return null;

  const items = connections.map(({ work: connectedWork, reason }) => ({
    work: connectedWork,
    caption: formatConnectionReason(reason, t),
  }));
  return (
    <Section title={t('work.connections')}>
      <WorkCarousel items={items} />
    </Section>
  );
}
