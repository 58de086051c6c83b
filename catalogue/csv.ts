import { parse } from 'csv-parse/sync';

/** Parses a CSV file with a header row that contains at least `requiredColumns`. */
export function parseCsv<Column extends string>(
  bytes: Uint8Array,
  requiredColumns: readonly Column[],
  fileName: string,
): Record<Column, string>[] {
  const text = new TextDecoder().decode(bytes);
  return parse<Record<string, string>>(text, {
    // No column name contains a delimiter, so the first one in the file is that of the header.
    delimiter: text.match(/[,;\t]/)?.[0],
    recordDelimiter: ['\r\n', '\n', '\r'],
    trim: true,
    skipRecordsWithEmptyValues: true,
    skipEmptyLines: true,
    columns: (header: string[]) => {
      const missingColumn = requiredColumns.find((column) => !header.includes(column));
      if (missingColumn) throw new Error(`${fileName} has no column named ${missingColumn}`);
      return header;
    },
  });
}
