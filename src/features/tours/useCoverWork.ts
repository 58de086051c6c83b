import type { Tour } from '../../domain/catalogue/tour';
import type { WorkDetail } from '../../domain/catalogue/work';
import { useServices } from '../../services/services';

/** A cover is a daily work or a featured painting, so its image is bundled. */
export function useCoverWork(tour: Tour): WorkDetail | undefined {
  const { dailyWorks, featuredWorks } = useServices().snapshot;
  return [...dailyWorks, ...featuredWorks].find((work) => work.id === tour.coverWorkId);
}
