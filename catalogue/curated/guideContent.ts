import path from 'node:path';

import { type } from 'arktype';

import { readJsonDirectory, readJsonFile } from '../json';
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
  return {
    works: readJsonDirectory(path.join(guideDirectory, 'works'), workFileSchema),
    artists: readJsonFile(path.join(guideDirectory, 'artists.json'), artistsFileSchema),
    places: readJsonDirectory(path.join(guideDirectory, 'places'), placeFileSchema),
    techniques: readJsonFile(path.join(guideDirectory, 'techniques.json'), techniquesFileSchema),
  };
}
