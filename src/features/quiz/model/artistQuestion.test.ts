import { buildArtist, buildWorkDetail } from '../../../../test/builders/catalogueBuilders';
import { createRandomFunctions } from '../../../../test/builders/quizArbitraries';
import { buildArtistQuestion } from './artistQuestion';

function buildArtists(names, birthYear = 1780) {
  return names.map((name) => buildArtist({ id: name, name, birthYear }));
}

const WORK = buildWorkDetail({ artists: buildArtists(['Anna Müster (Mutter)', 'Beat Stecher']) });
const CANDIDATES = buildArtists('Amsler Bucher Furrer Huber Imhof Jost Kunz Zeller'.split(' '));

function buildQuestions(work, candidates) {
  return createRandomFunctions(30).map((random) => buildArtistQuestion(work, candidates, random));
}

function listOfferedNames(candidates) {
  return buildQuestions(WORK, candidates).flatMap(({ options }) => options.map(({ name }) => name));
}

describe('buildArtistQuestion', () => {
  it('has the principal artist as the correct option', () => {
    const [{ options, correctIndex }] = buildQuestions(WORK, CANDIDATES);

    expect(options[correctIndex].name).toBe('Anna Müster (Mutter)');
  });

  it.each([
    ['the second artist', 'Beat Stecher'],
    ['a relative of the principal artist', 'Anna Müster (Tochter)'],
    ['a relative of the second artist', 'Carla Stecher'],
    ['a surname that differs only in a vowel', 'Dora Moster'],
  ])('does not offer %s', (_description, name) => {
    const candidates = [...CANDIDATES.slice(0, 3), ...buildArtists([name])];

    expect(listOfferedNames(candidates)).not.toContain(name);
  });

  it.each([1600, 1900, null])(
    'prefers contemporaries to an artist with birthYear %s',
    (birthYear) => {
      const candidates = [...buildArtists(['Emil Fern'], birthYear), ...CANDIDATES];

      expect(listOfferedNames(candidates)).not.toContain('Emil Fern');
    },
  );

  it.each([
    ['no artist', { artists: [] }],
    ['the surname in its title', { title: 'Testwil, nach MUSTER' }],
    ['the genitive of the surname in its title', { title: 'Müsters Wohnhaus' }],
  ])('returns null for a work with %s', (_description, overrides) => {
    const [question] = buildQuestions({ ...WORK, ...overrides }, CANDIDATES);

    expect(question).toBeNull();
  });

  it('returns null with fewer than three distractors', () => {
    const [question] = buildQuestions(WORK, CANDIDATES.slice(0, 2));

    expect(question).toBeNull();
  });
});
