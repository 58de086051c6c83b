import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HeaderActions } from '../../components/HeaderActions';
import { QueryContent } from '../../components/states/QueryContent';
import { ZoomableImage } from '../../components/work/ZoomableImage';
import { useLanguage } from '../../i18n/useLanguage';
import { useGuideTextsQuery } from '../../queries/snapshotFiles';
import { useWorkQuery } from '../../queries/works';
import { GuideHeader } from './GuideHeader';
import { GuidePlayer } from './GuidePlayer';
import { VoiceSettingsButton } from './voices/VoiceSettingsButton';

export function AudioGuideScreen({ route }: StaticScreenProps<{ workId: string }>): ReactNode {
  const language = useLanguage();
  const workQuery = useWorkQuery(route.params.workId);
  const textsQuery = useGuideTextsQuery();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  // A sentence index is valid for one script only, so another script gets a new player.
  const playerKey = `${route.params.workId}/${language}`;

  return (
    <QueryContent query={workQuery}>
      {(work) => (
        <View style={[styles.fill, isLandscape && styles.row]}>
          {isLandscape ? (
            <>
              <HeaderActions>
                <VoiceSettingsButton />
              </HeaderActions>
              <ZoomableImage work={work} />
            </>
          ) : (
            <GuideHeader work={work} />
          )}
          <View style={isLandscape ? styles.sidePanel : styles.fill}>
            <QueryContent query={textsQuery}>
              {(texts) => (
                <GuidePlayer key={playerKey} work={work} texts={texts} language={language} />
              )}
            </QueryContent>
          </View>
        </View>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  sidePanel: { width: '58%' },
});
