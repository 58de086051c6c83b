import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Work } from '../../domain/catalogue/work';
import { useWakeLock } from '../../hooks/useWakeLock';
import { useGuideTextsQuery } from '../../queries/snapshotFiles';
import { PressGuard } from '../../ui/controls/PressGuard';
import { StepProgress } from '../../ui/feedback/StepProgress';
import { ContentColumn } from '../../ui/layout/ContentColumn';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { CompletionPanel } from './CompletionPanel';
import { listPrompts } from './model/prompts';
import { TimerControls } from './TimerControls';
import { PROMPT_DURATION_SECONDS, usePromptTimer } from './usePromptTimer';

/** Holds the timer's state, so that a tick renders this panel and not the image beside it. */
export function PromptPanel({ work, hasImage }: { work: Work; hasImage: boolean }): ReactNode {
  const { t } = useTranslation();
  const detailPrompt = useGuideTextsQuery().data?.works[work.id]?.lookingPrompt;
  const prompts = listPrompts(work, detailPrompt, t);
  const timer = usePromptTimer(prompts.length, hasImage);
  const prompt = prompts[timer.promptIndex];
  const progressLabel = t('lookClosely.position', {
    position: timer.promptIndex + 1,
    total: prompts.length,
  });
  useWakeLock(timer.isRunning);
  useAnnouncement(prompt && `${progressLabel}. ${prompt}`);

  if (!prompt) {
    return (
      <PressGuard>
        <CompletionPanel workId={work.id} onRestart={timer.restartTimer} />
      </PressGuard>
    );
  }

  const remainingTime = t('lookClosely.remainingSeconds', {
    count: PROMPT_DURATION_SECONDS - timer.elapsedSeconds,
  });
  return (
    <ContentColumn style={styles.panel}>
      <StepProgress
        label={progressLabel}
        stepCount={prompts.length}
        stepIndex={timer.promptIndex}
        stepFraction={(timer.elapsedSeconds + 1) / PROMPT_DURATION_SECONDS}
        detail={timer.isPaused ? t('lookClosely.paused') : remainingTime}
      />
      <ScrollView key={timer.promptIndex} contentContainerStyle={styles.texts}>
        <Text variant="transcript">{prompt}</Text>
        <Text variant="caption" colour="textSecondary">
          {t('lookClosely.modelWritten')}
        </Text>
      </ScrollView>
      <TimerControls timer={timer} />
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  texts: { gap: spacing.xs },
});
