import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceRow } from '../../components/place/PlaceRow';
import { UnavailableRow } from '../../components/states/UnavailableRow';
import { WorkRow } from '../../components/work/WorkRow';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { useOpenWork } from '../../hooks/useOpenWork';
import { usePlaceQuery } from '../../queries/places';
import { useWorkQuery } from '../../queries/works';
import { IconButton } from '../../ui/controls/IconButton';

interface LinkedWorkRowProps {
  workId: string;
  onUnlink: () => void;
}

interface LinkedPlaceRowProps {
  placeId: string;
  onUnlink: () => void;
}

export function LinkedWorkRow({ workId, onUnlink }: LinkedWorkRowProps): ReactNode {
  const { t } = useTranslation();
  const openWork = useOpenWork();
  const work = useWorkQuery(workId).data;
  if (work === undefined) return null;
  if (work === null) return <UnavailableRow onRemove={onUnlink} />;

  return (
    <WorkRow
      work={work}
      onPress={() => openWork(workId)}
      actions={<IconButton label={t('journal.unlinkWork')} icon={X} onPress={onUnlink} />}
    />
  );
}

export function LinkedPlaceRow({ placeId, onUnlink }: LinkedPlaceRowProps): ReactNode {
  const { t } = useTranslation();
  const openPlace = useOpenPlace();
  const place = usePlaceQuery(placeId).data;
  if (place === undefined) return null;
  if (place === null) return <UnavailableRow onRemove={onUnlink} />;

  return (
    <PlaceRow
      place={place}
      onPress={() => openPlace(placeId)}
      actions={<IconButton label={t('journal.unlinkPlace')} icon={X} onPress={onUnlink} />}
    />
  );
}
