import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/controls/IconButton';
import { PlayPauseButton } from '../../ui/controls/PlayPauseButton';
import { spacing } from '../../ui/tokens';
import type { PromptTimer } from './usePromptTimer';

export function TimerControls({ timer }: { timer: PromptTimer }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      <IconButton
        label={t('lookClosely.previous')}
        icon={SkipBack}
        isDisabled={timer.promptIndex === 0}
        onPress={() => timer.seekToPrompt(timer.promptIndex - 1)}
      />
      <PlayPauseButton
        label={t(timer.isPaused ? 'lookClosely.resume' : 'lookClosely.pause')}
        isPlaying={!timer.isPaused}
        onPress={timer.togglePause}
      />
      <IconButton
        label={t('lookClosely.skip')}
        icon={SkipForward}
        onPress={() => timer.seekToPrompt(timer.promptIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.lg,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
});
