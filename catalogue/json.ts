import { readFileSync } from 'node:fs';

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

export function writeJsonFile(filePath: string, value: unknown): void {
  writeFileAtomically(filePath, `${JSON.stringify(value, null, 2)}\n`);
}
