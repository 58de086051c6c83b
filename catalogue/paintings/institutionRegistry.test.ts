import { buildPlace } from '../../test/builders/catalogueBuilders';
import { createInstitutionRegistry } from './institutionRegistry';

const MUSEUM = { id: 'testwil', name: 'Kunstmuseum Testwil', placeId: 'kgs-1' };
const TABLE = {
  institutions: [{ ...MUSEUM, labels: ['Museum of Fine Arts Testwil'] }],
  ambiguousLabels: ['Museum of Fine Arts'],
  ignoredLabels: ['private collection'],
};

function resolveInstitution(labels, places = [buildPlace()]) {
  const registry = createInstitutionRegistry(TABLE, places);
  const institutionId = registry.resolveInstitutionId(labels);
  return registry.listInstitutions().find(({ id }) => id === institutionId);
}

it.each(['Kunstmuseum Testwil', 'museum of fine arts Testwil'])('resolves "%s"', (label) => {
  expect(resolveInstitution([label])).toEqual(MUSEUM);
});

it('keeps an ambiguous label as recorded, without a place', () => {
  expect(resolveInstitution(['Museum of Fine Arts'])).toMatchObject({
    name: 'Museum of Fine Arts',
    placeId: null,
  });
});

it('ignores a label that names no holder', () => {
  expect(resolveInstitution(['private collection'])).toBeUndefined();
});

it('prefers the museum that keeps a work to the foundation that owns it', () => {
  expect(resolveInstitution(['Test Foundation', 'Kunstmuseum Testwil'])).toEqual(MUSEUM);
});

it('drops a place that the catalogue lacks', () => {
  expect(resolveInstitution(['Kunstmuseum Testwil'], []).placeId).toBeNull();
});

it('follows a merged place id', () => {
  const place = buildPlace({ id: 'kgs-2', mergedIds: ['kgs-1'] });

  expect(resolveInstitution(['Kunstmuseum Testwil'], [place]).placeId).toBe('kgs-2');
});

it('rejects a table that links an ambiguous label', () => {
  const institutions = [{ ...MUSEUM, labels: ['Museum of Fine Arts'] }];

  expect(() => createInstitutionRegistry({ ...TABLE, institutions }, [])).toThrow('is ambiguous');
});
