import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LANGUAGES } from '../../../domain/language';
import { listUsableVoices } from '../../../domain/voices';
import { useLanguage } from '../../../i18n/useLanguage';
import { SegmentedTabs } from '../../../ui/controls/SegmentedTabs';
import { LoadingState } from '../../../ui/feedback/LoadingState';
import { ScreenTitle } from '../../../ui/layout/ScreenTitle';
import { ScrollScreen } from '../../../ui/layout/ScrollScreen';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { VoiceList } from './VoiceList';
import { INSTALL_VOICE_KEY, VoiceNotice } from './VoiceNotice';
import { useVoices } from './voiceQueries';

export function VoiceSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const appLanguage = useLanguage();
  const [selectedLanguage, setSelectedLanguage] = useState(appLanguage);
  const { voices, installedVoices, isLoaded, reloadVoices } = useVoices();
  // The order ignores the user's choice, so that a row keeps its position and its number.
  const usableVoices = listUsableVoices(installedVoices, selectedLanguage);

  function renderVoices(): ReactNode {
    if (!isLoaded) return <LoadingState />;
    if (usableVoices.length === 0) {
      return <VoiceNotice problem="noVoice" onRetry={reloadVoices} />;
    }
    return (
      <>
        <VoiceList
          key={selectedLanguage}
          language={selectedLanguage}
          voices={usableVoices}
          selectedVoiceId={voices[selectedLanguage][0]?.id}
        />
        <Text variant="caption" colour="textSecondary" style={styles.footnote}>
          {t(INSTALL_VOICE_KEY)}
        </Text>
      </>
    );
  }

  return (
    <ScrollScreen>
      <ScreenTitle
        title={t('settings.screens.VoiceSettings')}
        subtitle={t('audioGuide.voices.introduction')}
      />
      <SegmentedTabs
        segments={[appLanguage, ...LANGUAGES.filter((language) => language !== appLanguage)]}
        selectedSegment={selectedLanguage}
        getLabel={(language) => t(`audioGuide.voices.languages.${language}`)}
        onSelect={setSelectedLanguage}
      />
      {renderVoices()}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: spacing.sm },
});
