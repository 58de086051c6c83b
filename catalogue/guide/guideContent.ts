import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type } from 'arktype';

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

/** Reads and validates `contentDirectory`. An id in `workIds` that has no file is omitted. */
export function readGuideContent(contentDirectory: string, workIds: string[]): GuideContent {
  const works: GuideContent['works'] = {};
  for (const workId of workIds) {
    const filePath = path.join(contentDirectory, 'works', `${workId}.json`);
    if (existsSync(filePath)) works[workId] = readJsonFile(filePath, workFileSchema);
  }
  return {
    works,
    artists: readJsonFile(path.join(contentDirectory, 'artists.json'), artistsFileSchema),
    techniques: readJsonFile(path.join(contentDirectory, 'techniques.json'), techniquesFileSchema),
  };
}

function readJsonFile<Content>(
  filePath: string,
  schema: { assert: (data: unknown) => Content },
): Content {
  try {
    return schema.assert(JSON.parse(readFileSync(filePath, 'utf8')));
  } catch (error) {
    throw new Error(`Invalid guide content in ${filePath}: ${String(error)}`, { cause: error });
  }
}
