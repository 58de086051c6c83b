import type { ReactNode } from 'react';

import type { WorkSummary } from '../../domain/catalogue/work';
import { CatalogueImage, type CatalogueImageProps } from '../image/CatalogueImage';

interface WorkImageProps extends Omit<CatalogueImageProps, 'image' | 'contentFit'> {
  work: WorkSummary;
}

/** A work's image, fitted into its frame and never cropped. */
export function WorkImage({ work, ...imageProps }: WorkImageProps): ReactNode {
  return <CatalogueImage image={work} {...imageProps} />;
}
