import {
  buildPhotograph,
  buildPlace,
  buildWork,
} from '../../../../test/builders/catalogueBuilders';
import { listPlacePictures } from './placePictures';

const LOCAL_WORK = buildWork({ id: 'local' });
const REMOTE_WORK = buildWork({ id: 'remote' });
const WORK_WITHOUT_IMAGE = buildWork({ id: 'none', commonsFileName: null });

describe('listPlacePictures', () => {
  it.each([
    ['puts the photograph first', buildPhotograph(), [LOCAL_WORK], ['kgs-1', 'local']],
    ['prefers a work on the phone', null, [REMOTE_WORK, LOCAL_WORK], ['local']],
    ['skips a work without an image', null, [WORK_WITHOUT_IMAGE, REMOTE_WORK], ['remote']],
    ['is empty without a photograph and works', null, [], []],
  ])('%s', (_, photograph, works, expectedIds) => {
    const pictures = listPlacePictures(buildPlace({ photograph }), works, (id) => id === 'local');

    expect(pictures.map((picture) => picture.image.id)).toEqual(expectedIds);
  });
});
