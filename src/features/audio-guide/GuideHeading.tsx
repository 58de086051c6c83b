import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenPlace } from '../../hooks/useOpenPlace';
import { useOpenWork } from '../../hooks/useOpenWork';
import { IconButton } from '../../ui/controls/IconButton';
import { Touchable } from '../../ui/controls/Touchable';
import { ContentColumn } from '../../ui/layout/ContentColumn';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useIsTextLarge } from '../../ui/useIsTextLarge';
import type { Guide } from './model/guide';
import { getAdjacentPosition, type PlaylistPosition } from './model/playlistPosition';
import { usePlayer } from './player/usePlayer';

const STEP_BUTTONS = [
  { step: -1, labelKey: 'audioGuide.previous', icon: SkipBack },
  { step: 1, labelKey: 'audioGuide.next', icon: SkipForward },
] as const;

function SubjectLink({ guide: { subject, title, subtitle } }: { guide: Guide }): ReactNode {
  const openWork = useOpenWork();
  const openPlace = useOpenPlace();
  // The heading does not scroll, so it yields its height to the transcript, which repeats it.
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable
      role="link"
      onPress={() =>
        subject.kind === 'work' ? openWork(subject.work.id) : openPlace(subject.place.id)
      }
      style={styles.link}
    >
      <Text variant="heading" role="heading" numberOfLines={isTextLarge ? 1 : 2}>
        {title}
      </Text>
      {subtitle && !isTextLarge ? (
        <Text variant="caption" colour="textSecondary" numberOfLines={1}>
          {subtitle}
        </Text>
      ) : null}
    </Touchable>
  );
}

interface GuideHeadingProps {
  guide: Guide | null | undefined;
  position: PlaylistPosition;
}

/** Names the current item, links to its record, and steps through the playlist. */
export function GuideHeading({ guide, position }: GuideHeadingProps): ReactNode {
  const { t } = useTranslation();
  const { stepItem } = usePlayer();
  return (
    <ContentColumn style={styles.row}>
      <View style={styles.texts}>{guide && <SubjectLink guide={guide} />}</View>
      {position.playlist.items.length > 1 && (
        <View style={styles.stepButtons}>
          {STEP_BUTTONS.map(({ step, labelKey, icon }) => (
            <IconButton
              key={step}
              label={t(labelKey)}
              icon={icon}
              isDisabled={!getAdjacentPosition(position, step)}
              onPress={() => stepItem(step)}
            />
          ))}
        </View>
      )}
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  // Aligned at the top, so that the step buttons do not move with the length of the title.
  row: { alignItems: 'flex-start', flexDirection: 'row', paddingVertical: spacing.xs },
  texts: { flex: 1 },
  link: { justifyContent: 'center' },
  stepButtons: { flexDirection: 'row', marginRight: -spacing.sm },
});
