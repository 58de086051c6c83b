import CircleStop from 'lucide-react-native/icons/circle-stop';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Language } from '../../../domain/language';
import type { Voice } from '../../../domain/voices';
import { IconButton } from '../../../ui/controls/IconButton';
import { OptionRow } from '../../../ui/lists/OptionRow';
import { useVoiceSample } from './useVoiceSample';
import { VoiceNotice } from './VoiceNotice';
import { buildVoiceOptions } from './voiceOptions';
import { useSaveVoiceMutation } from './voiceQueries';

interface VoiceListProps {
  language: Language;
  /** The voice in use is first. */
  voices: Voice[];
}

export function VoiceList({ language, voices }: VoiceListProps): ReactNode {
  const { t } = useTranslation();
  const { mutate: saveVoice } = useSaveVoiceMutation();
  const { playingVoiceId, failedVoiceId, playSample, stopSample } = useVoiceSample(language);

  return (
    <View role="radiogroup">
      {buildVoiceOptions(voices, t).map(({ voiceId, name, description }) => (
        <View key={voiceId}>
          <OptionRow
            title={name}
            subtitle={description}
            isChecked={voiceId === voices[0]?.id}
            onPress={() => saveVoice({ language, voiceId })}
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
