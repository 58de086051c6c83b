import { Image, NativeModules } from 'react-native';

/**
 * The native modules of @maplibre/maplibre-react-native, whose JavaScript runs unchanged. Import
 * this file before the package, which looks them up when it loads.
 */
export const mapLibreModules = {
  MLRNCameraModule: { setStop: jest.fn(async () => undefined) },
  MLRNGeoJSONSourceModule: { getClusterExpansionZoom: jest.fn(async () => 11) },
  MLRNImagesModule: {},
  MLRNLocationModule: {},
  MLRNLogModule: { onLog: () => ({ remove: () => undefined }) },
  MLRNMapViewModule: {
    getBounds: jest.fn(async () => [7, 46, 9, 47]),
    getZoom: jest.fn(async () => 8),
  },
  MLRNNetworkModule: {},
  MLRNOfflineModule: {},
  MLRNStaticMapModule: {},
  MLRNTransformRequestModule: { addHeader: jest.fn() },
  MLRNVectorSourceModule: {},
};

Object.assign(NativeModules, mapLibreModules);

// The Jest preset's mock returns undefined, on which the package's `Images` component throws.
jest
  .spyOn(Image, 'resolveAssetSource')
  .mockReturnValue({ uri: 'marker.png', scale: 1, width: 96, height: 96 });
