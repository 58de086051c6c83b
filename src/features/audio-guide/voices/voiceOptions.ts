import type { TFunction } from 'i18next';

import { compareVoices, getVoiceRegion, type Voice } from '../../../domain/voices';

interface VoiceOption {
  voiceId: string;
  name: string;
  description: string;
}

/** The order ignores the user's choice, so that a row keeps its position and its number. */
export function buildVoiceOptions(voices: readonly Voice[], t: TFunction): VoiceOption[] {
  return [...voices].sort(compareVoices).map((voice, index) => {
    const region = getVoiceRegion(voice);
    const details = [
      region && t(`audioGuide.voices.regions.${region}`),
      voice.isEnhanced && t('audioGuide.voices.enhanced'),
    ];
    return {
      voiceId: voice.id,
      name: voice.name || t('audioGuide.voices.numberedName', { number: index + 1 }),
      description: details.filter(Boolean).join(' · '),
    };
  });
}
