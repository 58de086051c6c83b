import { parse } from 'csv-parse/sync';

/** Parses a CSV file with a header row that contains at least `requiredColumns`. */
export function parseCsv<Column extends string>(
  bytes: Uint8Array,
  requiredColumns: readonly Column[],
  fileName: string,
): Record<Column, string>[] {
  return parse<Record<string, string>>(Buffer.from(bytes), {
    bom: true,
    skipEmptyLines: true,
    columns: (header: string[]) => {
      const missingColumn = requiredColumns.find((column) => !header.includes(column));
      if (missingColumn) throw new Error(`${fileName} has no column named ${missingColumn}`);
      return header;
    },
  });
}
