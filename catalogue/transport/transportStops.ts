import {
  type SnapshotTransportStop,
  TRANSPORT_MODES,
  type TransportMode,
  type TransportStop,
} from '../../src/domain/catalogue/transportStop';
import { buildSearchText } from '../../src/domain/search/searchText';
import { splitTransliteratedWords, splitWords } from '../../src/domain/search/words';
import { convertLv95Point } from '../../src/sources/places/placeLocation';
import { parseCsv } from '../csv';
import { SOURCE_FILE_NAMES, type SourceFiles } from '../sources/sourceFiles';

const COLUMNS = [
  'Name',
  'Nummer',
  'Betriebspunkttyp_Code',
  'Verkehrsmittel_Code',
  'Gemeinde_Name',
  'Gueltigkeit_EndeGueltigkeit',
  'E',
  'N',
] as const;

/** The other operating points, such as junctions, serve no passengers. */
const PASSENGER_STOP_TYPES = ['VP', 'VPG'];

/** `Verkehrsmittel_Code` has one letter for each means of transport. A lift (J) counts as a cable car. */
const MODE_PATTERNS: Record<TransportMode, RegExp> = {
  train: /[BE]/,
  local: /[ACDF]/,
  boat: /I/,
  'cable-car': /[GJ]/,
  chairlift: /H/,
};

export interface SourceTransportStop extends TransportStop {
  municipality: string;
}

/** Returns the passenger stops in service, and none without the source file. */
export function readTransportStops(files: SourceFiles): SourceTransportStop[] {
  const bytes = files.get(SOURCE_FILE_NAMES.transportStops);
  if (!bytes) return [];
  return parseCsv(bytes, COLUMNS, SOURCE_FILE_NAMES.transportStops).flatMap((row) => {
    const mode = TRANSPORT_MODES.find((name) => MODE_PATTERNS[name].test(row.Verkehrsmittel_Code));
    const isPassengerStop = PASSENGER_STOP_TYPES.includes(row.Betriebspunkttyp_Code);
    if (!mode || !isPassengerStop || row.Gueltigkeit_EndeGueltigkeit !== '') return [];
    return {
      number: Number(row.Nummer),
      name: row.Name,
      mode,
      municipality: row.Gemeinde_Name.replace(/ \([A-Z]{2}\)$/, ''),
      ...convertLv95Point(Number(row.E), Number(row.N)),
    };
  });
}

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
export function buildSnapshotTransportStops(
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
