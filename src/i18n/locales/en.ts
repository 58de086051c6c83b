import artist from './en/artist.json';
import audioGuide from './en/audioGuide.json';
import backup from './en/backup.json';
import collections from './en/collections.json';
import common from './en/common.json';
import compare from './en/compare.json';
import dayPlanner from './en/dayPlanner.json';
import exhibitions from './en/exhibitions.json';
import explore from './en/explore.json';
import images from './en/images.json';
import journal from './en/journal.json';
import library from './en/library.json';
import lookClosely from './en/lookClosely.json';
import map from './en/map.json';
import place from './en/place.json';
import quiz from './en/quiz.json';
import recovery from './en/recovery.json';
import refresh from './en/refresh.json';
import settings from './en/settings.json';
import stories from './en/stories.json';
import today from './en/today.json';
import tours from './en/tours.json';
import vocabulary from './en/vocabulary.json';
import widget from './en/widget.json';
import wishlist from './en/wishlist.json';
import work from './en/work.json';

export const en = {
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
