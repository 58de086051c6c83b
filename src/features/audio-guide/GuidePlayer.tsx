import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findWorkingVoice } from '../../domain/guide/voices';
import type { GuideTexts } from '../../domain/guideTexts';
import { LANGUAGES, type Language } from '../../domain/language';
import type { WorkDetail } from '../../domain/work';
import { ContentColumn } from '../../ui/ContentColumn';
import { PlayerControls } from './PlayerControls';
import { PlayerProgress } from './PlayerProgress';
import { buildGuideScript } from './script/buildGuideScript';
import { Transcript } from './Transcript';
import { usePlayer } from './usePlayer';
import { VoiceNotice } from './VoiceNotice';
import { useVoices } from './voiceQueries';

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
