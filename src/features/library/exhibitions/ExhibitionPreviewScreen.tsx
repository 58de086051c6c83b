import { useIsFocused, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { QueryContent } from '../../../components/states/QueryContent';
import type { Exhibition } from '../../../domain/library/records';
import { useWakeLock } from '../../../hooks/useWakeLock';
import { useWorkReferencesQuery, type WorkReference } from '../../../queries/workReferences';
import { IntroPage, TitlePage, UnavailablePage, WorkPage } from './ExhibitionPages';
import { useExhibitionQuery, useSetExhibitionMembershipMutation } from './exhibitionQueries';
import { Pager } from './Pager';

function ExhibitionPresentation({ id, title, intro, workIds }: Exhibition): ReactNode {
  const referencesQuery = useWorkReferencesQuery(workIds);
  const { mutate: setMembership } = useSetExhibitionMembershipMutation();
  useWakeLock(useIsFocused());

  const textPages = [<TitlePage key="title" title={title} workCount={workIds.length} />];
  if (intro !== '') textPages.push(<IntroPage key="intro" intro={intro} />);

  function renderWorkPage({ workId, work }: WorkReference): ReactElement {
    if (work) return <WorkPage key={workId} work={work} />;
    const removeWork = (): void => setMembership({ groupId: id, workId, isMember: false });
    return <UnavailablePage key={workId} onRemove={removeWork} />;
  }

  return (
    <QueryContent query={referencesQuery}>
      {(references) => <Pager pages={[...textPages, ...references.map(renderWorkPage)]} />}
    </QueryContent>
  );
}

export function ExhibitionPreviewScreen({
  route,
}: StaticScreenProps<{ exhibitionId: string }>): ReactNode {
  return (
    <QueryContent query={useExhibitionQuery(route.params.exhibitionId)}>
      {(exhibition) => <ExhibitionPresentation key={exhibition.id} {...exhibition} />}
    </QueryContent>
  );
}
