import { buildInstitution } from '../../../test/builders/catalogueBuilders';
import { findHostInstitution } from './institution';

const MUSEUM = buildInstitution({ id: 'museum', placeId: 'kgs-1' });
const DEPOSIT = buildInstitution({ id: 'deposit', placeId: 'kgs-1' });
const FOREIGN = buildInstitution({ id: 'foreign', placeId: null });
const PRIVATE = buildInstitution({ id: 'private', placeId: null });
const INSTITUTIONS = [MUSEUM, DEPOSIT, FOREIGN, PRIVATE];

it('finds the museum that keeps a deposited collection', () => {
  expect(findHostInstitution(DEPOSIT, INSTITUTIONS)).toBe(MUSEUM);
});

it.each([MUSEUM, PRIVATE])('finds no host for the holder $id', (institution) => {
  expect(findHostInstitution(institution, INSTITUTIONS)).toBeUndefined();
});
