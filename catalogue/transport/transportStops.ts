import {
  TRANSPORT_MODES,
  type TransportMode,
  type TransportStop,
} from '../../src/domain/catalogue/transportStop';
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
