import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../i18n/format';
import { useLanguage } from '../../i18n/useLanguage';
import { PlayPauseButton } from '../../ui/controls/PlayPauseButton';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { SKIP_SECONDS, type SkipDirection } from './model/seek';
import { usePlayer } from './player/usePlayer';
import { getPlayButtonLabel } from './playerLabels';

/** At a larger scale, `0.75×` does not fit beside the buttons on a 320 pt screen. */
const MAX_SPEED_FONT_SCALE = 1.3;

interface SkipButtonProps {
  direction: SkipDirection;
  isDisabled: boolean;
}

function SkipButton({ direction, isDisabled }: SkipButtonProps): ReactNode {
  const { skipSentences } = usePlayer();
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t(`audioGuide.skip.${direction}`, { seconds: SKIP_SECONDS })}
      disabled={isDisabled}
      onPress={() => skipSentences(direction)}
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

export function PlayerControls(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { guideQuery, voicesResult, state, isPlaying, speed, play, pause, cycleSpeed } =
    usePlayer();
  const speedText = `${formatNumber(speed, language)}×`;
  const isDisabled = !guideQuery.data || voicesResult.voices[language].length === 0;

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('audioGuide.speed', { speed: speedText })}
        disabled={isDisabled}
        onPress={cycleSpeed}
        style={styles.sideColumn}
      >
        <Text variant="heading" maxFontSizeMultiplier={MAX_SPEED_FONT_SCALE}>
          {speedText}
        </Text>
      </Touchable>
      <SkipButton direction="backward" isDisabled={isDisabled} />
      <PlayPauseButton
        label={getPlayButtonLabel(state, t)}
        isPlaying={isPlaying}
        isDisabled={isDisabled}
        onPress={isPlaying ? pause : play}
      />
      <SkipButton direction="forward" isDisabled={isDisabled} />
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
