import {
  buildArtist,
  buildInstitution,
  buildPlace,
  buildWork,
} from '../test/builders/catalogueBuilders';
import { validateCatalogue } from './validateCatalogue';

function validateWorks(works, hasAllSources = false) {
  validateCatalogue(
    {
      works,
      artists: [buildArtist()],
      places: [buildPlace()],
      institutions: [buildInstitution({ id: 'nb' })],
    },
    { hasAllSources },
  );
}

it('accepts a small catalogue when sources are missing', () => {
  expect(() =>
    validateWorks([buildWork({ artistIds: ['sik-1'], placeId: 'kgs-1' })]),
  ).not.toThrow();
});

it('rejects a small catalogue when all sources are present', () => {
  expect(() => validateWorks([buildWork()], true)).toThrow('at least 6122 prints, got 1');
});

it.each([
  ['Duplicate id nb-1', [buildWork(), buildWork()]],
  ['unknown id sik-2', [buildWork({ artistIds: ['sik-2'] })]],
  ['unknown id kgs-2', [buildWork({ placeId: 'kgs-2' })]],
  ['unknown id louvre', [buildWork({ institutionId: 'louvre' })]],
  ['yearFrom 1810 after yearTo 1800', [buildWork({ date: { year: 1810, end: { year: 1800 } } })]],
])('reports "%s"', (expectedMessage, works) => {
  expect(() => validateWorks(works)).toThrow(expectedMessage);
});
