import CircleStop from 'lucide-react-native/icons/circle-stop';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Language } from '../../../domain/language';
import type { Voice } from '../../../domain/voices';
import { useServices } from '../../../services/services';
import { IconButton } from '../../../ui/controls/IconButton';
import { OptionRow } from '../../../ui/lists/OptionRow';
import { useVoiceSample } from './useVoiceSample';
import { VoiceNotice } from './VoiceNotice';
import { buildVoiceOptions } from './voiceOptions';
import { useSaveVoiceMutation } from './voiceQueries';

interface VoiceListProps {
  language: Language;
  voices: Voice[];
  selectedVoiceId: string | undefined;
}

export function VoiceList({ language, voices, selectedVoiceId }: VoiceListProps): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { mutate: saveVoice } = useSaveVoiceMutation();
  const { playingVoiceId, failedVoiceId, playSample, stopSample } = useVoiceSample(language);

  async function confirmVoice(voiceId: string): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('audioGuide.voices.confirmTitle'),
      message: t('audioGuide.voices.confirmMessage'),
      confirmLabel: t('audioGuide.voices.confirm'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) saveVoice({ language, voiceId });
  }

  return (
    <View role="radiogroup">
      {!voices.some((voice) => voice.isLocal) && (
        <OptionRow
          title={t('audioGuide.voices.none')}
          subtitle={t('audioGuide.voices.noneDescription')}
          isChecked={selectedVoiceId === undefined}
          onPress={() => saveVoice({ language, voiceId: null })}
        />
      )}
      {buildVoiceOptions(voices, t).map(({ voiceId, name, description, isLocal }) => (
        <View key={voiceId}>
          <OptionRow
            title={name}
            subtitle={description}
            isChecked={voiceId === selectedVoiceId}
            onPress={() => (isLocal ? saveVoice({ language, voiceId }) : confirmVoice(voiceId))}
            actions={
              voiceId === playingVoiceId ? (
                <IconButton
                  label={t('audioGuide.voices.stopSample', { name })}
                  icon={CircleStop}
                  onPress={stopSample}
                />
              ) : (
                <IconButton
                  label={t('audioGuide.voices.playSample', { name })}
                  icon={Volume2}
                  onPress={() => playSample(voiceId)}
                />
              )
            }
          />
          {voiceId === failedVoiceId && (
            <VoiceNotice problem="failed" onRetry={() => playSample(voiceId)} />
          )}
        </View>
      ))}
    </View>
  );
}
