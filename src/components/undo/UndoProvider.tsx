import { useCallback, useState, type ReactNode } from 'react';

import { useWriteGuard } from '../../hooks/useWriteGuard';
import { UndoBar } from './UndoBar';
import { OfferUndoContext, type UndoOffer } from './useOfferUndo';

/** Holds one screen's undo stack. Offers do not expire, and undoing one reveals the previous one. */
export function UndoProvider({ children }: { children: ReactNode }): ReactNode {
  const [offers, setOffers] = useState<UndoOffer[]>([]);
  const pushOffer = useCallback((offer: UndoOffer) => setOffers((stack) => [...stack, offer]), []);
  const guardWrite = useWriteGuard();
  const lastOffer = offers.at(-1);

  function acceptOffer(offer: UndoOffer): void {
    void guardWrite(offer.undoChange, () =>
      setOffers((stack) => stack.filter((item) => item !== offer)),
    );
  }

  return (
    <OfferUndoContext value={pushOffer}>
      {children}
      {lastOffer && (
        <UndoBar
          message={lastOffer.message}
          onUndo={() => acceptOffer(lastOffer)}
          onDismiss={() => setOffers([])}
        />
      )}
    </OfferUndoContext>
  );
}
