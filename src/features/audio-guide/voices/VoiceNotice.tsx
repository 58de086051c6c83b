import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Notice } from '../../../ui/feedback/Notice';

const PLATFORM_KEY = Platform.OS === 'ios' ? 'ios' : 'android';

export const INSTALL_VOICE_KEY = `audioGuide.installVoice.${PLATFORM_KEY}` as const;

const MESSAGE_KEYS = {
  noVoice: ['audioGuide.problems.noVoice', INSTALL_VOICE_KEY],
  // Only a new process recreates an Android engine that was shut down with its Activity.
  failed: ['audioGuide.problems.failed', `audioGuide.restartApp.${PLATFORM_KEY}`],
} as const;

interface VoiceNoticeProps {
  problem: keyof typeof MESSAGE_KEYS;
  onRetry: () => void;
}

/** Shows the cause of a speech failure and its remedy. */
export function VoiceNotice({ problem, onRetry }: VoiceNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      message={MESSAGE_KEYS[problem].map((key) => t(key)).join(' ')}
      isError={problem === 'failed'}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** For a language that has voices, none of which is known to be local. */
export function VoiceChoiceNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      message={`${t('audioGuide.problems.noLocalVoice')} ${t(INSTALL_VOICE_KEY)}`}
      action={{
        label: t('audioGuide.voices.choose'),
        onPress: () => navigation.navigate('VoiceSettings'),
      }}
    />
  );
}
