import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

/** Above the ids that Jest gives to fonts and images. */
const FIRST_ASSET_ID = 1000;

const assetsById = new Map<unknown, Asset>();
const getAssetFromModule = Asset.fromModule;

jest
  .spyOn(Asset, 'fromModule')
  .mockImplementation((assetId) => assetsById.get(assetId) ?? getAssetFromModule(assetId));

/** Returns the id of a new asset. As in an Android release, it has no file until its download. */
export function registerMockAsset(content: string) {
  const assetId = FIRST_ASSET_ID + assetsById.size;
  const asset = new Asset({ name: `asset-${assetId}`, type: 'snapshot', uri: `raw_${assetId}` });
  asset.downloadAsync = async () => {
    const file = new File(Paths.cache, asset.name);
    file.write(content);
    asset.localUri = file.uri;
    return asset;
  };
  assetsById.set(assetId, asset);
  return assetId;
}
