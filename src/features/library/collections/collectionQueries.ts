import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';

import type { Collection } from '../../../domain/library/records';
import {
  useLibraryMutation,
  useLibraryQuery,
  usePagedLibraryQuery,
} from '../../../queries/libraryQuery';
import { useServices } from '../../../services/services';
import {
  addWorkToCollection,
  createCollection,
  deleteCollection,
  getCollection,
  listCollections,
  removeWorksFromCollection,
  renameCollection,
} from '../../../storage/library/collectionRepository';
import type { MembershipChange } from '../membershipChange';

type NewCollection = Pick<Collection, 'name' | 'workIds'>;

export function useCollectionsQuery(): UseInfiniteQueryResult<Collection[]> {
  return usePagedLibraryQuery(['collections', 'list'], listCollections);
}

export function useCollectionQuery(id: string): UseQueryResult<Collection | null> {
  return useLibraryQuery(['collections', 'record', id], (library) => getCollection(library, id));
}

export function useCreateCollectionMutation(): UseMutationResult<void, Error, NewCollection> {
  const { device } = useServices();
  return useLibraryMutation('collections', (library, collection: NewCollection, now) =>
    createCollection(library, { ...collection, id: device.createUuid() }, now),
  );
}

export function useRenameCollectionMutation(id: string): UseMutationResult<void, Error, string> {
  return useLibraryMutation('collections', (library, name: string, now) =>
    renameCollection(library, id, name, now),
  );
}

export function useSetCollectionMembershipMutation(): UseMutationResult<
  void,
  Error,
  MembershipChange
> {
  return useLibraryMutation('collections', (library, change: MembershipChange, now) =>
    change.isMember
      ? addWorkToCollection(library, change.groupId, change.workId, now)
      : removeWorksFromCollection(library, change.groupId, [change.workId], now),
  );
}

export function useRemoveCollectionWorksMutation(
  id: string,
): UseMutationResult<void, Error, string[]> {
  return useLibraryMutation('collections', (library, workIds: string[], now) =>
    removeWorksFromCollection(library, id, workIds, now),
  );
}

export function useDeleteCollectionMutation(): UseMutationResult<void, Error, string> {
  return useLibraryMutation('collections', deleteCollection);
}
