import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** In an Android release an asset is a raw resource without a URL, so `fetch` cannot read it. */
export async function readAssetText(assetId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error(`Asset ${name} has no localUri after downloadAsync`);
  return new File(localUri).text();
}
