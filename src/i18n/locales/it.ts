import artist from './it/artist.json';
import audioGuide from './it/audioGuide.json';
import backup from './it/backup.json';
import collections from './it/collections.json';
import common from './it/common.json';
import compare from './it/compare.json';
import dayPlanner from './it/dayPlanner.json';
import exhibitions from './it/exhibitions.json';
import explore from './it/explore.json';
import images from './it/images.json';
import journal from './it/journal.json';
import library from './it/library.json';
import lookClosely from './it/lookClosely.json';
import map from './it/map.json';
import place from './it/place.json';
import quiz from './it/quiz.json';
import recovery from './it/recovery.json';
import refresh from './it/refresh.json';
import settings from './it/settings.json';
import stories from './it/stories.json';
import today from './it/today.json';
import tours from './it/tours.json';
import vocabulary from './it/vocabulary.json';
import widget from './it/widget.json';
import wishlist from './it/wishlist.json';
import work from './it/work.json';

export const it = {
  artist,
  audioGuide,
  backup,
  collections,
  common,
  compare,
  dayPlanner,
  exhibitions,
  explore,
  images,
  journal,
  library,
  lookClosely,
  map,
  place,
  quiz,
  recovery,
  refresh,
  settings,
  stories,
  today,
  tours,
  vocabulary,
  widget,
  wishlist,
  work,
};
