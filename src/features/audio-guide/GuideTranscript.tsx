import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { LANGUAGES } from '../../domain/language';
import { findWorkingVoice, listUsableVoices } from '../../domain/voices';
import type { GuideScript } from './model/guideScript';
import { usePlayer } from './player/usePlayer';
import { Transcript } from './Transcript';
import { VoiceChoiceNotice, VoiceNotice } from './voices/VoiceNotice';

/** The transcript of the current guide, with the reason for any sentence that cannot be spoken. */
export function GuideTranscript({ script }: { script: GuideScript }): ReactNode {
  const { state, voicesResult, isForegroundOnly, play, seekSentence } = usePlayer();
  const { voices, installedVoices, isLoaded, reloadVoices } = voicesResult;
  const hasVoice = voices[script.language].length > 0;
  const hasFailed = state.status === 'failed';
  const languagesWithoutVoice = LANGUAGES.filter(
    (language) => !findWorkingVoice(voices[language], state.failedVoiceIds),
  );

  function renderNotice(): ReactNode {
    if (isLoaded && !hasVoice) {
      const hasChoice = listUsableVoices(installedVoices, script.language).length > 0;
      return hasChoice ? (
        <VoiceChoiceNotice />
      ) : (
        <VoiceNotice problem="noVoice" onRetry={reloadVoices} />
      );
    }
    return hasFailed && <VoiceNotice problem="failed" onRetry={play} />;
  }

  return (
    <Transcript
      sentences={script.sentences}
      currentIndex={state.sentenceIndex}
      skippedLanguages={hasVoice && !hasFailed ? languagesWithoutVoice : []}
      notice={renderNotice()}
      hasSilentModeHint={Platform.OS === 'ios' && isForegroundOnly}
      onSeek={seekSentence}
    />
  );
}
