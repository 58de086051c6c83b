import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GuideTexts } from '../../domain/catalogue/guideTexts';
import type { WorkDetail } from '../../domain/catalogue/work';
import { LANGUAGES, type Language } from '../../domain/language';
import { findWorkingVoice } from '../../domain/voices';
import { ContentColumn } from '../../ui/layout/ContentColumn';
import { buildGuideScript } from './model/script/buildGuideScript';
import { PlayerControls } from './PlayerControls';
import { PlayerProgress } from './PlayerProgress';
import { Transcript } from './Transcript';
import { usePlayer } from './usePlayer';
import { VoiceNotice } from './voices/VoiceNotice';
import { useVoices } from './voices/voiceQueries';

interface GuidePlayerProps {
  work: WorkDetail;
  texts: GuideTexts;
  language: Language;
}

export function GuidePlayer({ work, texts, language }: GuidePlayerProps): ReactNode {
  const { t } = useTranslation();
  const script = useMemo(
    () => buildGuideScript(work, { language, texts, t }),
    [language, t, texts, work],
  );
  const { voices, isLoaded, reloadVoices } = useVoices();
  const [state, dispatch] = usePlayer({ script, voices }, isLoaded);
  const seekSentence = useCallback(
    (sentenceIndex: number) => dispatch({ type: 'seek', sentenceIndex }),
    [dispatch],
  );

  const hasVoice = voices[language].length > 0;
  const hasFailed = state.status === 'failed';
  const languagesWithoutVoice = LANGUAGES.filter(
    (candidate) => !findWorkingVoice(voices[candidate], state.failedVoiceIds),
  );

  function renderNotice(): ReactNode {
    if (isLoaded && !hasVoice) return <VoiceNotice problem="noVoice" onRetry={reloadVoices} />;
    if (!hasFailed) return null;
    return <VoiceNotice problem="failed" onRetry={() => dispatch({ type: 'play' })} />;
  }

  return (
    <>
      <Transcript
        sentences={script.sentences}
        currentIndex={state.sentenceIndex}
        skippedLanguages={hasVoice && !hasFailed ? languagesWithoutVoice : []}
        notice={renderNotice()}
        onSeek={seekSentence}
      />
      <ContentColumn>
        <PlayerProgress state={state} sentenceCount={script.sentences.length} />
        <PlayerControls state={state} isDisabled={!hasVoice} dispatch={dispatch} />
      </ContentColumn>
    </>
  );
}
