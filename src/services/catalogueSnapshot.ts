import type { BundledSnapshot } from '../domain/catalogue/snapshot';

export interface CatalogueSnapshot extends Omit<BundledSnapshot, 'fileAssets'> {
  /** Returns the JSON text of a snapshot file. */
  readFile(fileName: string): Promise<string>;
}

export function createCatalogueSnapshot(
  { fileAssets, ...content }: BundledSnapshot,
  readAssetText: (assetId: number) => Promise<string>,
): CatalogueSnapshot {
  return {
    ...content,
    async readFile(fileName) {
      const assetId = fileAssets[fileName];
      if (assetId === undefined) throw new Error(`Snapshot has no file named ${fileName}`);
      return readAssetText(assetId);
    },
  };
}
