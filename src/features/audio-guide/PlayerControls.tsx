import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { Dispatch, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../i18n/format';
import { useLanguage } from '../../i18n/useLanguage';
import { PlayPauseButton } from '../../ui/controls/PlayPauseButton';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import type { PlayerEvent, PlayerState } from './model/player';
import { SKIP_SECONDS, type SkipDirection } from './model/seek';

const PLAY_BUTTON_LABEL_KEYS = {
  paused: 'audioGuide.play',
  playing: 'audioGuide.pause',
  finished: 'audioGuide.replay',
  failed: 'audioGuide.play',
} as const;

/** At a larger scale, `0.75×` does not fit beside the buttons on a 320 pt screen. */
const MAX_SPEED_FONT_SCALE = 1.3;

interface ControlProps {
  isDisabled: boolean;
  dispatch: Dispatch<PlayerEvent>;
}

function SkipButton({
  direction,
  isDisabled,
  dispatch,
}: ControlProps & { direction: SkipDirection }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t(`audioGuide.skip.${direction}`, { seconds: SKIP_SECONDS })}
      disabled={isDisabled}
      onPress={() => dispatch({ type: 'skip', direction })}
      style={[styles.centred, styles.skipButton]}
    >
      <Icon icon={direction === 'forward' ? RotateCw : RotateCcw} size={36} />
      <View style={[StyleSheet.absoluteFill, styles.centred]}>
        <Text variant="captionStrong" allowFontScaling={false} style={styles.skipSeconds}>
          {SKIP_SECONDS}
        </Text>
      </View>
    </Touchable>
  );
}

export function PlayerControls({
  state,
  isDisabled,
  dispatch,
}: ControlProps & { state: PlayerState }): ReactNode {
  const { t } = useTranslation();
  const speedText = `${formatNumber(state.speed, useLanguage())}×`;
  const isPlaying = state.status === 'playing';

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('audioGuide.speed', { speed: speedText })}
        disabled={isDisabled}
        onPress={() => dispatch({ type: 'cycleSpeed' })}
        style={styles.sideColumn}
      >
        <Text variant="heading" maxFontSizeMultiplier={MAX_SPEED_FONT_SCALE}>
          {speedText}
        </Text>
      </Touchable>
      <SkipButton direction="backward" isDisabled={isDisabled} dispatch={dispatch} />
      <PlayPauseButton
        label={t(PLAY_BUTTON_LABEL_KEYS[state.status])}
        isPlaying={isPlaying}
        isDisabled={isDisabled}
        onPress={() => dispatch({ type: isPlaying ? 'pause' : 'play' })}
      />
      <SkipButton direction="forward" isDisabled={isDisabled} dispatch={dispatch} />
      <View style={styles.sideColumn} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: spacing.md, paddingTop: spacing.sm },
  centred: { alignItems: 'center', justifyContent: 'center' },
  sideColumn: { justifyContent: 'center', width: 58 },
  skipButton: { flex: 1 },
  skipSeconds: { fontSize: 11 },
});
