import type { TFunction } from 'i18next';

import { getVoiceRegion, type Voice } from '../../../domain/voices';

interface VoiceOption {
  voiceId: string;
  name: string;
  description: string;
  isLocal: boolean;
}

export function buildVoiceOptions(voices: readonly Voice[], t: TFunction): VoiceOption[] {
  return voices.map((voice, index) => {
    const region = getVoiceRegion(voice);
    const details = [
      region && t(`audioGuide.voices.regions.${region}`),
      voice.isEnhanced && t('audioGuide.voices.enhanced'),
      !voice.isLocal && t('audioGuide.voices.notLocal'),
    ];
    return {
      voiceId: voice.id,
      name: voice.name || t('audioGuide.voices.numberedName', { number: index + 1 }),
      description: details.filter(Boolean).join(' · '),
      isLocal: voice.isLocal,
    };
  });
}
