import { formatPersonName, isKnownPerson } from './personName';

it.each([
  ['Muster, Anna', 'Anna Muster'],
  ['Anna Muster', 'Anna Muster'],
  ['Muster, Anna (1900-1940)', 'Anna Muster'],
  ['Muster, Anna, von', 'Anna von Muster'],
  ["Exemple, Anne, d'", "Anne d'Exemple"],
  ['Muster, Johann (Hans) Peter (I., der Ältere)', 'Johann Peter Muster (der Ältere)'],
  ['Muster, Hans, der Jüngere', 'Hans Muster (der Jüngere)'],
  ['Muster, Hans (genannt Muster père)', 'Hans Muster (père)'],
  ['Muster, Hans "Fils"', 'Hans Muster (Fils)'],
  ['Muster, Hans (III.)', 'Hans Muster (III.)'],
  ['Muster, Hans (Der Jüngere)', 'Hans Muster (der Jüngere)'],
  ['Hans Muster (Schule)', 'Hans Muster (Schule)'],
  ['Muster, V.', 'V. Muster'],
  ['Sohn, Hans', 'Hans Sohn'],
])('formats "%s" as "%s"', (sourceName, expectedName) => {
  expect(formatPersonName(sourceName)).toBe(expectedName);
});

it.each(['', '?', 'Unknown author', 'Unbekannt', 'Autor/-in unbekannt', 'Anonyme'])(
  'does not parse "%s" as a person',
  (name) => {
    expect(isKnownPerson(name)).toBe(false);
  },
);
