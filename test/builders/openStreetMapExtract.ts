import type { ExtractRow } from '../../catalogue/openstreetmap/extract';

/** Returns an extract whose rows are museums in Testwil, except for the fields that `rows` set. */
export function buildExtract(rows: Partial<ExtractRow>[]): Uint8Array {
  const defaults = {
    r: 'museen',
    id: 'n1',
    name: 'Museum Muster',
    lat: 46.76,
    lng: 7.63,
    kt: 'BE',
    ort: 'Testwil',
  };
  return Buffer.from(JSON.stringify(rows.map((row) => ({ ...defaults, ...row }))));
}
