import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import type { ExhibitionContent } from '../../domain/library/records';
import { getWorkNote } from '../../domain/library/workNotes';
import { useWakeLock } from '../../hooks/useWakeLock';
import { useWorkReferencesQuery, type WorkReference } from '../../queries/workReferences';
import { QueryContent } from '../states/QueryContent';
import { IntroPage, TitlePage, UnavailablePage, WorkPage } from './ExhibitionPages';
import { Pager } from './Pager';

interface ExhibitionPresentationProps {
  exhibition: ExhibitionContent;
  subtitle: string;
  /** The buttons of the title page. */
  actions: ReactNode;
  /** Offered for a work that the catalogue no longer has. */
  onRemoveWork?: (workId: string) => void;
}

/** An exhibition or a story as pages: the title, the introduction, and each work with its note. */
export function ExhibitionPresentation({
  exhibition,
  subtitle,
  actions,
  onRemoveWork,
}: ExhibitionPresentationProps): ReactNode {
  const { title, intro, workIds } = exhibition;
  const referencesQuery = useWorkReferencesQuery(workIds);
  useWakeLock(useIsFocused());

  function renderWorkPage({ workId, work }: WorkReference): ReactElement {
    const note = getWorkNote(exhibition, workId);
    if (work) return <WorkPage key={workId} work={work} note={note} />;
    const removeWork = onRemoveWork && (() => onRemoveWork(workId));
    return <UnavailablePage key={workId} note={note} onRemove={removeWork} />;
  }

  function renderPages(references: WorkReference[]): ReactElement[] {
    const titlePage = (
      <TitlePage
        key="title"
        title={title}
        subtitle={subtitle}
        workCount={workIds.length}
        coverWork={references[0]?.work ?? null}
      >
        {actions}
      </TitlePage>
    );
    const introPages = intro === '' ? [] : [<IntroPage key="intro" intro={intro} />];
    return [titlePage, ...introPages, ...references.map(renderWorkPage)];
  }

  return (
    <QueryContent query={referencesQuery}>
      {(references) => <Pager pages={renderPages(references)} />}
    </QueryContent>
  );
}
