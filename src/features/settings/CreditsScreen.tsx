import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import appIdentity from '../../domain/appIdentity.json';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { TextLink } from '../../ui/controls/TextLink';
import { ScreenTitle } from '../../ui/layout/ScreenTitle';
import { ScrollScreen } from '../../ui/layout/ScrollScreen';
import { Section } from '../../ui/layout/Section';
import { Text } from '../../ui/Text';

const CREDITS = [
  { topic: 'paintings', hosts: ['www.wikidata.org', 'kdb.e-pics.ethz.ch'] },
  { topic: 'works', hosts: ['www.helveticarchives.ch', 'commons.wikimedia.org'] },
  { topic: 'wording', hosts: [] },
  { topic: 'colours', hosts: ['github.com/dmekibel/colorhub'] },
  { topic: 'artists', hosts: ['recherche.sik-isea.ch'] },
  { topic: 'culturalProperty', hosts: ['www.babs.admin.ch'] },
  { topic: 'townscapes', hosts: ['www.bak.admin.ch'] },
  { topic: 'museums', hosts: ['www.openstreetmap.org/copyright', 'de.wikipedia.org'] },
  { topic: 'transportStops', hosts: ['www.bav.admin.ch'] },
  { topic: 'maps', hosts: ['www.swisstopo.admin.ch', 'www.bfs.admin.ch'] },
  { topic: 'placeNames', hosts: ['www.geonames.org'] },
  { topic: 'texts', hosts: [] },
  { topic: 'design', hosts: [] },
] as const;

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <ScrollScreen>
      <ScreenTitle
        title={t('settings.screens.Credits')}
        subtitle={`${t('common.appName')} ${appIdentity.version}`}
      />
      {CREDITS.map(({ topic, hosts }) => (
        <Section key={topic} title={t(`settings.credits.${topic}.title`)}>
          <Text selectable>{t(`settings.credits.${topic}.text`)}</Text>
          {hosts.map((host) => (
            <TextLink key={host} label={host} onPress={() => openUrl(`https://${host}`)} />
          ))}
        </Section>
      ))}
    </ScrollScreen>
  );
}
