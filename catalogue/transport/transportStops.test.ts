import { SOURCE_FILE_NAMES } from '../sources/sourceFiles';
import { readTransportStops } from './transportStops';

function readRow({ pointType = 'VP', modeCode = 'A', endDate = '' } = {}) {
  const csv = [
    '\ufeffName,Nummer,Betriebspunkttyp_Code,Verkehrsmittel_Code,Gemeinde_Name,Gueltigkeit_EndeGueltigkeit,E,N',
    `"Testwil, Post",8500001,${pointType},${modeCode},Testwil (BE),${endDate},2600000,1200000`,
  ].join('\n');
  return readTransportStops(new Map([[SOURCE_FILE_NAMES.transportStops, Buffer.from(csv)]]));
}

describe('readTransportStops', () => {
  it('converts a row', () => {
    expect(readRow()).toEqual([
      {
        number: 8500001,
        name: 'Testwil, Post',
        mode: 'local',
        municipality: 'Testwil',
        lat: expect.closeTo(46.951, 3),
        lon: expect.closeTo(7.4386, 3),
      },
    ]);
  });

  it.each([
    ['AB', 'train'],
    ['GH', 'cable-car'],
    ['H', 'chairlift'],
  ])('gives the code %s the mode %s', (modeCode, mode) => {
    expect(readRow({ modeCode })).toMatchObject([{ mode }]);
  });

  it.each([{ pointType: 'Vzw' }, { endDate: '20251213' }])('omits a row with %j', (fields) => {
    expect(readRow(fields)).toEqual([]);
  });
});
