import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/controls/Button';
import { ButtonRow } from '../../ui/controls/ButtonRow';
import { ListenButton } from '../audio/ListenButton';

interface GuideButtonsProps {
  workId: string;
  /** Its button comes first and has the accent colour. */
  primaryScreen: 'AudioGuide' | 'LookClosely';
}

export function GuideButtons({ workId, primaryScreen }: GuideButtonsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const item = { kind: 'work', id: workId } as const;
  const lookCloselyAction = {
    label: t('work.lookClosely'),
    onPress: () => navigation.navigate('LookClosely', { workId }),
  };
  return primaryScreen === 'AudioGuide' ? (
    <ButtonRow>
      <ListenButton item={item} variant="primary" />
      <Button {...lookCloselyAction} />
    </ButtonRow>
  ) : (
    <ButtonRow>
      <Button {...lookCloselyAction} variant="primary" />
      <ListenButton item={item} />
    </ButtonRow>
  );
}
