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

/** Returns the content of each JSON file in `directory` by its base name, in name order. */
export function readJsonDirectory<Value>(
  directory: string,
  schema: Schema<Value>,
): Record<string, Value> {
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  return Object.fromEntries(
    fileNames
      .sort()
      .map((fileName) => [
        path.basename(fileName, '.json'),
        readJsonFile(path.join(directory, fileName), schema),
      ]),
  );
}

/** Reads the files named `<list position>-<id>.json` in `directory`, in list order. */
export function readNumberedJsonFiles<Value>(
  directory: string,
  schema: Schema<Value>,
): (Value & { id: string })[] {
  return Object.entries(readJsonDirectory(directory, schema)).map(([baseName, value]) => ({
    id: baseName.replace(/^\d+-/, ''),
    ...value,
  }));
}

export function writeSortedJsonFile(filePath: string, valuesByKey: Record<string, unknown>): void {
  const entries = Object.entries(valuesByKey).sort(([first], [second]) =>
    first < second ? -1 : 1,
  );
  writeFileAtomically(filePath, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
}
