import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ColourId } from '../../domain/catalogue/colour';
import type { ImageReference } from '../../domain/catalogue/imageReference';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';
import { SWATCH_FILLS } from './swatchFills';
import type { ImageStatus } from './useImageLoader';

const ICON_BY_STATUS = { loading: ImageIcon, offline: CloudOff, unavailable: ImageOff };

interface ImagePlaceholderProps {
  image: ImageReference;
  status: Exclude<ImageStatus, 'available'>;
  hasCaption: boolean;
}

/** Fills its parent in place of an image that has not loaded. */
export function ImagePlaceholder({ image, status, hasCaption }: ImagePlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const surfaceStyle = { backgroundColor: usePalette().surface };
  const icon = ICON_BY_STATUS[status];
  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
      {image.thumbHash && (
        <Image
          accessibilityLabel=""
          recyclingKey={image.thumbHash}
          placeholder={{ thumbhash: image.thumbHash }}
          placeholderContentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      {!image.thumbHash && image.colour && <ColourTint colour={image.colour} />}
      {hasCaption ? (
        <View style={[styles.label, surfaceStyle]}>
          <Icon icon={icon} size={20} colour="textSecondary" />
          <Text variant="caption" colour="textSecondary" style={styles.caption}>
            {t(`images.captions.${status}`)}
          </Text>
        </View>
      ) : (
        <View style={[styles.mark, surfaceStyle]}>
          <Icon icon={icon} size={16} colour="textSecondary" />
        </View>
      )}
    </View>
  );
}

function ColourTint({ colour }: { colour: ColourId }): ReactNode {
  const [backgroundColor] = SWATCH_FILLS[colour === 'blackAndWhite' ? 'grey' : colour];
  return (
    <View
      testID="colour-tint"
      style={[StyleSheet.absoluteFill, styles.tint, { backgroundColor }]}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  tint: { opacity: 0.35 },
  label: { alignItems: 'center', gap: spacing.xxs, maxWidth: '90%', padding: spacing.xs },
  caption: { textAlign: 'center' },
  mark: { bottom: 0, padding: spacing.xxs, position: 'absolute', right: 0 },
});
