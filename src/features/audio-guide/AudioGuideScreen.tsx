import { useIsFocused } from '@react-navigation/native';
import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenTab } from '../../hooks/useOpenTab';
import { useWakeLock } from '../../hooks/useWakeLock';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { ContentColumn } from '../../ui/layout/ContentColumn';
import { GuidePlayer } from './GuidePlayer';
import { usePlayer } from './player/usePlayer';

export function AudioGuideScreen(): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { position, isPlaying } = usePlayer();
  useWakeLock(useIsFocused() && isPlaying);

  if (position) return <GuidePlayer position={position} />;
  return (
    <ContentColumn>
      <EmptyState
        icon={Headphones}
        title={t('audioGuide.emptyTitle')}
        message={t('audioGuide.emptyMessage')}
        action={{ label: t('common.tabs.Explore'), onPress: () => openTab('Explore') }}
      />
    </ContentColumn>
  );
}
