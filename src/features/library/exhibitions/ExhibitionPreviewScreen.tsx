import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayAllButton } from '../../../components/audio/PlayAllButton';
import { ExhibitionPresentation } from '../../../components/exhibition/ExhibitionPresentation';
import { QueryContent } from '../../../components/states/QueryContent';
import { buildExhibitionPlaylist } from '../../../domain/library/exhibitionPlaylist';
import { useExhibitionQuery, useSetExhibitionMembershipMutation } from './exhibitionQueries';

export function ExhibitionPreviewScreen({
  route,
}: StaticScreenProps<{ exhibitionId: string }>): ReactNode {
  const { t } = useTranslation();
  const { exhibitionId } = route.params;
  const { mutate: setMembership } = useSetExhibitionMembershipMutation();
  return (
    <QueryContent query={useExhibitionQuery(exhibitionId)}>
      {(exhibition) => (
        <ExhibitionPresentation
          key={exhibitionId}
          exhibition={exhibition}
          subtitle={t('exhibitions.personalExhibition')}
          actions={<PlayAllButton playlist={buildExhibitionPlaylist(exhibition)} />}
          onRemoveWork={(workId) =>
            setMembership({ groupId: exhibitionId, workId, isMember: false })
          }
        />
      )}
    </QueryContent>
  );
}
