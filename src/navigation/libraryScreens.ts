import { JournalEntryScreen } from '../features/journal/JournalEntryScreen';
import { JournalScreen } from '../features/journal/JournalScreen';
import { AddWorkScreen } from '../features/library/add-work/AddWorkScreen';
import { CollectionScreen } from '../features/library/collections/CollectionScreen';
import { CollectionsScreen } from '../features/library/collections/CollectionsScreen';
import { ExhibitionPreviewScreen } from '../features/library/exhibitions/ExhibitionPreviewScreen';
import { ExhibitionScreen } from '../features/library/exhibitions/ExhibitionScreen';
import { ExhibitionsScreen } from '../features/library/exhibitions/ExhibitionsScreen';
import { FavouritesScreen } from '../features/library/favourites/FavouritesScreen';
import { RecentlyViewedScreen } from '../features/library/history/RecentlyViewedScreen';
import { WishlistScreen } from '../features/wishlist/WishlistScreen';
import { galleryScreenConfig } from './galleryScreenConfig';

export const libraryScreens = {
  AddWork: {
    screen: AddWorkScreen,
    linking: 'work/:workId/add',
    options: { presentation: 'modal' } as const,
  },
  Favourites: { screen: FavouritesScreen, linking: 'library/favourites' },
  RecentlyViewed: { screen: RecentlyViewedScreen, linking: 'library/recently-viewed' },
  Collections: { screen: CollectionsScreen, linking: 'library/collections' },
  Collection: { screen: CollectionScreen, linking: 'library/collections/:collectionId' },
  Exhibitions: { screen: ExhibitionsScreen, linking: 'library/exhibitions' },
  Exhibition: { screen: ExhibitionScreen, linking: 'library/exhibitions/:exhibitionId' },
  ExhibitionPreview: {
    screen: ExhibitionPreviewScreen,
    linking: 'library/exhibitions/:exhibitionId/preview',
    ...galleryScreenConfig,
  },
  Journal: { screen: JournalScreen, linking: 'library/journal' },
  JournalEntry: {
    screen: JournalEntryScreen,
    linking: 'library/journal/:entryId',
    // Gives each entry one editor of its own.
    getId: ({ params }: { params?: { entryId?: string } }) => params?.entryId,
  },
  Wishlist: { screen: WishlistScreen, linking: 'library/wishlist' },
};
