import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { WorkSummary } from '../../domain/catalogue/work';
import { WorkImage } from './WorkImage';

/** The image of a work in a list row. */
export function WorkThumbnail({ work }: { work: WorkSummary }): ReactNode {
  return <WorkImage work={work} rendition="thumbnail" isCompact style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: { height: 54, width: 72 },
});
