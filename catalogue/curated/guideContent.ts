import { existsSync } from 'node:fs';
import path from 'node:path';

import { type } from 'arktype';

import { readJsonFile } from '../json';

// The player speaks each string as one utterance, so only its last character may end a sentence.
const sentenceSchema = type(/^\p{Lu}[^.!?()[\]'"ß]+[.!?]$/u).describe(
  'one sentence without abbreviations, brackets, straight quotes or ß',
);

const localizedSentenceSchema = type({
  de: sentenceSchema,
  en: sentenceSchema,
  fr: sentenceSchema,
  it: sentenceSchema,
});

const workTextSchema = type({
  description: sentenceSchema.array().atLeastLength(3).atMostLength(4),
  lookingPrompt: sentenceSchema,
});

const workFileSchema = type({
  de: workTextSchema,
  en: workTextSchema,
  fr: workTextSchema,
  it: workTextSchema,
});

const artistTextSchema = sentenceSchema.array().exactlyLength(2);

const artistsFileSchema = type({
  '[string]': {
    de: artistTextSchema,
    en: artistTextSchema,
    fr: artistTextSchema,
    it: artistTextSchema,
  },
});

const techniquesFileSchema = type({ '[string]': localizedSentenceSchema });

/** The texts in all languages, by work id, artist id and German technique term. */
export interface GuideContent {
  works: Record<string, typeof workFileSchema.infer>;
  artists: typeof artistsFileSchema.infer;
  techniques: typeof techniquesFileSchema.infer;
}

/** Reads and validates `guideDirectory`. An id in `workIds` that has no file is omitted. */
export function readGuideContent(guideDirectory: string, workIds: string[]): GuideContent {
  const works: GuideContent['works'] = {};
  for (const workId of workIds) {
    const filePath = path.join(guideDirectory, 'works', `${workId}.json`);
    if (existsSync(filePath)) works[workId] = readJsonFile(filePath, workFileSchema);
  }
  return {
    works,
    artists: readJsonFile(path.join(guideDirectory, 'artists.json'), artistsFileSchema),
    techniques: readJsonFile(path.join(guideDirectory, 'techniques.json'), techniquesFileSchema),
  };
}
