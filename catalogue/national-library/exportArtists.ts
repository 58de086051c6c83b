import type { ArtistRole } from '../../src/domain/catalogue/annotations/credit';
import { formatPersonName } from '../artists/personName';
import { parseCommonsArtists, ROLE_PATTERN } from '../commons/commonsArtists';
import { listMatchingKeys } from '../patterns/listMatchingKeys';
import type { SourceWorkRecord } from '../works/sourceWorkRecord';

/** A role is in the language of its record: German, French or Italian. */
const ROLE_NAME_PATTERNS: Record<ArtistRole, RegExp> = {
  painter: /maler|zeichner|peintre|dessinat|pitt[or]|disegnat/i,
  engraver: /stecher|radierer|graveu|incisor/i,
  lithographer: /lith?ogra/i,
  colourist: /[ck]olorist/i,
  photographer: /(f|ph)otogra/i,
  printer: /drucker|imprimeu|stampat/i,
  publisher: /verleger|herausgeber|[eé]dit(eur|or|rice)/i,
};

/** Parses a cell such as `Muster, Anna [MalerIn/ZeichnerIn];; Beispiel, Beat [StecherIn]`. */
export function parseExportArtists(
  cell: string,
): Pick<SourceWorkRecord, 'artistNames' | 'credits'> {
  const artists = cell.split(';;').flatMap((entry) => {
    const roles = listMatchingKeys(ROLE_NAME_PATTERNS, entry.match(ROLE_PATTERN)?.join() ?? '');
    return parseCommonsArtists(entry).map((name) => ({ name, roles }));
  });
  const credits = artists.flatMap(({ name, roles }) =>
    roles.map((role) => ({ role, name: formatPersonName(name) })),
  );
  return {
    artistNames: artists.map((artist) => artist.name),
    credits: credits.length > 0 ? credits : undefined,
  };
}
