import { createContext, useContext } from 'react';

export interface UndoOffer {
  /** Says what was changed. */
  message: string;
  /** A mutation's `mutateAsync`. When it rejects, the offer stays. */
  undoChange: () => Promise<unknown>;
}

type OfferUndo = (offer: UndoOffer) => void;

export const OfferUndoContext = createContext<OfferUndo | null>(null);

/** Returns a function that shows an offer at the bottom of the screen, until the screen closes. */
export function useOfferUndo(): OfferUndo {
  const offerUndo = useContext(OfferUndoContext);
  if (!offerUndo) throw new Error('useOfferUndo was called outside UndoProvider');
  return offerUndo;
}
