import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayAllButton } from '../../components/audio/PlayAllButton';
import type { Place } from '../../domain/catalogue/place';
import type { Tour } from '../../domain/catalogue/tour';
import type { Language } from '../../domain/language';
import { buildTourTemplate } from '../../domain/planning/tourPlan';
import type { Playlist } from '../../domain/playlist';
import type { IsoDate } from '../../domain/time/zurichTime';
import { useStartDayPlan } from '../../hooks/useStartDayPlan';
import { useLanguage } from '../../i18n/useLanguage';
import { Button } from '../../ui/controls/Button';
import { ButtonRow } from '../../ui/controls/ButtonRow';
import { spacing } from '../../ui/tokens';

function buildTourPlaylist(tour: Tour, places: Place[], language: Language): Playlist {
  return {
    title: tour.titleByLang[language],
    introduction: tour.introByLang[language],
    items: places.map(({ id }) => ({
      kind: 'place',
      id,
      text: tour.stopDetails[id]?.text[language],
    })),
    isModelWritten: true,
  };
}

interface TourActionsProps {
  tour: Tour;
  places: Place[];
  /** The date of the new day plan. */
  date: IsoDate;
}

export function TourActions({ tour, places, date }: TourActionsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { startDayPlan, isPending } = useStartDayPlan();
  const title = tour.titleByLang[language];

  return (
    <View style={styles.actions}>
      <ButtonRow>
        <Button
          variant="primary"
          label={t('tours.startAsDayPlan')}
          isBusy={isPending}
          isDisabled={places.length === 0}
          onPress={() => startDayPlan({ ...buildTourTemplate(tour, places), title, date })}
        />
        <PlayAllButton playlist={buildTourPlaylist(tour, places, language)} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { paddingBottom: spacing.md },
});
