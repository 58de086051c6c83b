import { useIsFocused, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/lists/ListRow';
import { useTrashQuery } from './trashQueries';

/** Renders nothing while the trash is empty. */
export function TrashLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entryCount = useTrashQuery({ enabled: useIsFocused() }).data?.length;
  if (!entryCount) return null;

  return (
    <ListRow
      title={t('journal.trash.title')}
      detail={String(entryCount)}
      leading={<Icon icon={Trash} size={20} colour="textSecondary" />}
      onPress={() => navigation.navigate('JournalTrash')}
    />
  );
}
