import path from 'node:path';

import { type, type Type } from 'arktype';

import type { LocalizedText } from '../../src/domain/language';
import { TEXT_LIMITS, type TextField } from '../../src/domain/library/limits';
import { readNumberedJsonFiles } from '../json';
import { buildLocalizedSchema } from './localizedSchema';

/** The introduction of a story's copy ends with a credit of at most this length. */
const COPY_CREDIT_LENGTH = 100;

/** A story can be copied into the library, so its texts have the limits of an exhibition. */
function buildTextSchema(field: TextField, reservedLength = 0): Type<LocalizedText> {
  return buildLocalizedSchema(
    type('string > 0').atMostLength(TEXT_LIMITS[field].max - reservedLength),
  );
}

const storyWorkSchema = type({ workId: 'string', text: buildTextSchema('exhibitionWorkNote') });

const storySchema = type({
  title: buildTextSchema('exhibitionTitle'),
  intro: buildTextSchema('exhibitionIntro', COPY_CREDIT_LENGTH),
  works: storyWorkSchema.array().atLeastLength(6).atMostLength(10),
});

export type StoryContent = typeof storySchema.infer & { id: string };

export function readStories(contentDirectory: string): StoryContent[] {
  return readNumberedJsonFiles(path.join(contentDirectory, 'stories'), storySchema);
}
