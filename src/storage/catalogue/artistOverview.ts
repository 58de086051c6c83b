import { JOURNEY_IDS, type JourneyId } from '../../domain/catalogue/annotations/journey';
import type { PlaceSummary } from '../../domain/catalogue/place';
import type { SqlExecutor } from '../database';
import { countFilterOptions } from './search/filterCounts';

export interface HolderPlace extends Pick<PlaceSummary, 'id' | 'name' | 'municipality'> {
  workCount: number;
}

export interface ArtistOverview {
  workCount: number;
  /** The place with the most works is first. Institutions that share a place count as one. */
  holderPlaces: HolderPlace[];
  /** In chronological order. */
  journeys: JourneyId[];
}

export async function getArtistOverview(
  database: SqlExecutor,
  artistId: string,
): Promise<ArtistOverview> {
  const [artist] = await database.query<{ workCount: number }>(
    'SELECT work_count AS workCount FROM artists WHERE id = ?',
    [artistId],
  );
  const holderPlaces = await database.query<HolderPlace>(
    `SELECT places.id, places.name, municipality, count(*) AS workCount
     FROM work_artists
     JOIN works ON works.position = work_position
     JOIN institutions ON institutions.id = works.institution_id
     JOIN place_ids ON place_ids.id = institutions.place_id
     JOIN places ON places.id = place_ids.place_id
     WHERE artist_id = ? GROUP BY places.id ORDER BY workCount DESC, places.sort_key`,
    [artistId],
  );
  const journeyCounts = await countFilterOptions(
    database,
    { text: '', filters: { artistId } },
    'journey',
  );
  return {
    workCount: artist?.workCount ?? 0,
    holderPlaces,
    journeys: JOURNEY_IDS.filter((journey) => journey in journeyCounts),
  };
}
