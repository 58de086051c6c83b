import { useNavigation } from '@react-navigation/native';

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
  return (params) => {
    // The first tap of a double tap has already taken the focus from this screen.
    if (!navigation.isFocused()) return;
    // `pop` returns to an open editor of this entry. Two editors would overwrite each other.
    navigation.navigate('JournalEntry', params, { pop: true });
  };
}
