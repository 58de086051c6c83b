import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Notice } from '../../../ui/feedback/Notice';

export const INSTALL_VOICE_KEY =
  Platform.OS === 'ios' ? 'audioGuide.installVoice.ios' : 'audioGuide.installVoice.android';

interface VoiceNoticeProps {
  problem: 'noVoice' | 'failed';
  onRetry: () => void;
}

/** Shows the cause of a speech failure and the steps to install a voice. */
export function VoiceNotice({ problem, onRetry }: VoiceNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      message={`${t(`audioGuide.problems.${problem}`)} ${t(INSTALL_VOICE_KEY)}`}
      isError={problem === 'failed'}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
