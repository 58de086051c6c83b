import { createContext, useContext, type ReactNode } from 'react';

/** About one row of a tablet's grid, or two of a phone's. */
const UPCOMING_CELL_COUNT = 4;

/** FlashList keeps cells mounted after they have scrolled away. Those are `hidden`. */
type CellVisibility = 'visible' | 'upcoming' | 'hidden';

/** Ascending. Null until the list has reported its viewable items. */
export const VisibleIndicesContext = createContext<number[] | null>(null);

const CellVisibilityContext = createContext<CellVisibility>('visible');

function getVisibility(index: number, visibleIndices: number[] | null): CellVisibility {
  if (visibleIndices === null) return 'upcoming';
  if (visibleIndices.includes(index)) return 'visible';
  const distance = index - (visibleIndices.at(-1) ?? -1);
  return distance > 0 && distance <= UPCOMING_CELL_COUNT ? 'upcoming' : 'hidden';
}

interface CellVisibilityProviderProps {
  index: number;
  children: ReactNode;
}

export function CellVisibilityProvider({
  index,
  children,
}: CellVisibilityProviderProps): ReactNode {
  const visibility = getVisibility(index, useContext(VisibleIndicesContext));
  return <CellVisibilityContext value={visibility}>{children}</CellVisibilityContext>;
}

/** Returns the visibility of the enclosing cell of a `List`, and `visible` outside one. */
export function useCellVisibility(): CellVisibility {
  return useContext(CellVisibilityContext);
}
