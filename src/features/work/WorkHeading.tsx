import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WorkDetail } from '../../domain/catalogue/work';
import { useLanguage } from '../../i18n/useLanguage';
import { formatArtistName, formatWorkTitle, formatWorkDate } from '../../i18n/workLabels';
import { TextLink } from '../../ui/controls/TextLink';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { PosthumousNote } from './RecordNotes';

export function WorkHeading({ work }: { work: WorkDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const subtitle = work.labels?.[language];
  return (
    <View style={styles.heading}>
      <Text variant="title" role="heading" selectable>
        {formatWorkTitle(work, t)}
      </Text>
      {subtitle !== undefined && (
        <Text variant="prose" colour="textSecondary" selectable>
          {subtitle}
        </Text>
      )}
      <View style={styles.byline}>
        {work.artists.map((artist) => (
          <TextLink
            key={artist.id}
            label={formatArtistName(artist.name, t)}
            onPress={() => navigation.navigate('Artist', { artistId: artist.id })}
          />
        ))}
        <Text colour="textSecondary" style={styles.date}>
          {formatWorkDate(work.date, t) || t('work.undated')}
        </Text>
      </View>
      <PosthumousNote work={work} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.xs, paddingTop: spacing.md },
  byline: { alignItems: 'center', columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
  date: { paddingVertical: spacing.xxs },
});
