import type { Place } from '../../src/domain/catalogue/place';
import type { Work } from '../../src/domain/catalogue/work';
import type { Catalogue } from '../buildCatalogue';
import { countImageBytes, type RenderedImage } from '../images/renderImages';

const FIELD_PREDICATES: Record<string, (work: Work) => boolean> = {
  title: (work) => work.title !== '',
  artist: (work) => work.artistIds.length > 0,
  date: (work) => work.date !== null,
  technique: (work) => work.technique !== '',
  material: (work) => Boolean(work.materials?.length),
  dimensions: (work) => work.dimensions !== '',
  holder: (work) => work.institutionId !== null,
  'catalogue text': (work) => work.catalogueText !== '',
  rights: (work) => work.rights !== '',
  'scan size': (work) => work.scanWidth !== null,
  canton: (work) => work.canton !== null,
  place: (work) => work.placeId !== null,
  theme: (work) => work.themes.length > 0,
  colour: (work) => work.colour !== null,
};

const PLACE_PREDICATES: Record<string, (place: Place) => boolean> = {
  museums: (place) => place.categories.includes('museum'),
  'art museums': (place) => place.isArtMuseum,
  'with website': (place) => place.website !== null,
  'with hours': (place) => place.openingHours !== null,
  'with photograph': (place) => place.photograph !== null,
  'with summary': (place) => place.summary !== null,
  'with nearest stop': (place) => place.nearestStop !== null,
};

/** Formats the record counts, and how many works have each field. */
export function formatCoverageTable(catalogue: Catalogue, images: RenderedImage[]): string {
  const { works, artists, places, tours, dailyWorks, featuredWorks } = catalogue;
  const columns = ['artwork', 'photo'].map((kind) => works.filter((work) => work.kind === kind));
  const megabyteCount = (countImageBytes(images) / 1_000_000).toFixed(1);
  return [
    formatRow('', ['Artworks', 'Photographs']),
    formatRow(
      'Works',
      columns.map((column) => column.length),
    ),
    ...Object.entries(FIELD_PREDICATES).map(([label, hasField]) =>
      formatRow(
        `  with ${label}`,
        columns.map((column) => formatCoverage(column.filter(hasField).length, column.length)),
      ),
    ),
    formatRow('Daily works', [dailyWorks.length]),
    formatRow('Featured works', [featuredWorks.length]),
    formatRow('Bundled images', [`${images.length} (${megabyteCount} MB)`]),
    formatRow('Artists', [artists.length]),
    formatRow('Places', [places.length]),
    ...Object.entries(PLACE_PREDICATES).map(([label, isCounted]) =>
      formatRow(`  ${label}`, [places.filter(isCounted).length]),
    ),
    formatRow('Tours', [tours.length]),
  ].join('\n');
}

function formatRow(label: string, cells: (string | number)[]): string {
  return label.padEnd(22) + cells.map((cell) => String(cell).padStart(15)).join('');
}

function formatCoverage(count: number, totalCount: number): string {
  return count === 0 ? '0' : `${count} (${Math.floor((100 * count) / totalCount)}%)`;
}
