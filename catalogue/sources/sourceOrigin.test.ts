import path from 'node:path';

import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import { selectSourceOrigin } from './sourceOrigin';

describe('selectSourceOrigin', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    { subdirectory: '', forceDownload: false, expectedKey: 'mirrorDirectory' },
    { subdirectory: '', forceDownload: true, expectedKey: 'cacheDirectory' },
    { subdirectory: 'absent', forceDownload: false, expectedKey: 'cacheDirectory' },
  ])(
    'selects $expectedKey for the mirror "$subdirectory" with forceDownload $forceDownload',
    ({ subdirectory, forceDownload, expectedKey }) => {
      const mirrorDirectory = path.join(createTemporaryDirectory(), subdirectory);
      jest.replaceProperty(process, 'env', {
        ...process.env,
        CATALOGUE_MIRROR_DIR: mirrorDirectory,
      });

      expect(selectSourceOrigin({ forceDownload })).toHaveProperty(expectedKey);
    },
  );
});
