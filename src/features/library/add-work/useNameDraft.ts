import { useState } from 'react';

import { useDraft } from '../../../components/forms/useDraft';

/** The name in a `NewGroupForm` and its setter. It is null while the form is collapsed. */
export function useNameDraft(draftKey: string): [string | null, (name: string | null) => void] {
  const { draft, setDraft, discardDraft } = useDraft(draftKey);
  const [isExpanded, setIsExpanded] = useState(false);

  function setName(name: string | null): void {
    setIsExpanded(name !== null);
    if (name) setDraft({ texts: { name }, baseTexts: {} });
    else discardDraft();
  }

  return [draft?.texts.name ?? (isExpanded ? '' : null), setName];
}
