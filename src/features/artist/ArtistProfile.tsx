import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ModelWrittenSection } from '../../components/ModelWrittenSection';
import type { Artist } from '../../domain/catalogue/artist';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useGuideTextsQuery } from '../../queries/snapshotFiles';
import { buildSikartUrl } from '../../sources/recordUrls';
import { FieldRow } from '../../ui/lists/FieldRow';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/tokens';

export function ArtistProfile({ artist }: { artist: Artist }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const guideSentences = useGuideTextsQuery().data?.artists[artist.id];
  const { sikartId } = artist;

  return (
    <View style={styles.profile}>
      {artist.bio === '' && !guideSentences && (
        <FieldRow label={t('artist.biography')} value={t('common.notRecorded')} />
      )}
      {artist.bio !== '' && (
        <Text variant="prose" selectable>
          {artist.bio}
        </Text>
      )}
      <FieldRow label={t('artist.places')} value={artist.places.join(', ')} />
      {sikartId !== null && (
        <FieldRow
          label={t('vocabulary.fields.source')}
          value={t('artist.sikart')}
          onPress={() => openUrl(buildSikartUrl(sikartId))}
        />
      )}
      <ModelWrittenSection title={t('artist.inBrief')} text={guideSentences?.join(' ')} />
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { maxWidth: layout.maxContentWidth },
});
