import { useNavigation } from '@react-navigation/native';
import Columns2 from 'lucide-react-native/icons/columns-2';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderActions } from '../../components/HeaderActions';
import { FavouriteButton } from '../../components/work/FavouriteButton';
import type { WorkDetail } from '../../domain/catalogue/work';
import { useShareText } from '../../hooks/useShareText';
import { formatShareText } from '../../i18n/citation';
import { IconButton } from '../../ui/controls/IconButton';

export function WorkActions({ work }: { work: WorkDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareText = useShareText();
  const workId = work.id;

  return (
    <HeaderActions>
      <FavouriteButton workId={workId} />
      <IconButton
        label={t('work.addTo')}
        icon={FolderPlus}
        onPress={() => navigation.navigate('AddWork', { workId })}
      />
      <IconButton
        label={t('work.compare')}
        icon={Columns2}
        onPress={() => navigation.navigate('Compare', { workId })}
      />
      <IconButton
        label={t('work.share')}
        icon={Share}
        onPress={() => shareText(formatShareText(work, t))}
      />
    </HeaderActions>
  );
}
