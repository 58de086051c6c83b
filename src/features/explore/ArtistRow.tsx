import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ArtistSummary } from '../../domain/catalogue/artist';
import { formatArtistName, formatLifeDates } from '../../i18n/workLabels';
import { ListRow } from '../../ui/lists/ListRow';

interface ArtistRowProps {
  artist: ArtistSummary;
  leading?: ReactNode;
}

export function ArtistRow({ artist, leading }: ArtistRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workCountLabel = artist.workCount > 0 && t('common.workCount', { count: artist.workCount });
  return (
    <ListRow
      title={formatArtistName(artist.name, t)}
      subtitle={[formatLifeDates(artist, t), workCountLabel].filter(Boolean).join(' · ')}
      leading={leading}
      onPress={() => navigation.navigate('Artist', { artistId: artist.id })}
    />
  );
}
