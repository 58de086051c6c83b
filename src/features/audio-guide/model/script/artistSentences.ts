import type { TFunction } from 'i18next';

import type { ArtistReference } from '../../../../domain/catalogue/artist';
import type { WorkDetail } from '../../../../domain/catalogue/work';
import { formatArtistName } from '../../../../i18n/workLabels';
import { formatDatePhrase } from './datePhrase';
import { formatList, markModelWritten, type ScriptContext, type ScriptPart } from './scriptContext';

function formatSpokenName(artist: ArtistReference, t: TFunction): string {
  return formatArtistName(artist.name, t).replace(/[()]/g, '');
}

/** Names no role: a record does not say who drew, engraved or published the work. */
export function describeAttribution(work: WorkDetail, { t }: ScriptContext): string {
  const date = work.date ? formatDatePhrase(work.date, t) : '';
  const dateKey = date ? 'dated' : 'undated';
  if (work.artists.length === 0) return t(`audioGuide.script.noArtist.${dateKey}`, { date });

  const names = work.artists.map((artist) => formatSpokenName(artist, t));
  const artistKey = names.length === 1 ? 'oneArtist' : 'severalArtists';
  return t(`audioGuide.script.${artistKey}.${dateKey}`, { names: formatList(names, t), date });
}

export function describePrincipalArtist(
  work: WorkDetail,
  { language, texts, t }: ScriptContext,
): ScriptPart[] {
  const [artist] = work.artists;
  if (!artist) return [];
  const biography = texts.artists[artist.id];
  if (biography) return markModelWritten(biography, language);

  const { birthYear, deathYear } = artist;
  const name = formatSpokenName(artist, t);
  if (birthYear === null) {
    return deathYear === null ? [] : [t('audioGuide.script.died', { name, deathYear })];
  }
  return deathYear === null
    ? [t('audioGuide.script.born', { name, birthYear })]
    : [t('audioGuide.script.lived', { name, birthYear, deathYear })];
}
