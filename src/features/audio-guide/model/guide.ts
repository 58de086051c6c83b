import type { Place } from '../../../domain/catalogue/place';
import type { WorkDetail } from '../../../domain/catalogue/work';
import { formatPlaceSubtitle } from '../../../i18n/placeLabels';
import { formatArtistName, formatWorkTitle } from '../../../i18n/workLabels';
import type { GuideScript } from './guideScript';
import { hasEarlierItemByArtist, type PlaylistPosition } from './playlistPosition';
import { buildPlaceScript } from './script/buildPlaceScript';
import { buildWorkScript } from './script/buildWorkScript';
import { buildPlaylistSentences } from './script/playlistSentences';
import type { ScriptContext } from './script/scriptContext';

export type GuideSubject = { kind: 'work'; work: WorkDetail } | { kind: 'place'; place: Place };

export interface Guide {
  subject: GuideSubject;
  title: string;
  subtitle: string;
  /** The principal artist of a work. */
  artistId?: string;
  script: GuideScript;
}

/** Builds the guide of the item at `position`, whose record is `subject`. */
export function buildGuide(
  subject: GuideSubject,
  position: PlaylistPosition,
  context: ScriptContext,
): Guide {
  const playlistSentences = buildPlaylistSentences(position, context.language);
  if (subject.kind === 'place') {
    return {
      subject,
      title: subject.place.name,
      subtitle: formatPlaceSubtitle(subject.place, context.t),
      script: buildPlaceScript(subject.place, context, playlistSentences),
    };
  }
  const artistId = subject.work.artists[0]?.id;
  const isArtistIntroduced = artistId !== undefined && hasEarlierItemByArtist(position, artistId);
  return {
    subject,
    title: formatWorkTitle(subject.work, context.t),
    subtitle: formatArtistName(subject.work.artistName, context.t),
    artistId,
    script: buildWorkScript(subject.work, context, { ...playlistSentences, isArtistIntroduced }),
  };
}
