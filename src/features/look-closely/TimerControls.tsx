import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { usePalette } from '../../ui/usePalette';
import type { PromptTimer } from './usePromptTimer';

export function TimerControls({ timer }: { timer: PromptTimer }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.controls}>
      <IconButton
        label={t('lookClosely.previous')}
        icon={SkipBack}
        isDisabled={timer.promptIndex === 0}
        onPress={() => timer.seekToPrompt(timer.promptIndex - 1)}
      />
      <Touchable
        aria-label={t(timer.isPaused ? 'lookClosely.resume' : 'lookClosely.pause')}
        onPress={timer.togglePause}
        style={[styles.pauseButton, { backgroundColor: palette.accent }]}
      >
        <Icon icon={timer.isPaused ? Play : Pause} size={32} colour="background" />
      </Touchable>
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
  pauseButton: { padding: spacing.md },
});
