import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { QueryContent } from '../../components/QueryContent';
import { useLanguage } from '../../i18n/useLanguage';
import { useGuideTextsQuery } from '../../queries/snapshotFiles';
import { useWorkQuery } from '../../queries/works';
import { GuideHeader } from './GuideHeader';
import { GuidePlayer } from './GuidePlayer';

export function AudioGuideScreen({ route }: StaticScreenProps<{ workId: string }>): ReactNode {
  const language = useLanguage();
  const workQuery = useWorkQuery(route.params.workId);
  const textsQuery = useGuideTextsQuery();
  // A sentence index is valid for one script only, so another script gets a new player.
  const playerKey = `${route.params.workId}/${language}`;

  return (
    <QueryContent query={workQuery}>
      {(work) => (
        <>
          <GuideHeader work={work} />
          <QueryContent query={textsQuery}>
            {(texts) => (
              <GuidePlayer key={playerKey} work={work} texts={texts} language={language} />
            )}
          </QueryContent>
        </>
      )}
    </QueryContent>
  );
}
