import { AudioGuideScreen } from '../features/audio-guide/AudioGuideScreen';
import { VoiceSettingsScreen } from '../features/audio-guide/voices/VoiceSettingsScreen';

export const guideScreens = {
  AudioGuide: { screen: AudioGuideScreen, linking: 'work/:workId/guide' },
  VoiceSettings: { screen: VoiceSettingsScreen, linking: 'settings/voice' },
};
