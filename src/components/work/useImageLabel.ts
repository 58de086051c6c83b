import { useTranslation } from 'react-i18next';

import type { WorkSummary } from '../../domain/catalogue/work';
import { formatWorkTitle } from '../../i18n/workLabels';
import { useImageDescription } from '../../queries/snapshotFiles';

/** Returns the accessibility label of a work's image: its description, or else its title. */
export function useImageLabel(work: WorkSummary): string {
  const { t } = useTranslation();
  return useImageDescription(work.id) ?? formatWorkTitle(work, t);
}
