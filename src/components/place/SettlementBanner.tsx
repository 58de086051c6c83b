import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { Settlement } from '../../domain/catalogue/annotations/workAnnotations';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { buildDirectionsUrl } from '../../sources/mapUrls';
import { Banner } from '../../ui/feedback/Banner';

/** Opens directions to a settlement, which has no screen of its own. */
export function SettlementBanner({ settlement }: { settlement: Settlement }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Banner
      icon={Navigation}
      caption={t('work.directions')}
      title={settlement.name}
      onPress={() => openUrl(buildDirectionsUrl(settlement, Platform.OS))}
    />
  );
}
