import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '../../../domain/language';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useServices } from '../../../services/services';
import { speakUtterance } from '../player/speakUtterance';
import { usePlayer } from '../player/usePlayer';

interface VoiceSample {
  playingVoiceId: string | null;
  failedVoiceId: string | null;
  playSample: (voiceId: string) => void;
  stopSample: () => void;
}

export function useVoiceSample(language: Language): VoiceSample {
  const { t } = useTranslation();
  const { logError, speech } = useServices();
  const [playingVoiceId, setPlayingVoiceId] = useState<string | null>(null);
  const [failedVoiceId, setFailedVoiceId] = useState<string | null>(null);
  const text = t('audioGuide.voices.sample', { lng: language });

  // The engine has one queue, so a sample and the guide stop each other.
  const player = usePlayer();
  const isScreenActive = useIsScreenActive();
  if (playingVoiceId !== null && (!isScreenActive || player.isPlaying)) setPlayingVoiceId(null);

  useEffect(() => {
    if (playingVoiceId === null) return;
    const utterance = {
      text,
      language,
      voiceId: playingVoiceId,
      speed: 1,
      usesAudioSession: false,
    };
    return speakUtterance({ logError, speech }, utterance, (outcome) => {
      setPlayingVoiceId(null);
      if (outcome === 'failed') setFailedVoiceId(playingVoiceId);
    });
  }, [language, logError, playingVoiceId, speech, text]);

  return {
    playingVoiceId,
    failedVoiceId,
    playSample(voiceId) {
      player.pause();
      setFailedVoiceId(null);
      setPlayingVoiceId(voiceId);
    },
    stopSample: () => setPlayingVoiceId(null),
  };
}
