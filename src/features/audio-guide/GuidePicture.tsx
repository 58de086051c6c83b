import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CatalogueImage } from '../../components/image/CatalogueImage';
import { PLACE_CATEGORY_ICONS } from '../../components/place/placeCategoryIcons';
import { WorkImage } from '../../components/work/WorkImage';
import type { Place } from '../../domain/catalogue/place';
import type { WorkDetail } from '../../domain/catalogue/work';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { layout, spacing } from '../../ui/tokens';
import { usePalette } from '../../ui/usePalette';
import type { GuideSubject } from './model/guide';

const MIN_HEIGHT_FRACTION = 0.25;
const MAX_HEIGHT_FRACTION = 0.45;
/** For the header, the heading, the controls and eight lines of transcript at a font scale of 1. */
const RESERVED_HEIGHT = 560;

/** Small and nearly fixed in size, because it takes its height from the picture. */
function Credit({ text }: { text: string }): ReactNode {
  return (
    <Text colour="textSecondary" maxFontSizeMultiplier={1.2} style={styles.credit}>
      {text}
    </Text>
  );
}

function WorkPicture({ work }: { work: WorkDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Touchable
        aria-label={t('audioGuide.enlargeImage')}
        onPress={() => navigation.navigate('WorkZoom', { workId: work.id })}
        style={styles.image}
      >
        <WorkImage work={work} rendition="display" style={styles.image} />
      </Touchable>
      {work.creditLine ? <Credit text={work.creditLine} /> : null}
    </View>
  );
}

function PlacePicture({ place: { id, category, photograph } }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  if (!photograph)
    return <Icon icon={PLACE_CATEGORY_ICONS[category]} size={48} colour="textSecondary" />;
  const { commonsFileName, author, licence } = photograph;
  return (
    <View style={StyleSheet.absoluteFill}>
      <CatalogueImage
        image={{ id, commonsFileName }}
        rendition="display"
        contentFit="cover"
        isCompact
        style={styles.image}
      />
      <Credit text={t('audioGuide.photographCredit', { author, licence })} />
    </View>
  );
}

/** Has the same height for every item, and while `subject` loads. */
export function GuidePicture({ subject }: { subject: GuideSubject | undefined }): ReactNode {
  const palette = usePalette();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const height = Math.max(
    windowHeight * MIN_HEIGHT_FRACTION,
    Math.min(windowHeight * MAX_HEIGHT_FRACTION, windowHeight - RESERVED_HEIGHT * fontScale),
  );
  return (
    <View style={[styles.frame, { backgroundColor: palette.surface, height }]}>
      {subject?.kind === 'work' && <WorkPicture work={subject.work} />}
      {subject?.kind === 'place' && <PlacePicture place={subject.place} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  image: { flex: 1 },
  credit: {
    fontSize: 11,
    lineHeight: 14,
    paddingVertical: spacing.xxs,
    paddingHorizontal: layout.margin,
  },
});
