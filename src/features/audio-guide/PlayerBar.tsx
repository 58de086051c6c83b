import { useNavigation, useRoute } from '@react-navigation/native';
import Headphones from 'lucide-react-native/icons/headphones';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/controls/IconButton';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/Icon';
import { ContentColumn } from '../../ui/layout/ContentColumn';
import { Text } from '../../ui/Text';
import { layout, spacing } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';
import { usePlayer } from './player/usePlayer';
import { formatPlaylistPosition, getPlayButtonLabel } from './playerLabels';

/** The bar takes its height from the screen above it. The guide screen repeats its texts. */
const MAX_FONT_SCALE = 1.3;

/** Shows the open player on every screen but the guide's. It is laid out below the content. */
export function PlayerBar(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const route = useRoute();
  const player = usePlayer();
  const { position, guideQuery, isPlaying, state } = player;
  if (!position || route.name === 'AudioGuide') return null;

  const title = guideQuery.data?.title ?? t('audioGuide.title');
  const detail = formatPlaylistPosition(position, t) || guideQuery.data?.subtitle;
  const caption = state.status === 'failed' ? t('audioGuide.bar.failed') : detail;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };

  return (
    <View
      style={[styles.bar, { backgroundColor: palette.surface, borderColor: palette.separator }]}
    >
      <ContentColumn style={styles.row}>
        <Touchable
          aria-label={t('audioGuide.bar.open', { title })}
          onPress={() => navigation.navigate('AudioGuide')}
          style={styles.openButton}
        >
          <Icon icon={Headphones} colour={isPlaying ? 'accent' : 'textSecondary'} />
          <View style={styles.texts}>
            <Text variant="captionStrong" {...textProps}>
              {title}
            </Text>
            {caption ? (
              <Text variant="caption" colour="textSecondary" {...textProps}>
                {caption}
              </Text>
            ) : null}
          </View>
        </Touchable>
        <IconButton
          label={t('audioGuide.bar.control', { action: getPlayButtonLabel(state, t) })}
          icon={isPlaying ? Pause : Play}
          onPress={isPlaying ? player.pause : player.play}
        />
        <IconButton label={t('audioGuide.bar.close')} icon={X} onPress={player.close} />
      </ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingRight: spacing.xs,
    paddingVertical: spacing.xxs,
  },
  openButton: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: layout.gutter },
  texts: { flex: 1 },
});
