import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { getPlaceImage, type ImageReference } from '../../domain/catalogue/imageReference';
import type { CatalogueSnapshot } from '../../services/catalogueSnapshot';
import { listPlaceImages } from '../../storage/catalogue/placeImages';
import { getPlace } from '../../storage/catalogue/places/placeRepository';
import { getWork } from '../../storage/catalogue/workRepository';
import {
  listOfflinePlaceIds,
  listSavedWorkIds,
  SAVED_WORK_SECTIONS,
} from '../../storage/library/librarySummary';
import { getSetting, setSetting } from '../../storage/library/settingsRepository';
import type { Databases } from '../databases';
import { queryKeys } from '../queryKeys';

/** The images that the user's library references. */
export interface LibraryImages {
  /** Returns the ids of the referenced images that are not bundled. */
  listRequiredIds(): Promise<Set<string>>;
  /** Returns null when the catalogue does not have the image. */
  getImage(imageId: string): Promise<ImageReference | null>;
  /** Returns the ids of the required images whose download the user declined, or that they deleted. */
  listSkippedIds(): Promise<string[]>;
  setSkippedIds(imageIds: string[]): Promise<void>;
}

interface IdQuery {
  queryKey: QueryKey;
  queryFn: () => Promise<string[]>;
}

/** One query for each section, so that a write causes a read of only the section it changed. */
export function buildImageIdQueries({ getCatalogue, getLibrary }: Databases): IdQuery[] {
  const workQueries = SAVED_WORK_SECTIONS.map((section) => ({
    queryKey: queryKeys.library(section, 'aggregate', 'savedWorkIds'),
    queryFn: async () => listSavedWorkIds(await getLibrary(), section),
  }));
  const planQuery: IdQuery = {
    queryKey: queryKeys.library('dayPlans', 'aggregate', 'offlineImageIds'),
    async queryFn() {
      const placeIds = await listOfflinePlaceIds(await getLibrary());
      if (placeIds.length === 0) return [];
      return (await listPlaceImages(await getCatalogue(), placeIds)).map(({ id }) => id);
    },
  };
  return [planQuery, ...workQueries];
}

export function buildSkippedIdQuery({ getLibrary }: Databases): IdQuery {
  return {
    queryKey: queryKeys.library('settings', 'record', 'skippedImageIds'),
    queryFn: async () =>
      JSON.parse((await getSetting(await getLibrary(), 'skippedImageIds')) ?? '[]') as string[],
  };
}

export function createLibraryImages(
  snapshot: CatalogueSnapshot,
  databases: Databases,
  queryClient: QueryClient,
): LibraryImages {
  const skippedIdQuery = buildSkippedIdQuery(databases);
  return {
    async listRequiredIds() {
      const idsBySection = await Promise.all(
        buildImageIdQueries(databases).map((query) => queryClient.fetchQuery(query)),
      );
      return new Set(idsBySection.flat().filter((id) => !snapshot.images[id]));
    },
    async getImage(imageId) {
      const catalogue = await databases.getCatalogue();
      const place = await getPlace(catalogue, imageId);
      return place ? getPlaceImage(place) : getWork(catalogue, imageId);
    },
    listSkippedIds: () => queryClient.fetchQuery(skippedIdQuery),
    async setSkippedIds(imageIds) {
      await setSetting(await databases.getLibrary(), 'skippedImageIds', JSON.stringify(imageIds));
      queryClient.setQueryData(skippedIdQuery.queryKey, imageIds);
    },
  };
}
