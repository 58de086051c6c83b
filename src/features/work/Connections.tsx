import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkCarousel } from '../../components/WorkCarousel';
import type { ConnectionReason } from '../../domain/connection';
import type { WorkDetail } from '../../domain/work';
import { useConnectionsQuery } from '../../queries/works';
import { Section } from '../../ui/Section';

function getSharedValueName(reason: ConnectionReason, t: TFunction): string {
  switch (reason.type) {
    case 'place':
      return reason.placeName;
    case 'artist':
      return reason.artistName;
    case 'theme':
      return t(`vocabulary.themes.${reason.theme}`);
    case 'canton':
      return t(`vocabulary.cantons.${reason.canton}`);
  }
}

export function Connections({ work }: { work: WorkDetail }): ReactNode {
  const { t } = useTranslation();
  const { data: connections = [] } = useConnectionsQuery(work);
  if (connections.length === 0) return null;

  const items = connections.map(({ work: connectedWork, reason }) => ({
    work: connectedWork,
    caption: t(`work.reasons.${reason.type}`, { name: getSharedValueName(reason, t) }),
  }));
  return (
    <Section title={t('work.connections')}>
      <WorkCarousel items={items} />
    </Section>
  );
}
