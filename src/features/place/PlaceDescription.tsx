import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findPlaceText, type PlaceText } from '../../domain/catalogue/guideTexts';
import type { Place, WikipediaSummary } from '../../domain/catalogue/place';
import { useOpenWebUrl } from '../../hooks/useOpenUrl';
import { useLanguage } from '../../i18n/useLanguage';
import { useGuideTextsQuery } from '../../queries/snapshotFiles';
import { buildHistoricalDictionaryUrl } from '../../sources/recordUrls';
import { TextLink } from '../../ui/controls/TextLink';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { CaptionLink } from './CaptionLink';

/** Starts with the sentence that says what the place is, so that today's hours follow closely. */
function GuideText({ sentences, historicalDictionaryId }: PlaceText): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const openWebUrl = useOpenWebUrl();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View style={styles.container}>
      <Text variant="prose" selectable>
        {isExpanded ? sentences.join(' ') : sentences[0]}
      </Text>
      <View style={styles.footer}>
        {!isExpanded && (
          <TextLink label={t('place.readMore')} onPress={() => setIsExpanded(true)} />
        )}
        <Text variant="caption" colour="textSecondary" style={styles.credit}>
          {t('place.modelWritten')}
        </Text>
      </View>
      {historicalDictionaryId && (
        <CaptionLink
          label={t('place.historicalDictionary')}
          onPress={() => openWebUrl(buildHistoricalDictionaryUrl(historicalDictionaryId, language))}
        />
      )}
    </View>
  );
}

function Summary({ text, articleTitle, articleUrl }: WikipediaSummary): ReactNode {
  const { t } = useTranslation();
  const openWebUrl = useOpenWebUrl();

  return (
    <View style={styles.container}>
      <Text variant="prose" selectable accessibilityLanguage="de">
        {text}
      </Text>
      <CaptionLink
        label={t('place.summaryCredit', { articleTitle })}
        onPress={() => openWebUrl(articleUrl)}
      />
    </View>
  );
}

/** The guide's text about `place`, or else its German Wikipedia summary. */
export function PlaceDescription({ place }: { place: Place }): ReactNode {
  const { data: texts, isPending } = useGuideTextsQuery();
  if (isPending) return null;
  const guideText = texts && findPlaceText(texts, place);
  if (guideText) return <GuideText {...guideText} />;
  return place.summary && <Summary {...place.summary} />;
}

const styles = StyleSheet.create({
  // The touch target of the last link supplies most of the space above the next section.
  container: { marginBottom: -spacing.md, paddingTop: spacing.md },
  footer: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  credit: { paddingVertical: spacing.xs },
});
