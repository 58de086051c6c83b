import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';
import { spacing, typography } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';
import { estimateRemainingMs } from './model/player';
import { usePlayer } from './player/usePlayer';
import { formatPlaylistPosition, formatRemainingTime } from './playerLabels';

const CAPTION_PROPS = {
  variant: 'caption',
  colour: 'textSecondary',
  numberOfLines: 1,
} as const;

export function PlayerProgress(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { position, guideQuery, state, speed, voicesResult } = usePlayer();
  const script = guideQuery.data?.script;
  const isFinished = state.status === 'finished';
  const total = script?.sentences.length ?? 0;
  const number = isFinished ? total : state.sentenceIndex + 1;
  const percentage = script ? (100 * number) / total : 0;
  const remainingMs = script
    ? estimateRemainingMs({ script, voices: voicesResult.voices, speed }, state)
    : 0;

  function formatPosition(): string {
    if (isFinished) return t('audioGuide.finished');
    const sentencePosition = script ? t('audioGuide.position', { number, total }) : '';
    return (position && formatPlaylistPosition(position, t)) || sentencePosition;
  }

  return (
    <>
      <View style={[styles.track, { backgroundColor: palette.separator }]}>
        <View style={{ backgroundColor: palette.accent, width: `${percentage}%` }} />
      </View>
      <View style={styles.captions}>
        <Text {...CAPTION_PROPS} style={styles.position}>
          {formatPosition()}
        </Text>
        {remainingMs > 0 && <Text {...CAPTION_PROPS}>{formatRemainingTime(remainingMs, t)}</Text>}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 2, marginBottom: spacing.xs },
  captions: { flexDirection: 'row', gap: spacing.sm, minHeight: typography.caption.lineHeight },
  position: { flex: 1 },
});
