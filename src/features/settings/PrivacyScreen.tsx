import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenTitle } from '../../ui/layout/ScreenTitle';
import { ScrollScreen } from '../../ui/layout/ScrollScreen';
import { Section } from '../../ui/layout/Section';
import { Text } from '../../ui/Text';

const TOPICS = ['library', 'network', 'links', 'location', 'calendar', 'speech'] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <ScreenTitle title={t('settings.screens.Privacy')} subtitle={t('settings.privacy.summary')} />
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`settings.privacy.${topic}.title`)}>
          <Text selectable>{t(`settings.privacy.${topic}.text`)}</Text>
        </Section>
      ))}
    </ScrollScreen>
  );
}
