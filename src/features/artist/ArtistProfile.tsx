import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ModelWrittenSection } from '../../components/ModelWrittenSection';
import type { Artist } from '../../domain/catalogue/artist';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useGuideTextsQuery } from '../../queries/snapshotFiles';
import { buildSikartUrl } from '../../sources/recordUrls';
import { Section } from '../../ui/layout/Section';
import { FieldRow } from '../../ui/lists/FieldRow';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/tokens';

function RecordedFacts({ artist }: { artist: Artist }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { bio, places, sikartId } = artist;
  return (
    <>
      {bio !== '' && (
        <Text variant="prose" selectable>
          {bio}
        </Text>
      )}
      <FieldRow label={t('artist.places')} value={places.join(', ')} />
      {sikartId !== null && (
        <FieldRow
          label={t('vocabulary.fields.source')}
          value={t('artist.sikart')}
          onPress={() => openUrl(buildSikartUrl(sikartId))}
        />
      )}
    </>
  );
}

/** The introduction, which is in the app's language, precedes the lexicon's entry. */
export function ArtistProfile({ artist }: { artist: Artist }): ReactNode {
  const { t } = useTranslation();
  const introduction = useGuideTextsQuery().data?.artists[artist.id]?.join(' ');
  const facts = <RecordedFacts artist={artist} />;

  return (
    <View style={styles.profile}>
      {artist.bio === '' && !introduction && (
        <FieldRow label={t('artist.biography')} value={t('common.notRecorded')} />
      )}
      <ModelWrittenSection title={t('artist.inBrief')} text={introduction} />
      {artist.bio !== '' && introduction ? (
        <Section title={t('artist.lexiconEntry')}>{facts}</Section>
      ) : (
        facts
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { maxWidth: layout.maxContentWidth },
});
