import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { writeFileAtomically } from './atomicFile';
import { createInvalidInputError } from './errorMessage';

interface Schema<Value> {
  assert(data: unknown): Value;
}

/** Parses and validates JSON. `origin` is the file name or URL that an error message names. */
export function parseJson<Value>(bytes: Uint8Array, schema: Schema<Value>, origin: string): Value {
  try {
    return schema.assert(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (error) {
    throw createInvalidInputError(origin, error);
  }
}

export function readJsonFile<Value>(filePath: string, schema: Schema<Value>): Value {
  return parseJson(readFileSync(filePath), schema, filePath);
}

/** Returns the paths of the JSON files in `directory`, sorted by name. */
export function listJsonFilePaths(directory: string): string[] {
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  return fileNames.sort().map((fileName) => path.join(directory, fileName));
}

export function writeSortedJsonFile(filePath: string, valuesByKey: Record<string, unknown>): void {
  const entries = Object.entries(valuesByKey).sort(([first], [second]) =>
    first < second ? -1 : 1,
  );
  writeFileAtomically(filePath, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
}
