import path from 'node:path';

import { type } from 'arktype';

import { listJsonFilePaths, readJsonFile } from '../json';
import { buildLocalizedSchema } from './localizedSchema';

// The player speaks each string as one utterance, so only its last character may end a sentence.
const sentenceSchema = type(/^\p{Lu}[^.!?()[\]'"ß]+[.!?]$/u).describe(
  'one sentence without abbreviations, brackets, straight quotes or ß',
);

const workTextSchema = type({
  description: sentenceSchema.array().atLeastLength(3).atMostLength(4),
  'significance?': sentenceSchema.array().atLeastLength(1).atMostLength(4),
  lookingPrompt: sentenceSchema,
});

const workFileSchema = buildLocalizedSchema(workTextSchema);
const artistTextSchema = sentenceSchema.array().exactlyLength(2);
const artistsFileSchema = type({ '[string]': buildLocalizedSchema(artistTextSchema) });
const placeFileSchema = buildLocalizedSchema(
  sentenceSchema.array().atLeastLength(2).atMostLength(6),
).and({ 'historicalDictionaryId?': /^\d{6}$/ });
const techniquesFileSchema = type({ '[string]': buildLocalizedSchema(sentenceSchema) });

/** The texts in all languages, by work id, artist id, place id and technique id. */
export interface GuideContent {
  works: Record<string, typeof workFileSchema.infer>;
  artists: typeof artistsFileSchema.infer;
  places: Record<string, typeof placeFileSchema.infer>;
  techniques: typeof techniquesFileSchema.infer;
}

export function readGuideContent(contentDirectory: string): GuideContent {
  const guideDirectory = path.join(contentDirectory, 'guide');
  const works: GuideContent['works'] = {};
  for (const filePath of listJsonFilePaths(path.join(guideDirectory, 'works'))) {
    works[path.basename(filePath, '.json')] = readJsonFile(filePath, workFileSchema);
  }
  return {
    works,
    artists: readJsonFile(path.join(guideDirectory, 'artists.json'), artistsFileSchema),
    places: Object.fromEntries(
      listJsonFilePaths(path.join(guideDirectory, 'places')).map((filePath) => [
        path.basename(filePath, '.json'),
        readJsonFile(filePath, placeFileSchema),
      ]),
    ),
    techniques: readJsonFile(path.join(guideDirectory, 'techniques.json'), techniquesFileSchema),
  };
}
