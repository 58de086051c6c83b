/** Adds a work to a group or removes it. Applying a change twice equals applying it once. */
export interface MembershipChange {
  /** The id of a collection or an exhibition. */
  groupId: string;
  workId: string;
  isMember: boolean;
}
