import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../ui/controls/IconButton';

export function VoiceSettingsButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      label={t('settings.screens.VoiceSettings')}
      icon={AudioLines}
      onPress={() => navigation.navigate('VoiceSettings')}
    />
  );
}
