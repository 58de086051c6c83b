import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CatalogueImage } from '../../../components/image/CatalogueImage';
import { DEFAULT_ASPECT_RATIO } from '../../../components/work/useImageAspectRatio';
import { WorkCard } from '../../../components/work/WorkCard';
import type { WorkSummary } from '../../../domain/catalogue/work';
import { Text } from '../../../ui/Text';
import { layout, spacing } from '../../../ui/tokens';
import { useMeetsBreakpoint } from '../../../ui/useMeetsBreakpoint';
import type { PhotographPicture } from '../model/placePictures';

interface ThenAndNowProps {
  oldestView: WorkSummary;
  photograph: PhotographPicture;
}

export function ThenAndNow({ oldestView, photograph }: ThenAndNowProps): ReactNode {
  const { t } = useTranslation();
  const hasColumns = useMeetsBreakpoint('twoColumns');

  return (
    <View style={[styles.container, hasColumns && styles.row]}>
      <View style={hasColumns && styles.column}>
        <WorkCard work={oldestView} />
      </View>
      <View accessible style={hasColumns && styles.column}>
        <CatalogueImage image={photograph.image} rendition="thumbnail" style={styles.image} />
        <Text variant="captionStrong">{t('place.modernPhotograph')}</Text>
        <Text variant="caption" colour="textSecondary">
          {`${photograph.author}, ${photograph.licence}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: layout.gutter, paddingBottom: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  image: { aspectRatio: DEFAULT_ASPECT_RATIO, marginBottom: spacing.xs, width: '100%' },
});
