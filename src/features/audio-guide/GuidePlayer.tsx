import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HeaderActions } from '../../components/HeaderActions';
import { QueryContent } from '../../components/states/QueryContent';
import { ZoomableImage } from '../../components/work/ZoomableImage';
import { ContentColumn } from '../../ui/layout/ContentColumn';
import { GuideHeading } from './GuideHeading';
import { GuidePicture } from './GuidePicture';
import { GuideTranscript } from './GuideTranscript';
import type { PlaylistPosition } from './model/playlistPosition';
import { usePlayer } from './player/usePlayer';
import { PlayerControls } from './PlayerControls';
import { PlayerProgress } from './PlayerProgress';
import { VoiceSettingsButton } from './voices/VoiceSettingsButton';

/** A constant element, so that the native header is not updated with each sentence. */
const HEADER_ACTIONS = <VoiceSettingsButton />;

export function GuidePlayer({ position }: { position: PlaylistPosition }): ReactNode {
  const { guideQuery } = usePlayer();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const subject = guideQuery.data?.subject;
  const hasSideImage = isLandscape && subject?.kind === 'work';
  // In landscape the transcript needs the height, so only a playlist's buttons keep the heading.
  const hasHeading = !isLandscape || position.playlist.items.length > 1;

  return (
    <View style={[styles.fill, hasSideImage && styles.row]}>
      <HeaderActions>{HEADER_ACTIONS}</HeaderActions>
      {hasSideImage && <ZoomableImage key={subject.work.id} work={subject.work} />}
      {!isLandscape && <GuidePicture subject={subject} />}
      <View style={hasSideImage ? styles.sidePanel : styles.fill}>
        {hasHeading && <GuideHeading guide={guideQuery.data} position={position} />}
        <View style={styles.fill}>
          <QueryContent query={guideQuery}>
            {({ script }) => <GuideTranscript key={position.itemIndex} script={script} />}
          </QueryContent>
        </View>
        <ContentColumn>
          <PlayerProgress />
          <PlayerControls />
        </ContentColumn>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  sidePanel: { width: '58%' },
});
