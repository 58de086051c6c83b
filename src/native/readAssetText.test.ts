import { Asset } from 'expo-asset';

import { registerMockAsset } from '../../test/mocks/mockAssets';
import { readAssetText } from './readAssetText';

it('reads an asset that has no URL', async () => {
  const assetId = registerMockAsset('["Zürich"]');

  expect(await readAssetText(assetId)).toBe('["Zürich"]');
});

it('names the asset when the download leaves no local file', async () => {
  const assetId = registerMockAsset('[]');
  const asset = Asset.fromModule(assetId);
  jest.spyOn(asset, 'downloadAsync').mockResolvedValue(asset);

  await expect(readAssetText(assetId)).rejects.toThrow(asset.name);
});
