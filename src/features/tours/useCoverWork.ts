import type { Tour } from '../../domain/catalogue/tour';
import type { WorkSummary } from '../../domain/catalogue/work';
import { useServices } from '../../services/services';

/** A cover is a daily work, so its image is bundled. */
export function useCoverWork(tour: Tour): WorkSummary | undefined {
  return useServices().snapshot.dailyWorks.find((work) => work.id === tour.coverWorkId);
}
