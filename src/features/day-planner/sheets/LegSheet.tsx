import Footprints from 'lucide-react-native/icons/footprints';
import Navigation from 'lucide-react-native/icons/navigation';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import type { PlanEdit } from '../../../domain/library/planEdits';
import type { ScheduledLeg, Waypoint } from '../../../domain/planning/travel';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { formatZurichTime } from '../../../i18n/planLabels';
import { useLanguage } from '../../../i18n/useLanguage';
import { Button } from '../../../ui/controls/Button';
import { ScrollScreen } from '../../../ui/layout/ScrollScreen';
import { Sheet } from '../../../ui/layout/Sheet';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { listLegLinks } from '../model/legLinks';
import { StatusLine } from '../StatusLine';
import { LegDurationField } from './LegDurationField';

const LINK_ICONS = { timetable: TrainFront, directions: Navigation, walking: Footprints };

interface WaypointSummaryProps {
  label: string;
  waypoint: Waypoint;
  showsTransportStop: boolean;
}

function WaypointSummary({ label, waypoint, showsTransportStop }: WaypointSummaryProps): ReactNode {
  const stopName = waypoint.transportStop?.name ?? waypoint.name;
  return (
    <View>
      <Text variant="caption" colour="textSecondary">
        {label}
      </Text>
      <Text variant="heading">{waypoint.name}</Text>
      {showsTransportStop && stopName !== waypoint.name && (
        <StatusLine icon={TrainFront} text={stopName} />
      )}
    </View>
  );
}

interface LegDetailsProps {
  leg: ScheduledLeg;
  onEdit: (edit: PlanEdit) => void;
}

function LegDetails({ leg, onEdit }: LegDetailsProps): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const links = listLegLinks(leg, useLanguage(), Platform.OS === 'android' ? 'google' : 'apple');
  const hasTimetable = links[0].kind === 'timetable';

  return (
    <ScrollScreen>
      <View style={styles.details}>
        {leg.origin && (
          <WaypointSummary
            label={t('dayPlanner.leg.departure', { time: formatZurichTime(leg.start) })}
            waypoint={leg.origin}
            showsTransportStop={hasTimetable}
          />
        )}
        <WaypointSummary
          label={t('dayPlanner.leg.destination')}
          waypoint={leg.destination}
          showsTransportStop={hasTimetable}
        />
        <View style={styles.links}>
          {links.map(({ kind, url }, index) => (
            <Button
              key={kind}
              label={t(`dayPlanner.leg.linkNames.${kind}`)}
              icon={LINK_ICONS[kind]}
              variant={index === 0 ? 'primary' : 'secondary'}
              onPress={() => openUrl(url)}
            />
          ))}
        </View>
        <LegDurationField key={leg.toId} leg={leg} onEdit={onEdit} />
      </View>
    </ScrollScreen>
  );
}

interface LegSheetProps extends Omit<LegDetailsProps, 'leg'> {
  leg: ScheduledLeg | undefined;
  isOpen: boolean;
  onClose: () => void;
}

export function LegSheet({ leg, onEdit, ...sheetProps }: LegSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('dayPlanner.leg.title')} {...sheetProps}>
      {leg && <LegDetails leg={leg} onEdit={onEdit} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md },
  links: { gap: spacing.sm, marginBottom: spacing.xs },
});
