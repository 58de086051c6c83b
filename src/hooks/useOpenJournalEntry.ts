import { useNavigation } from '@react-navigation/native';

import { useNavigationGuard } from './useNavigationGuard';

export type JournalEntryParams = {
  /** An id that is not in the library opens a new entry. */
  entryId: string;
  /** The work of a new entry. */
  workId?: string;
  /** The place of a new entry. */
  placeId?: string;
};

/** Returns a function that opens the journal editor. */
export function useOpenJournalEntry(): (params: JournalEntryParams) => void {
  const navigation = useNavigation();
  const guardNavigation = useNavigationGuard();
  return (params) => {
    // `pop` returns to an open editor of this entry. Two editors would overwrite each other.
    guardNavigation(() => navigation.navigate('JournalEntry', params, { pop: true }));
  };
}
