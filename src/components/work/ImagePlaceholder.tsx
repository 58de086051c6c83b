import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';

interface ImagePlaceholderProps {
  thumbHash: string | null;
  hasCaption: boolean;
}

/** Fills its parent in place of an image that could not be loaded. */
export function ImagePlaceholder({ thumbHash, hasCaption }: ImagePlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const surfaceStyle = { backgroundColor: usePalette().surface };
  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder, surfaceStyle]}>
      {thumbHash && (
        <Image
          placeholder={{ thumbhash: thumbHash }}
          placeholderContentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.label, surfaceStyle]}>
        <Icon icon={ImageOff} size={20} colour="textSecondary" />
        {hasCaption && (
          <Text variant="caption" colour="textSecondary" style={styles.caption}>
            {t('common.imageNeedsConnection')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  label: { alignItems: 'center', gap: spacing.xxs, maxWidth: '90%', padding: spacing.xs },
  caption: { textAlign: 'center' },
});
