import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';
import type { PlayerState } from './model/player';

interface PlayerProgressProps {
  state: PlayerState;
  sentenceCount: number;
}

export function PlayerProgress({ state, sentenceCount }: PlayerProgressProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const isFinished = state.status === 'finished';
  const sentenceNumber = isFinished ? sentenceCount : state.sentenceIndex + 1;
  return (
    <>
      <View style={[styles.track, { backgroundColor: palette.separator }]}>
        <View
          style={{
            backgroundColor: palette.accent,
            width: `${(100 * sentenceNumber) / sentenceCount}%`,
          }}
        />
      </View>
      <Text variant="caption" colour="textSecondary">
        {isFinished
          ? t('audioGuide.finished')
          : t('audioGuide.position', { number: sentenceNumber, total: sentenceCount })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 2, marginBottom: spacing.xs },
});
