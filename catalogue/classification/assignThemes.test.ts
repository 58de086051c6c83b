import { buildPlace, buildWork } from '../../test/builders/catalogueBuilders';
import { readThemeRules } from '../curated/themes';
import { CONTENT_DIRECTORY } from '../directories';
import { assignThemes, compileThemeRules } from './assignThemes';

const themeRules = readThemeRules(CONTENT_DIRECTORY);
const patterns = compileThemeRules(themeRules);

function buildRecord(overrides) {
  return { ...buildWork(overrides), depictedLocation: '' };
}

describe('assignThemes', () => {
  it.each([
    ['Der Staubbach', 'waterfalls'],
    ['Rheinfall im Winter', 'waterfalls'],
    ['Am Brienzersee', 'lakes'],
    ['Château sur un rocher', 'castles'],
    ['Chiesa al tramonto', 'churches'],
    ['An old bridge', 'bridges'],
  ])('assigns "%s" to %s', (title, themeId) => {
    expect(assignThemes(buildRecord({ title }), patterns)).toEqual([themeId]);
  });

  it.each(['Freiburg', 'Laufenburg', "Château-d'Oex", 'Sursee', 'Klosters', 'Romanshorn'])(
    'finds no theme in the place name %s',
    (title) => {
      expect(assignThemes(buildRecord({ title }), patterns)).toEqual([]);
    },
  );

  it.each(['Rue du Château', 'Rue du Marché', 'Hôtel de musique', 'Ein Bahntrassee'])(
    'finds no theme in "%s", which only contains a keyword',
    (title) => {
      expect(assignThemes(buildRecord({ title }), patterns)).toEqual([]);
    },
  );

  it('reads the catalogue text', () => {
    const record = buildRecord({ catalogueText: 'Blick auf einen Gletscher' });

    expect(assignThemes(record, patterns)).toEqual(['glaciers']);
  });

  it('ignores a title keyword in the catalogue text', () => {
    const record = buildRecord({ catalogueText: 'Vorne links ein Hund' });

    expect(assignThemes(record, patterns)).toEqual([]);
  });

  it('ignores the location in the title of a travel photograph', () => {
    const record = buildRecord({ source: 'schwarzenbach', title: 'Testland, Hochgebirge: Pferde' });

    expect(assignThemes(record, patterns)).toEqual(['animals']);
  });

  it('assigns a view of a townscape to towns', () => {
    const record = buildRecord({ title: 'Testwil, von Norden' });

    expect(assignThemes(record, patterns, buildPlace({ category: 'townscape' }))).toEqual([
      'towns',
    ]);
  });
});

describe('content/themes.json', () => {
  it('has only terms that normalized text can match', () => {
    const termLists = Object.values(themeRules).flatMap((rule) => Object.values(rule).flat());

    const invalidTerms = termLists
      .flatMap((termList) => termList.split(' '))
      .filter((term) => !/^[a-z*-]+$/.test(term));

    expect(invalidTerms).toEqual([]);
  });
});
