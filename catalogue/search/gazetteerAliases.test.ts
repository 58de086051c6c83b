import { createGazetteerAliasFinder } from './gazetteerAliases';

const findAliases = createGazetteerAliasFinder({
  entries: [
    {
      name: 'Testwil',
      alternateNames: ['Testwil', 'Testeville', 'TWL', 'te si te'],
      featureClass: 'P',
      featureCode: 'PPL',
      canton: 'BE',
      population: 900,
      lat: 46.8,
      lon: 7.6,
    },
  ],
});

describe('createGazetteerAliasFinder', () => {
  it('lists the other names of a place, without codes and transcriptions', () => {
    expect(findAliases({ title: 'Kirche von Testwil', canton: 'BE' })).toEqual(['Testeville']);
  });

  it('ignores a place in another canton', () => {
    expect(findAliases({ title: 'Kirche von Testwil', canton: 'ZH' })).toEqual([]);
  });
});
