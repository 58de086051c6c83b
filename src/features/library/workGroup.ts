import { COUNT_LIMITS } from '../../domain/library/limits';

/** What collections and exhibitions have in common. */
export interface WorkGroup {
  id: string;
  name: string;
  workIds: string[];
}

/** Each key is also the name of a locale section. */
export const GROUP_KINDS = {
  collections: { nameField: 'collectionName', maxWorkCount: COUNT_LIMITS.collectionWorks },
  exhibitions: { nameField: 'exhibitionTitle', maxWorkCount: COUNT_LIMITS.exhibitionWorks },
} as const;

export type GroupKind = keyof typeof GROUP_KINDS;
