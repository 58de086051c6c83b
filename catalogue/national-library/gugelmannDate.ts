import type { WorkDate } from '../../src/domain/catalogue/workDate';
import { parsePartialDates } from '../works/partialDate';

/** Parses `exakt: <date>`, `von: <date>, bis: <date>`, `vor: <date>` and `ab: <date>`. */
export function parseGugelmannDate(text: string): WorkDate | null {
  const [start, end] = parsePartialDates(text);
  if (!start) return null;
  if (text.startsWith('exakt:')) return start;
  if (text.startsWith('vor:')) return { ...start, qualifier: 'before' };
  if (text.startsWith('ab:')) return { ...start, qualifier: 'from' };
  if (text.startsWith('von:') && end) return { ...start, end };
  throw new Error(`Unsupported date format: ${text}`);
}
