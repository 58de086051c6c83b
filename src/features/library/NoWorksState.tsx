import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenTab } from '../../hooks/useOpenTab';
import { EmptyState } from '../../ui/feedback/EmptyState';

interface NoWorksStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** The empty state of a library list of works. Its action opens Explore. */
export function NoWorksState(props: NoWorksStateProps): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const action = { label: t('library.explore'), onPress: () => openTab('Explore') };
  return <EmptyState {...props} action={action} />;
}
