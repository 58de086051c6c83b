import { strToU8, zipSync } from 'fflate';

import { parseGazetteer } from './gazetteer';

function buildArchive({ alternateNames = '', canton = 'BE' }) {
  const line = `1\tTestwil\tTestwil\t${alternateNames}\t46.5\t7.5\tP\tPPL\tCH\t\t${canton}\t\t\t\t1200\n`;
  return zipSync({ 'CH.txt': strToU8(line) });
}

describe('parseGazetteer', () => {
  it('reads the columns of an entry', () => {
    const archive = buildArchive({ alternateNames: 'Testville,Testvilla' });

    const { entries } = parseGazetteer(archive);

    expect(entries).toEqual([
      {
        name: 'Testwil',
        alternateNames: ['Testville', 'Testvilla'],
        featureClass: 'P',
        featureCode: 'PPL',
        canton: 'BE',
        population: 1200,
        lat: 46.5,
        lon: 7.5,
      },
    ]);
  });

  it('gives no canton to an entry whose code is not a canton', () => {
    const archive = buildArchive({ canton: '00' });

    const { entries } = parseGazetteer(archive);

    expect(entries[0].canton).toBeNull();
  });

  it('names the missing member of an unrelated archive', () => {
    const archive = zipSync({ 'readme.txt': strToU8('') });

    expect(() => parseGazetteer(archive)).toThrow('no member named CH.txt');
  });
});
