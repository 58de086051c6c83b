import path from 'node:path';

import { type } from 'arktype';

import { COLOUR_IDS } from '../../src/domain/catalogue/colour';
import { readJsonFile, writeSortedJsonFile } from '../json';

const FILE_NAME = 'image-metrics.json';

const imageMetricsSchema = type({
  colour: type.enumerated(...COLOUR_IDS),
  thumbHash: 'string.base64',
});

export type ImageMetrics = typeof imageMetricsSchema.infer;
type MetricsByWorkId = Record<string, ImageMetrics>;

export function readImageMetrics(contentDirectory: string): MetricsByWorkId {
  const filePath = path.join(contentDirectory, FILE_NAME);
  return readJsonFile(filePath, type({ '[string]': imageMetricsSchema }));
}

export function writeImageMetrics(contentDirectory: string, metrics: MetricsByWorkId): void {
  writeSortedJsonFile(path.join(contentDirectory, FILE_NAME), metrics);
}
