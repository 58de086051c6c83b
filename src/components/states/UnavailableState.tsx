import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenTab } from '../../hooks/useOpenTab';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { ContentColumn } from '../../ui/layout/ContentColumn';

/** The screen for a missing record or an unknown link. */
export function UnavailableState(): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <ContentColumn>
      <EmptyState
        icon={FileX}
        title={t('common.noLongerAvailable')}
        message={t('common.noLongerAvailableMessage')}
        action={{ label: t('common.goToToday'), onPress: () => openTab('Today') }}
      />
    </ContentColumn>
  );
}
