import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { buildPlace } from '../../test/builders/catalogueBuilders';
import { createFakeTileSource } from '../../test/fakes/fakeTileSource';
import { mapLibreModules } from '../../test/mocks/mockMapLibreModules';
import { buildBaseStyle, buildTileLayer } from '../domain/map/baseStyle';
import { SWITZERLAND_BOUNDS } from '../domain/map/bounds';
import { MAP_THEMES } from '../domain/map/mapTheme';
import { buildPinOverlay, buildPositionOverlay } from '../domain/map/overlays';
import { buildUserAgent } from '../sources/userAgent';
import { NativeMapView } from './NativeMapView';

const { setStop } = mapLibreModules.MLRNCameraModule;
const { getClusterExpansionZoom } = mapLibreModules.MLRNGeoJSONSourceModule;

const OUTLINES = { type: 'FeatureCollection', features: [] };
const PIN_OVERLAY = buildPinOverlay([buildPlace({ id: 'kgs-1' }), buildPlace({ id: 'kgs-2' })]);
const CLUSTER = {
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [7.6, 46.7] },
  properties: { cluster: true, cluster_id: 42, point_count: 2 },
};
const THUN_BOUNDS = [7.6, 46.7, 7.7, 46.8];

function renderMap() {
  const props = {
    baseStyle: buildBaseStyle(OUTLINES, createFakeTileSource().tileSets, MAP_THEMES.light),
    tileLayer: buildTileLayer('current', MAP_THEMES.light),
    overlays: [PIN_OVERLAY, buildPositionOverlay(null)],
    bounds: SWITZERLAND_BOUNDS,
    padding: { top: 8, right: 8, bottom: 8, left: 8 },
    animationDurationMs: 300,
    onPressPlaces: jest.fn(),
    onChangeCenter: jest.fn(),
    ref: createRef(),
  };
  render(<NativeMapView {...props} />);
  // The library mounts the native map after the first layout.
  fireEvent(screen.getByTestId('native-map-view'), 'layout');
  return props;
}

function loadStyle() {
  fireEvent(screen.getByTestId('native-map'), 'didFinishLoadingStyle');
}

function getNativeProps(viewName) {
  return screen.root.findAll((node) => node.type === viewName).map((node) => node.props);
}

async function pressFeatures(features) {
  const event = { nativeEvent: { features }, stopPropagation: jest.fn() };
  await act(async () => getNativeProps('MLRNGeoJSONSource')[0].onPress(event));
  return event;
}

describe('NativeMapView', () => {
  it('sets the first view without a camera call', () => {
    renderMap();

    expect(getNativeProps('MLRNCamera')[0].initialViewState.bounds).toEqual(SWITZERLAND_BOUNDS);
    expect(setStop).not.toHaveBeenCalled();
  });

  it('defers new bounds until the style has loaded', () => {
    const props = renderMap();
    screen.rerender(<NativeMapView {...props} bounds={THUN_BOUNDS} />);
    const earlyCallCount = setStop.mock.calls.length;

    loadStyle();

    expect(earlyCallCount).toBe(0);
    expect(setStop.mock.lastCall[1]).toMatchObject({ bounds: THUN_BOUNDS, duration: 300 });
  });

  it('does not move the camera when only an overlay changes', () => {
    const props = renderMap();
    loadStyle();
    setStop.mockClear();

    screen.rerender(
      <NativeMapView {...props} overlays={[buildPinOverlay([]), props.overlays[1]]} />,
    );

    expect(setStop).not.toHaveBeenCalled();
  });

  it('clusters and handles presses only on the pin source', () => {
    renderMap();

    const [pins, position] = getNativeProps('MLRNGeoJSONSource');
    expect(pins).toMatchObject({ id: 'pins', cluster: true, hasOnPress: true });
    expect(position).toMatchObject({ id: 'position', hasOnPress: false });
    expect(position.cluster).toBeUndefined();
  });

  it('reports every pin under a press', async () => {
    const { onPressPlaces } = renderMap();

    await pressFeatures(PIN_OVERLAY.data.features);

    expect(onPressPlaces).toHaveBeenCalledWith(['kgs-1', 'kgs-2']);
  });

  it('keeps a pin press from reaching the map', async () => {
    renderMap();

    const event = await pressFeatures(PIN_OVERLAY.data.features);

    expect(event.stopPropagation).toHaveBeenCalled();
  });

  it('reports no place for a press beside the markers', () => {
    const { onPressPlaces } = renderMap();

    fireEvent.press(screen.getByTestId('native-map'));

    expect(onPressPlaces).toHaveBeenCalledWith([]);
  });

  it('zooms in on a pressed cluster', async () => {
    renderMap();

    await pressFeatures([CLUSTER]);

    expect(getClusterExpansionZoom).toHaveBeenCalledWith(expect.anything(), 42);
    expect(setStop.mock.lastCall[1]).toMatchObject({ center: [7.6, 46.7], zoom: 11 });
  });

  it('ignores a press on a cluster that no longer exists', async () => {
    renderMap();
    getClusterExpansionZoom.mockRejectedValueOnce(new Error('Could not get zoom for cluster 42'));

    await pressFeatures([CLUSTER]);

    expect(setStop).not.toHaveBeenCalled();
  });

  it('centres the camera on a point', () => {
    const { ref } = renderMap();
    loadStyle();

    ref.current.centerCamera({ lat: 46.7, lon: 7.6 });

    expect(setStop.mock.lastCall[1]).toMatchObject({ center: [7.6, 46.7], duration: 300 });
  });

  it('reports the centre when the camera stops', () => {
    const { onChangeCenter } = renderMap();
    const event = { nativeEvent: { center: [7.6, 46.7] } };

    fireEvent(screen.getByTestId('native-map'), 'regionDidChange', event);

    expect(onChangeCenter).toHaveBeenCalledWith({ lat: 46.7, lon: 7.6 });
  });

  it('changes the zoom relative to the current level', async () => {
    const { ref } = renderMap();
    loadStyle();

    await ref.current.changeZoom(-1);

    expect(setStop.mock.lastCall[1]).toMatchObject({ zoom: 7 });
  });

  it('ignores a zoom change before the style has loaded', async () => {
    const { ref } = renderMap();

    await ref.current.changeZoom(1);

    expect(mapLibreModules.MLRNMapViewModule.getZoom).not.toHaveBeenCalled();
  });

  it('pans by a fraction of the visible bounds', async () => {
    const { ref } = renderMap();
    loadStyle();

    await ref.current.panCamera({ east: 0.5, north: -0.25 });

    expect(setStop.mock.lastCall[1]).toMatchObject({ center: [9, 46.25] });
  });

  it('ignores a pan before the style has loaded', async () => {
    const { ref } = renderMap();

    await ref.current.panCamera({ east: 0.5, north: 0 });

    expect(mapLibreModules.MLRNMapViewModule.getBounds).not.toHaveBeenCalled();
  });

  it('sets the User-Agent of tile requests', () => {
    renderMap();

    loadStyle();

    expect(mapLibreModules.MLRNTransformRequestModule.addHeader).toHaveBeenCalledWith(
      'user-agent',
      null,
      'User-Agent',
      buildUserAgent(),
    );
  });

  it('replaces the tile layer above the outlines without reloading the style', () => {
    const props = renderMap();
    loadStyle();
    const { mapStyle } = screen.getByTestId('native-map').props;

    screen.rerender(
      <NativeMapView {...props} tileLayer={buildTileLayer('dufour', MAP_THEMES.light)} />,
    );

    expect(screen.getByTestId('mlrn-raster-layer').props).toMatchObject({
      source: 'dufour',
      afterId: 'lakes',
    });
    expect(screen.getByTestId('native-map')).toHaveProp('mapStyle', mapStyle);
  });
});
