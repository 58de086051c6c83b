import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BookOpen from 'lucide-react-native/icons/book-open';
import Headphones from 'lucide-react-native/icons/headphones';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../ui/Icon';
import { ScreenTitle } from '../../ui/layout/ScreenTitle';
import { ScrollScreen } from '../../ui/layout/ScrollScreen';
import { Section } from '../../ui/layout/Section';
import { ListRow } from '../../ui/lists/ListRow';
import { ErrorLogSection } from './ErrorLogSection';
import { LanguageSection } from './LanguageSection';
import { OfflineDataSection } from './OfflineDataSection';
import { PlacesRefreshSection } from './PlacesRefreshSection';
import { SavedImagesSection } from './SavedImagesSection';

const SUBSCREENS = [
  { screen: 'VoiceSettings', icon: Headphones },
  { screen: 'Backup', icon: ArchiveRestore },
  { screen: 'Privacy', icon: ShieldCheck },
  { screen: 'Credits', icon: BookOpen },
] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen>
      <ScreenTitle title={t('common.tabs.Settings')} subtitle={t('settings.dataStaysOnDevice')} />
      <LanguageSection />
      <Section title={t('settings.general')}>
        {SUBSCREENS.map(({ screen, icon }) => (
          <ListRow
            key={screen}
            title={t(`settings.screens.${screen}`)}
            leading={<Icon icon={icon} />}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </Section>
      <OfflineDataSection />
      <SavedImagesSection />
      <PlacesRefreshSection />
      <ErrorLogSection />
    </ScrollScreen>
  );
}
