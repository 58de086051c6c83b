import artist from './fr/artist.json';
import audioGuide from './fr/audioGuide.json';
import backup from './fr/backup.json';
import collections from './fr/collections.json';
import common from './fr/common.json';
import compare from './fr/compare.json';
import dayPlanner from './fr/dayPlanner.json';
import exhibitions from './fr/exhibitions.json';
import explore from './fr/explore.json';
import images from './fr/images.json';
import journal from './fr/journal.json';
import library from './fr/library.json';
import lookClosely from './fr/lookClosely.json';
import map from './fr/map.json';
import place from './fr/place.json';
import quiz from './fr/quiz.json';
import recovery from './fr/recovery.json';
import refresh from './fr/refresh.json';
import settings from './fr/settings.json';
import stories from './fr/stories.json';
import today from './fr/today.json';
import tours from './fr/tours.json';
import vocabulary from './fr/vocabulary.json';
import widget from './fr/widget.json';
import wishlist from './fr/wishlist.json';
import work from './fr/work.json';

export const fr = {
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
