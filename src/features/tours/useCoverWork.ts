import { findBundledWork } from '../../domain/catalogue/bundledWorks';
import type { Tour } from '../../domain/catalogue/tour';
import type { WorkDetail } from '../../domain/catalogue/work';
import { useServices } from '../../services/services';

/** A cover is a daily work or a featured painting, so its image is bundled. */
export function useCoverWork({ coverWorkId }: Tour): WorkDetail | undefined {
  const { snapshot } = useServices();
  return coverWorkId ? findBundledWork(snapshot, coverWorkId) : undefined;
}
