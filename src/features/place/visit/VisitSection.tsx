import Accessibility from 'lucide-react-native/icons/accessibility';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import Navigation from 'lucide-react-native/icons/navigation';
import Ticket from 'lucide-react-native/icons/ticket';
import TramFront from 'lucide-react-native/icons/tram-front';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { hasOpenStreetMapData, type Place } from '../../../domain/catalogue/place';
import type { NearestStop } from '../../../domain/catalogue/transportStop';
import { getWebHost } from '../../../domain/webUrl';
import { useOpenUrl, useOpenWebUrl } from '../../../hooks/useOpenUrl';
import { formatDistance } from '../../../i18n/placeLabels';
import { useLanguage } from '../../../i18n/useLanguage';
import { buildDirectionsUrl } from '../../../sources/mapUrls';
import { buildStopTimetableUrl } from '../../../sources/timetableUrls';
import { Section } from '../../../ui/layout/Section';
import { OpeningHoursRow } from './OpeningHoursRow';
import { FactRow, LinkRow } from './VisitRow';

function HoursRow({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  if (place.openingHours) return <OpeningHoursRow openingHours={place.openingHours} />;
  if (place.category === 'townscape') return null;
  return <FactRow icon={Clock} text={t('place.hours.notRecorded')} />;
}

function WebsiteRow({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const openWebUrl = useOpenWebUrl();
  const host = getWebHost(url);
  if (!host) return null;
  return (
    <LinkRow
      icon={Globe}
      title={t('place.website')}
      subtitle={host}
      onPress={() => openWebUrl(url)}
    />
  );
}

function StopRow({
  stop,
  isApproximate,
}: {
  stop: NearestStop;
  isApproximate: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const distance = formatDistance(stop.distanceKm, useLanguage());
  return (
    <LinkRow
      icon={TramFront}
      title={stop.name}
      subtitle={isApproximate ? t('place.nearbyStop') : t('place.nearestStop', { distance })}
      onPress={() => openUrl(buildStopTimetableUrl(stop))}
    />
  );
}

/** When a place is open and how to get there. An unknown fee or wheelchair access is omitted. */
export function VisitSection({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { website, hasFee, isWheelchairAccessible, nearestStop } = place;
  const credits = [
    hasOpenStreetMapData(place) && t('place.visitorDataCredit'),
    nearestStop && t('place.stopCredit'),
  ];

  return (
    <Section title={t('place.visit')} footnote={credits.filter(Boolean).join(' ')}>
      <HoursRow place={place} />
      {website && <WebsiteRow url={website} />}
      {hasFee !== null && <FactRow icon={Ticket} text={t(hasFee ? 'place.fee' : 'place.noFee')} />}
      {isWheelchairAccessible !== null && (
        <FactRow
          icon={Accessibility}
          text={t(isWheelchairAccessible ? 'place.wheelchairAccess' : 'place.noWheelchairAccess')}
        />
      )}
      {nearestStop && <StopRow stop={nearestStop} isApproximate={place.isApproximate} />}
      <LinkRow
        icon={Navigation}
        title={t('place.directions')}
        onPress={() => openUrl(buildDirectionsUrl(place, Platform.OS))}
      />
    </Section>
  );
}
