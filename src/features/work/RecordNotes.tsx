import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PRINT_TECHNIQUE_IDS } from '../../domain/catalogue/annotations/technique';
import type { WorkDetail } from '../../domain/catalogue/work';
import { formatArtistName } from '../../i18n/workLabels';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

function Note({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" colour="textSecondary" style={styles.note}>
      {text}
    </Text>
  );
}

export function RacistTermsNote(): ReactNode {
  const { t } = useTranslation();
  return <Note text={t('work.notes.racistTerms')} />;
}

/** Renders nothing unless `work` is dated after the death of one of its artists. */
export function PosthumousNote({ work }: { work: WorkDetail }): ReactNode {
  const { t } = useTranslation();
  const artist = work.artists.find(({ id }) => id === work.posthumousArtistId);
  if (!artist) return null;

  const isPrint = PRINT_TECHNIQUE_IDS.some((id) => id === work.techniques?.[0]?.id);
  const values = { name: formatArtistName(artist.name, t), year: artist.deathYear };
  return <Note text={t(isPrint ? 'work.notes.laterPrint' : 'work.notes.laterDate', values)} />;
}

const styles = StyleSheet.create({
  note: { paddingBottom: spacing.xs },
});
