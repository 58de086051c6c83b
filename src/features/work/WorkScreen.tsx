import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { JournalSection } from '../../components/journal/JournalSection';
import { ModelWrittenSection } from '../../components/ModelWrittenSection';
import { SettlementBanner } from '../../components/place/SettlementBanner';
import { VisitPlaceBanner } from '../../components/place/VisitPlaceBanner';
import { QueryContent } from '../../components/states/QueryContent';
import { GuideButtons } from '../../components/work/GuideButtons';
import { HeroImage } from '../../components/work/HeroImage';
import type { WorkDetail } from '../../domain/catalogue/work';
import { isHoldingCollectionId } from '../../domain/catalogue/workSource';
import { useIsScreenRestored } from '../../hooks/useIsScreenRestored';
import { useRecordViewMutation } from '../../queries/history';
import { useGuideTextsQuery, useImageDescription } from '../../queries/snapshotFiles';
import { useWorkQuery } from '../../queries/works';
import { ScrollScreen } from '../../ui/layout/ScrollScreen';
import { layout } from '../../ui/tokens';
import { CatalogueEntry } from './CatalogueEntry';
import { Classification } from './Classification';
import { Connections } from './Connections';
import { HolderBanner } from './HolderBanner';
import { ScaleDrawing } from './scale/ScaleDrawing';
import { WorkActions } from './WorkActions';
import { WorkHeading } from './WorkHeading';

/** A tap or a pinch opens the zoom screen. */
function ZoomEntryImage({ work }: { work: WorkDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openZoom = (): void => navigation.navigate('WorkZoom', { workId: work.id });
  return (
    <GestureDetector gesture={Gesture.Pinch().runOnJS(true).onStart(openZoom)}>
      <View>
        <HeroImage work={work} onPress={openZoom} accessibilityHint={t('work.openZoom')} />
      </View>
    </GestureDetector>
  );
}

/** A component, so that the mutation's status changes do not render the whole screen again. */
function ViewRecorder({ workId }: { workId: string }): null {
  const { mutate: recordView } = useRecordViewMutation();
  const isRestored = useIsScreenRestored();
  // On the first mount, not on focus: going back through several works would reverse their order.
  useEffect(() => {
    if (!isRestored) recordView(workId);
  }, [isRestored, recordView, workId]);
  return null;
}

function WorkContent({ work }: { work: WorkDetail }): ReactNode {
  const { t } = useTranslation();
  const imageDescription = useImageDescription(work.id);
  const significance = useGuideTextsQuery().data?.works[work.id]?.significance;

  return (
    <ScrollScreen>
      <ViewRecorder workId={work.id} />
      <WorkActions work={work} />
      <ZoomEntryImage work={work} />
      <WorkHeading work={work} />
      <View style={styles.actions}>
        <GuideButtons workId={work.id} primaryScreen="AudioGuide" />
        {/* A National Library collection is not exhibited, so only `CatalogueEntry` names it. */}
        {work.institution && !isHoldingCollectionId(work.source) && (
          <HolderBanner institution={work.institution} />
        )}
        {work.placeId && <VisitPlaceBanner placeId={work.placeId} />}
        {work.settlement && <SettlementBanner settlement={work.settlement} />}
      </View>
      <ModelWrittenSection title={t('work.significance')} text={significance?.join(' ')} />
      <ScaleDrawing work={work} />
      <CatalogueEntry work={work} />
      <ModelWrittenSection title={t('work.inThePicture')} text={imageDescription} />
      <Classification work={work} />
      <Connections work={work} />
      <JournalSection subject={{ workId: work.id }} />
    </ScrollScreen>
  );
}

export function WorkScreen({ route }: StaticScreenProps<{ workId: string }>): ReactNode {
  const workQuery = useWorkQuery(route.params.workId);
  return (
    <QueryContent query={workQuery}>
      {(work) => <WorkContent key={work.id} work={work} />}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  actions: { gap: layout.gutter },
});
