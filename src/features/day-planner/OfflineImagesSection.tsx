import { keepPreviousData } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImageReference } from '../../domain/catalogue/imageReference';
import type { Place } from '../../domain/catalogue/place';
import type { DayPlan } from '../../domain/library/dayPlan';
import { formatByteCount } from '../../i18n/formatByteCount';
import { useCatalogueQuery } from '../../queries/catalogueQuery';
import { useSaveImages } from '../../queries/images/useSaveImages';
import { useLibraryMutation } from '../../queries/libraryQuery';
import { listPlaceImages } from '../../storage/catalogue/placeImages';
import { setPlanSavedOffline } from '../../storage/library/dayPlanRepository';
import { Button } from '../../ui/controls/Button';
import { Notice } from '../../ui/feedback/Notice';
import { StepProgress } from '../../ui/feedback/StepProgress';
import { Section } from '../../ui/layout/Section';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { StatusLine } from './StatusLine';
import { TextButton } from './TextButton';

function OfflineControls({ plan, images }: { plan: DayPlan; images: ImageReference[] }): ReactNode {
  const { t } = useTranslation();
  const flagUpdate = useLibraryMutation('dayPlans', (library, isSavedOffline: boolean) =>
    setPlanSavedOffline(library, plan.id, isSavedOffline),
  );
  const { status, totalCount, savedCount, missingBytes, saveImages, cancelSaving } = useSaveImages(
    images,
    () => flagUpdate.mutateAsync(true),
  );
  const counts = { savedCount, totalCount };

  if (status === 'saving') {
    return (
      <>
        <StepProgress
          label={t('dayPlanner.offline.progress', counts)}
          stepCount={1}
          stepIndex={0}
          stepFraction={savedCount / totalCount}
        />
        <Button label={t('common.cancel')} onPress={cancelSaving} />
      </>
    );
  }
  if (status === 'offline' || status === 'failed') {
    const action = { label: t('common.retry'), onPress: saveImages };
    return <Notice isError message={t(`dayPlanner.offline.${status}`, counts)} action={action} />;
  }

  const size =
    status === 'complete'
      ? t('dayPlanner.offline.noDownload')
      : t('dayPlanner.offline.size', { size: formatByteCount(missingBytes, t) });
  return (
    <>
      {status === 'complete' && plan.isSavedOffline ? (
        <StatusLine icon={Check} text={t('dayPlanner.offline.complete', { count: totalCount })} />
      ) : (
        <>
          <Text variant="caption" colour="textSecondary">
            {`${t('dayPlanner.offline.imageCount', { count: totalCount })} · ${size}`}
          </Text>
          <Button label={t('dayPlanner.offline.save')} icon={Download} onPress={saveImages} />
        </>
      )}
      {plan.isSavedOffline && (
        <TextButton
          label={t('dayPlanner.offline.remove')}
          icon={Trash}
          colour="textSecondary"
          onPress={() => flagUpdate.mutate(false)}
        />
      )}
    </>
  );
}

interface OfflineImagesSectionProps {
  plan: DayPlan;
  places: Place[];
}

export function OfflineImagesSection({ plan, places }: OfflineImagesSectionProps): ReactNode {
  const { t } = useTranslation();
  const placeIds = places.map((place) => place.id);
  const { data: images } = useCatalogueQuery<ImageReference[]>(
    ['placeImages', placeIds],
    (catalogue) => listPlaceImages(catalogue, placeIds),
    { placeholderData: keepPreviousData },
  );
  if (!images?.length) return null;

  return (
    <Section title={t('dayPlanner.offline.title')}>
      <View style={styles.controls}>
        <OfflineControls plan={plan} images={images} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs },
});
