import type { PlaceOverride } from '../../src/domain/places/placeInventory';
import { type CuratedArtist, readArtists } from './artists';
import { type CommonsRecord, readCommonsRecords } from './commonsRecords';
import { type CuratedDailyWork, readDailyWorks } from './dailyWorks';
import { type CuratedFeaturedWork, readFeaturedWorks } from './featuredWorks';
import { type GuideContent, readGuideContent } from './guideContent';
import { type ImageMetrics, readImageMetrics } from './imageMetrics';
import { type InstitutionTable, readInstitutionTable } from './institutions';
import { type PaintingRules, readPaintingRules } from './paintingRules';
import { type PlaceContent, readPlaceContent } from './placeContent';
import { readPlaceOverrides } from './placeOverrides';
import { readSources, type Source } from './sources';
import { readStories, type StoryContent } from './storyContent';
import {
  readThemeRules,
  readThemeSearchTerms,
  type ThemeRules,
  type ThemeSearchTerms,
} from './themes';
import { readToponymRules, type ToponymRules } from './toponymRules';
import { readTours, type TourContent } from './tourContent';

export interface CuratedContent {
  sources: Source[];
  dailyWorks: CuratedDailyWork[];
  featuredWorks: CuratedFeaturedWork[];
  institutionTable: InstitutionTable;
  paintingRules: PaintingRules;
  artists: CuratedArtist[];
  imageMetrics: Record<string, ImageMetrics>;
  commonsRecords: Record<string, CommonsRecord>;
  placeOverrides: PlaceOverride[];
  places: PlaceContent;
  tours: TourContent[];
  stories: StoryContent[];
  guide: GuideContent;
  themeRules: ThemeRules;
  themeSearchTerms: ThemeSearchTerms;
  toponymRules: ToponymRules;
}

/** Reads and validates every kind of content in `contentDirectory`. */
export function readCuratedContent(contentDirectory: string): CuratedContent {
  return {
    sources: readSources(contentDirectory),
    dailyWorks: readDailyWorks(contentDirectory),
    featuredWorks: readFeaturedWorks(contentDirectory),
    institutionTable: readInstitutionTable(contentDirectory),
    paintingRules: readPaintingRules(contentDirectory),
    artists: readArtists(contentDirectory),
    imageMetrics: readImageMetrics(contentDirectory),
    commonsRecords: readCommonsRecords(contentDirectory),
    placeOverrides: readPlaceOverrides(contentDirectory),
    places: readPlaceContent(contentDirectory),
    tours: readTours(contentDirectory),
    stories: readStories(contentDirectory),
    guide: readGuideContent(contentDirectory),
    themeRules: readThemeRules(contentDirectory),
    themeSearchTerms: readThemeSearchTerms(contentDirectory),
    toponymRules: readToponymRules(contentDirectory),
  };
}
