import type { ReactNode } from 'react';

import { Sheet } from '../ui/Sheet';
import { WorkSearchList } from './WorkSearchList';

interface WorkPickerSheetProps {
  title: string;
  isOpen: boolean;
  onSelect: (workId: string) => void;
  onClose: () => void;
}

/** Selects one work by search. */
export function WorkPickerSheet({ onSelect, ...sheetProps }: WorkPickerSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <WorkSearchList onSelect={onSelect} />
    </Sheet>
  );
}
