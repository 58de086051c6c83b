import type { ColourId } from '../../src/domain/catalogue/colour';
import type { Work } from '../../src/domain/catalogue/work';
import { buildCommonsPageUrl } from '../../src/sources/commonsUrls';
import type { ArtistRegistry } from '../artists/artistRegistry';
import { isKnownPerson } from '../artists/personName';
import type { CuratedContent } from '../curated/curatedContent';
import type { CuratedFeaturedWork } from '../curated/featuredWorks';
import type { PlaceIdResolver } from '../places/placeIdResolver';
import type { PaintingClassifier } from './classifyPainting';
import type { InstitutionRegistry } from './institutionRegistry';
import type { PaintingRecord } from './paintingRecord';

interface PaintingInputs {
  records: PaintingRecord[];
  paletteColours: ReadonlyMap<string, ColourId>;
  content: Pick<CuratedContent, 'featuredWorks' | 'imageMetrics'>;
  resolveCreatorId: ArtistRegistry['resolveCreatorId'];
  resolveInstitutionId: InstitutionRegistry['resolveInstitutionId'];
  classifyPainting: PaintingClassifier;
  resolvePlaceId: PlaceIdResolver;
}

type CommonField =
  'kind' | 'technique' | 'catalogueText' | 'rights' | 'dimensions' | 'colour' | 'thumbHash';

/** Returns the featured works, then the other records. A featured work replaces its record. */
export function buildPaintings(inputs: PaintingInputs): Work[] {
  const { featuredWorks } = inputs.content;
  const featuredIds = new Set(featuredWorks.map(({ id }) => id));
  const featuredFileNames = new Set(featuredWorks.map((work) => work.commonsFileName));
  const otherRecords = inputs.records.filter(
    ({ id, commonsFileName }) => !featuredIds.has(id) && !featuredFileNames.has(commonsFileName),
  );
  return [
    ...featuredWorks.map((featuredWork) => buildFeaturedWork(featuredWork, inputs)),
    ...otherRecords.map((record) => buildRecordedWork(record, inputs)),
  ];
}

function buildFeaturedWork(featuredWork: CuratedFeaturedWork, inputs: PaintingInputs): Work {
  const { imageFile, hasCaption = false, shelfMark = '', placeId, ...facts } = featuredWork;
  const scan = inputs.records.find((record) => record.commonsFileName === facts.commonsFileName);
  return {
    ...facts,
    ...buildCommonFields(facts, inputs),
    shelfMark,
    recordUrl: selectRecordUrl(featuredWork),
    placeId: inputs.resolvePlaceId(placeId),
    scanWidth: scan?.scanWidth ?? null,
    scanHeight: scan?.scanHeight ?? null,
    bundled: true,
    hasCaption,
  };
}

function selectRecordUrl(work: CuratedFeaturedWork): string | undefined {
  const { source, commonsFileName, recordUrl } = work;
  return source === 'commons' && commonsFileName ? buildCommonsPageUrl(commonsFileName) : recordUrl;
}

function buildRecordedWork(record: PaintingRecord, inputs: PaintingInputs): Work {
  const { creator, holderLabels, depictedLabels, ...facts } = record;
  return {
    ...facts,
    ...buildCommonFields(facts, inputs),
    ...inputs.classifyPainting(record),
    artistIds: creator && isKnownPerson(creator.name) ? [inputs.resolveCreatorId(creator)] : [],
    institutionId: inputs.resolveInstitutionId(holderLabels),
    bundled: false,
    hasCaption: false,
  };
}

function buildCommonFields(
  { id, heightCm, widthCm }: Pick<Work, 'id' | 'heightCm' | 'widthCm'>,
  { content, paletteColours }: PaintingInputs,
): Pick<Work, CommonField> {
  const metrics = content.imageMetrics[id];
  return {
    kind: 'artwork',
    technique: '',
    catalogueText: '',
    // Every source of paintings is limited to works in the public domain.
    rights: 'Public domain',
    dimensions: heightCm && widthCm ? `${heightCm} × ${widthCm} cm` : '',
    colour: metrics?.colour ?? paletteColours.get(id) ?? null,
    thumbHash: metrics?.thumbHash ?? null,
  };
}
