import type { CantonCode } from './canton';
import type { ThemeId } from './theme';
import type { WorkSummary } from './work';

/** What two connected works have in common. */
export type ConnectionReason =
  | { type: 'version' }
  | { type: 'series' }
  | { type: 'place'; placeName: string }
  | { type: 'artist'; artistName: string }
  | { type: 'theme'; theme: ThemeId }
  | { type: 'canton'; canton: CantonCode };

export interface Connection {
  work: WorkSummary;
  reason: ConnectionReason;
}
