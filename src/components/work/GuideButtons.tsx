import { useNavigation } from '@react-navigation/native';
import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStartPlaylist } from '../../hooks/useStartPlaylist';
import { Button } from '../../ui/controls/Button';
import { ButtonRow } from '../../ui/controls/ButtonRow';

const GUIDES = [
  { screen: 'AudioGuide', labelKey: 'work.listen', icon: Headphones },
  { screen: 'LookClosely', labelKey: 'work.lookClosely', icon: undefined },
] as const;

interface GuideButtonsProps {
  workId: string;
  /** Its button comes first and has the accent colour. */
  primaryScreen: (typeof GUIDES)[number]['screen'];
}

export function GuideButtons({ workId, primaryScreen }: GuideButtonsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startPlaylist = useStartPlaylist();
  const actions = {
    AudioGuide: () => startPlaylist({ items: [{ kind: 'work', id: workId }] }),
    LookClosely: () => navigation.navigate('LookClosely', { workId }),
  };
  const guides = GUIDES[0].screen === primaryScreen ? GUIDES : [...GUIDES].reverse();
  return (
    <ButtonRow>
      {guides.map(({ screen, labelKey, icon }) => (
        <Button
          key={screen}
          label={t(labelKey)}
          icon={icon}
          variant={screen === primaryScreen ? 'primary' : 'secondary'}
          onPress={actions[screen]}
        />
      ))}
    </ButtonRow>
  );
}
