import artist from './de/artist.json';
import audioGuide from './de/audioGuide.json';
import backup from './de/backup.json';
import collections from './de/collections.json';
import common from './de/common.json';
import compare from './de/compare.json';
import dayPlanner from './de/dayPlanner.json';
import exhibitions from './de/exhibitions.json';
import explore from './de/explore.json';
import images from './de/images.json';
import journal from './de/journal.json';
import library from './de/library.json';
import lookClosely from './de/lookClosely.json';
import map from './de/map.json';
import place from './de/place.json';
import quiz from './de/quiz.json';
import recovery from './de/recovery.json';
import refresh from './de/refresh.json';
import settings from './de/settings.json';
import stories from './de/stories.json';
import today from './de/today.json';
import tours from './de/tours.json';
import vocabulary from './de/vocabulary.json';
import widget from './de/widget.json';
import wishlist from './de/wishlist.json';
import work from './de/work.json';

export const de = {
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
