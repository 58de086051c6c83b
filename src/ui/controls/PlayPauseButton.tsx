import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../Icon';
import { spacing } from '../tokens';
import { usePalette } from '../usePalette';
import { Touchable } from './Touchable';

interface PlayPauseButtonProps {
  label: string;
  isPlaying: boolean;
  onPress: () => void;
  isDisabled?: boolean;
}

export function PlayPauseButton({
  label,
  isPlaying,
  onPress,
  isDisabled,
}: PlayPauseButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: palette.accent }]}
    >
      <Icon icon={isPlaying ? Pause : Play} size={32} colour="background" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { padding: spacing.md },
});
