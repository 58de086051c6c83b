import {
  type SnapshotTransportStop,
  TRANSPORT_MODES,
  type TransportStop,
} from '../../src/domain/catalogue/transportStop';
import { buildSearchText } from '../../src/domain/search/searchText';
import { splitTransliteratedWords, splitWords } from '../../src/domain/search/words';

/**
 * The first word, which is mostly the town, ranks above the others. A railway station is also found
 * by its town's name in other languages: `Genf`, `Geneva`.
 */
function buildStopSearchText({ name, mode }: TransportStop): [string, string] {
  const spellings = [splitWords(name), splitTransliteratedWords(name)];
  const aliases =
    mode === 'train' ? buildSearchText({ names: [name], context: [] }).searchAliases : '';
  const firstWords = spellings.flatMap((words) => words.slice(0, 1));
  const otherWords = [...spellings.flatMap((words) => words.slice(1)), ...splitWords(aliases)];
  return [[...new Set(firstWords)].join(' '), [...new Set(otherWords)].join(' ')];
}

/** Orders the stops by mode and then by the length of their name, so a town's station comes first. */
export function buildTransportStopRecords(
  stops: readonly TransportStop[],
): SnapshotTransportStop[] {
  return stops
    .toSorted(
      (first, second) =>
        TRANSPORT_MODES.indexOf(first.mode) - TRANSPORT_MODES.indexOf(second.mode) ||
        first.name.length - second.name.length,
    )
    .map((stop) => [
      stop.number,
      stop.name,
      stop.mode,
      stop.lat,
      stop.lon,
      ...buildStopSearchText(stop),
    ]);
}
